import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/connectivity';
import { useBalance } from '../../hooks/credits';
import { useFormat } from '../../hooks/format';
import { getFailureCode, isRetryable } from '../../services/apiErrors';
import { IS_TOP_UP_ENABLED } from '../../settings';
import { ErrorCallout } from '../ErrorCallout';
import { Button } from '../kit/Button';
import { Callout } from '../kit/Callout';
import { Column } from '../kit/Layout';
import { Text } from '../kit/Text';

interface PayWithCreditsButtonProps {
  credits: number;
  /** Replaces the default label, which is "Pay" and the price. */
  label?: string;
  disabled?: boolean;
  /** The mutation that `onPay` starts. It must invalidate `['credits']` when it settles. */
  mutation: { isPending: boolean; error: unknown };
  onPay: () => void;
}

/** With too low a balance, it opens Checkout above the current screen, which keeps its state. */
export function PayWithCreditsButton({
  credits,
  label,
  disabled,
  mutation,
  onPay,
}: PayWithCreditsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatCredits, formatCreditPrice } = useFormat();
  const isOnline = useIsOnline();
  const { data: balance } = useBalance();
  const price = formatCreditPrice(credits);
  // A known balance reports this refusal by itself, and stops doing so after a top-up.
  const isErrorRedundant =
    balance !== undefined && getFailureCode(mutation.error) === 'not_enough_credits';
  // The balance may be low because of this very purchase, whose repeat costs nothing.
  const isOutcomeUnknown = mutation.isPending || isRetryable(mutation.error);

  if (balance !== undefined && balance < credits && !isOutcomeUnknown) {
    return (
      <Column $gap="sm">
        <Callout
          tone="danger"
          icon={CircleAlert}
          title={t('errors.not_enough_credits')}
          text={t('credits.shortfall', { price, balance: formatCredits(balance) })}
        />
        {IS_TOP_UP_ENABLED && (
          <Button
            label={t('credits.topUp')}
            icon={Plus}
            disabled={!isOnline}
            onPress={() => router.push(`/my/top-up?minCredits=${credits - balance}`)}
          />
        )}
      </Column>
    );
  }

  return (
    <Column $gap="sm">
      <ErrorCallout error={isErrorRedundant ? null : mutation.error} />
      {label !== undefined && credits > 0 && (
        <Text variant="bodyStrong" align="center">
          {price}
        </Text>
      )}
      <Button
        label={label ?? t('credits.pay', { price })}
        disabled={disabled || !isOnline}
        isLoading={mutation.isPending}
        onPress={onPay}
      />
      {balance !== undefined && (
        <Text variant="small" color="textSecondary" align="center">
          {t('credits.yourBalance', { balance: formatCredits(balance) })}
        </Text>
      )}
    </Column>
  );
}
