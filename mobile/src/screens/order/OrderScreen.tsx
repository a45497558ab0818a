import { isAwaitingResult } from '@luumo/contract/orders';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderReceipt } from '../../components/credits/OrderReceipt';
import { Skeleton } from '../../components/kit/Skeleton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useOrder } from '../../hooks/orders';
import { ApprovalHelp } from './ApprovalHelp';
import { OrderActions } from './OrderActions';
import { OrderHeadline } from './OrderHeadline';

function OrderDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const query = useOrder(id);
  const order = query.data;
  return (
    <Screen title={t('credits.orderTitle')} footer={order && <OrderActions order={order} />}>
      {order ? (
        <>
          <OrderHeadline order={order} />
          {isAwaitingResult(order) ? (
            <ApprovalHelp operator={order.operator} />
          ) : (
            <OrderReceipt order={order} />
          )}
        </>
      ) : (
        <QueryFallback query={query} skeleton={<Skeleton rowHeights={[200, 220]} />} />
      )}
    </Screen>
  );
}

export function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SignedInOnly title={t('credits.orderTitle')}>
      <OrderDetail key={id} id={id} />
    </SignedInOnly>
  );
}
