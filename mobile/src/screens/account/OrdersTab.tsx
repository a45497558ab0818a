import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderRow } from '../../components/credits/OrderRow';
import { InlinePagedList } from '../../components/InlinePagedList';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { useOrders } from '../../hooks/orders';
import { IS_TOP_UP_ENABLED } from '../../settings';

export function OrdersTab(): ReactElement {
  const { t } = useTranslation();
  const orders = useOrders();
  return (
    <InlinePagedList
      query={orders}
      renderItem={(order) => (
        <OrderRow order={order} onPress={() => router.push(`/my/order/${order.id}`)} />
      )}
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title={t('credits.noOrdersTitle')}
          body={t('credits.noOrdersBody')}
        >
          {IS_TOP_UP_ENABLED && (
            <Button label={t('credits.checkoutTitle')} onPress={() => router.push('/my/top-up')} />
          )}
        </EmptyState>
      }
    />
  );
}
