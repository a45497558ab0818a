import type { StaffOrder } from '@luumo/contract/staffReviews';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderReceipt } from '../../components/credits/OrderReceipt';
import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Section } from '../../components/kit/Section';
import { useIsOnline } from '../../hooks/connectivity';
import { useOrderCheck } from '../../hooks/moderation';
import { generateId } from '../../services/ids';

export function StaffOrderEntry({ order }: { order: StaffOrder }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const orderCheck = useOrderCheck(order.id);
  const isPaid = order.status === 'succeeded';

  return (
    <Section title={order.buyerName ?? t('moderation.deletedAccount')}>
      <OrderReceipt order={order} />
      <ErrorCallout error={orderCheck.error} />
      {orderCheck.isSuccess && (
        <Callout
          tone={isPaid ? 'success' : 'warning'}
          text={t(isPaid ? 'moderation.orderPaid' : 'moderation.orderUnpaid')}
        />
      )}
      {!isPaid && order.isOwnCase && <Callout tone="warning" text={t('errors.own_case')} />}
      {!isPaid && !order.isOwnCase && (
        <Button
          icon={RefreshCw}
          label={t('moderation.checkOrder')}
          disabled={!isOnline}
          isLoading={orderCheck.isPending}
          onPress={() => orderCheck.mutate(generateId())}
        />
      )}
    </Section>
  );
}
