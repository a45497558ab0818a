import { OPERATOR_NAMES, type Order } from '@luumo/contract/orders';
import { formatPhone } from '@luumo/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_STATUS_STYLES } from '../../components/credits/orderStatusStyles';
import { IconDisc } from '../../components/kit/IconDisc';
import { Column } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import { useAppConfig } from '../../hooks/referenceData';

export function OrderHeadline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatCredits, formatXaf } = useFormat();
  const { data: appConfig } = useAppConfig();
  const { status, failureReason } = order;
  const { icon, tone } = ORDER_STATUS_STYLES[status];
  const values = {
    operator: OPERATOR_NAMES[order.operator],
    amount: formatXaf(order.amountXaf),
    credits: formatCredits(order.credits),
    phone: formatPhone(order.payerPhone ?? '').replaceAll(' ', '\u00a0'),
    supportEmail: appConfig?.supportEmail ?? 'Luumo',
  };

  return (
    <Column $align="center" $gap="sm" $padding="sm" aria-live="polite">
      <IconDisc icon={icon} size={80} tone={status === 'succeeded' ? 'solid' : tone} />
      <Text variant="title" role="heading" align="center">
        {t(`credits.title_${status}`)}
      </Text>
      <Text color="textSecondary" align="center">
        {status === 'failed'
          ? t(`credits.failure_${failureReason ?? 'unspecified'}`, values)
          : t(`credits.body_${status}`, values)}
      </Text>
    </Column>
  );
}
