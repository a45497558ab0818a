import { PACK_CREDITS, PACK_IDS } from '@luumo/contract/pricing';
import { useLocalSearchParams } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/kit/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useOperators, useOrders } from '../../hooks/orders';
import { getPagedItems } from '../../hooks/paging';
import { IS_TOP_UP_ENABLED } from '../../settings';
import { CheckoutForm } from './CheckoutForm';

function Checkout(): ReactElement {
  const { t } = useTranslation();
  const { minCredits } = useLocalSearchParams<{ minCredits?: string }>();
  const operators = useOperators();
  const orders = useOrders();
  const title = t('credits.checkoutTitle');

  if (!IS_TOP_UP_ENABLED || operators.data?.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={Wallet}
          tone="warning"
          title={t('credits.topUpUnavailableTitle')}
          body={t('credits.topUpUnavailableBody')}
        />
      </Screen>
    );
  }
  if (!operators.data || !orders.data) {
    return (
      <Screen title={title}>
        <QueryFallback query={operators.data ? orders : operators} />
      </Screen>
    );
  }
  return (
    <CheckoutForm
      operators={operators.data}
      initialPackId={PACK_IDS.find((id) => PACK_CREDITS[id] >= Number(minCredits)) ?? PACK_IDS[0]}
      latestOrder={getPagedItems(orders.data)[0]}
    />
  );
}

export function CheckoutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SignedInOnly title={t('credits.checkoutTitle')}>
      <Checkout />
    </SignedInOnly>
  );
}
