import { isAwaitingResult, type Order } from '@luumo/contract/orders';
import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useIsOnline } from '../../hooks/connectivity';
import { goBack } from '../../hooks/navigation';
import { useCreateOrder } from '../../hooks/orders';
import { IS_TOP_UP_ENABLED } from '../../settings';

export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const orderCreation = useCreateOrder();
  const { packId, operator, payerPhone, status } = order;

  if (isAwaitingResult(order)) {
    return (
      <Row $justify="center" $gap="sm" $padding="sm">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="label" color="textSecondary">
          {t('credits.waiting')}
        </Text>
      </Row>
    );
  }

  const isCharged = status === 'succeeded' || order.failureReason === 'amount_mismatch';
  if (isCharged || !IS_TOP_UP_ENABLED || payerPhone === null) {
    return <Button label={t('common.continue')} onPress={() => goBack('/account?tab=credits')} />;
  }

  return (
    <>
      <ErrorCallout error={orderCreation.error} />
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        variant={status === 'expired' ? 'secondary' : 'primary'}
        disabled={!isOnline}
        isLoading={orderCreation.isPending}
        onPress={() =>
          orderCreation.mutate(
            { packId, operator, payerPhone },
            { onSuccess: ({ id }) => router.replace(`/my/order/${id}`) },
          )
        }
      />
      <Button
        label={t('credits.changeDetails')}
        variant="plain"
        size="compact"
        disabled={orderCreation.isPending}
        onPress={() => router.replace(`/my/top-up?minCredits=${order.credits}`)}
      />
    </>
  );
}
