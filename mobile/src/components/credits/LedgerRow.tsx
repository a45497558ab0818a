import type { CreditEntry } from '@luumo/contract/credits';
import { PREMIUM_OPTIONS } from '@luumo/contract/pricing';
import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import { Card } from '../kit/Card';
import { IconDisc } from '../kit/IconDisc';
import { Column, FlexColumn, Row } from '../kit/Layout';
import { Text } from '../kit/Text';

const REASON_ICONS = {
  topup: CircleArrowDown,
  premium: CircleArrowUp,
  banner: CircleArrowUp,
  refund: Undo2,
};

function useEntryTitle({ reason, item }: CreditEntry): string {
  const { t } = useTranslation();
  if (reason === 'topup') return t('credits.topUpEntry');
  const option = PREMIUM_OPTIONS.find((candidate) => candidate === item);
  const itemName = option ? t(`boost.option_${option}`) : t('credits.bannerEntry');
  return reason === 'refund' ? t('credits.refundEntry', { item: itemName }) : itemName;
}

export function LedgerRow({ entry }: { entry: CreditEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatInteger, formatTime } = useFormat();
  const title = useEntryTitle(entry);
  const isCredit = entry.delta > 0;
  return (
    <Card accessible>
      <Row $gap="sm">
        <IconDisc icon={REASON_ICONS[entry.reason]} tone={isCredit ? 'success' : 'warning'} />
        <FlexColumn>
          <Text variant="label">{title}</Text>
          {entry.listingTitle !== null && (
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {entry.listingTitle}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {formatDate(entry.createdAt)} · {formatTime(entry.createdAt)}
          </Text>
        </FlexColumn>
        <Column $align="flex-end">
          <Text variant="heading" color={isCredit ? 'accent' : 'text'}>
            {isCredit ? '+' : '−'}
            {formatInteger(Math.abs(entry.delta))}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('credits.balanceAfter', { amount: formatInteger(entry.balanceAfter) })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
