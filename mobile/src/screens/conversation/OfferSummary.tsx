import { getOfferTotal, type OfferStatus, type OfferTerms } from '@luumo/contract/chat';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/kit/Badge';
import { Icon } from '../../components/kit/Icon';
import { Column, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import type { Tone } from '../../components/kit/tones';
import { useFormat } from '../../hooks/format';

export interface Offer extends OfferTerms {
  offerUnit: string | null;
}

const STATUS_TONES: Record<OfferStatus, Tone> = {
  open: 'warning',
  accepted: 'solid',
  declined: 'danger',
  replaced: 'neutral',
};

interface OfferTexts {
  price: string;
  quantity: string;
  total: string;
}

export function useOfferTexts(offer: Offer): OfferTexts {
  const { formatXaf, formatUnit, formatInteger } = useFormat();
  const count = offer.offerQuantity ?? 1;
  return {
    price: formatXaf(offer.offerXaf),
    quantity: `${formatInteger(count)} ${formatUnit(offer.offerUnit ?? '', count)}`.trim(),
    total: formatXaf(getOfferTotal(offer)),
  };
}

export function OfferSummary({
  offer,
  status,
}: {
  offer: Offer;
  status: OfferStatus | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const { price, quantity, total } = useOfferTexts(offer);
  return (
    <Column $gap="xs">
      <Row $gap="md" $justify="space-between">
        <Row $gap="xs">
          <Icon icon={HandCoins} size={18} />
          <Text variant="label">{t('chat.offer')}</Text>
        </Row>
        {status && <Badge tone={STATUS_TONES[status]} label={t(`chat.${status}`)} />}
      </Row>
      <Text variant="heading" color="accent">
        {price}
        {offer.offerUnit !== null && (
          <Text variant="small" color="textSecondary">
            {` / ${formatUnit(offer.offerUnit)}`}
          </Text>
        )}
      </Text>
      {offer.offerQuantity !== null && (
        <Text variant="small">{t('chat.totalFor', { quantity, total })}</Text>
      )}
    </Column>
  );
}
