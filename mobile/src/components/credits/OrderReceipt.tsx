import { OPERATOR_NAMES, type Order } from '@luumo/contract/orders';
import { formatPhone } from '@luumo/contract/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { useFormat } from '../../hooks/format';
import { Card } from '../kit/Card';
import { Divider, Row } from '../kit/Layout';
import { Text } from '../kit/Text';
import { OrderStatusBadge } from './OrderStatusBadge';

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${({ theme }) => theme.space.md}px;
`;

function ReceiptLine({
  label,
  value,
}: {
  label: string;
  value: string | null;
}): ReactElement | null {
  if (value === null) return null;
  return (
    <Line>
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </Line>
  );
}

export function OrderReceipt({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatCredits, formatDate, formatTime, formatXaf } = useFormat();
  const timestamp = order.settledAt ?? order.createdAt;
  return (
    <Card>
      <Row $justify="space-between" $gap="sm">
        <Text variant="bodyStrong" role="heading">
          {t(order.status === 'succeeded' ? 'credits.receipt' : 'credits.orderDetails')}
        </Text>
        <OrderStatusBadge status={order.status} />
      </Row>
      <Divider />
      <ReceiptLine label={t('credits.pack')} value={formatCredits(order.credits)} />
      <ReceiptLine label={t('credits.amount')} value={formatXaf(order.amountXaf)} />
      <ReceiptLine label={t('credits.operator')} value={OPERATOR_NAMES[order.operator]} />
      <ReceiptLine
        label={t('credits.payer')}
        value={order.payerPhone && formatPhone(order.payerPhone)}
      />
      <ReceiptLine
        label={t('credits.date')}
        value={`${formatDate(timestamp)} · ${formatTime(timestamp)}`}
      />
      <ReceiptLine label={t('credits.receiptId')} value={order.receiptId} />
      <ReceiptLine label={t('credits.orderReference')} value={order.id} />
    </Card>
  );
}
