import { getPackPriceXaf, PACK_CREDITS, PACK_IDS, type PackId } from '@luumo/contract/pricing';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '../../components/credits/ChoiceCard';
import { Icon } from '../../components/kit/Icon';
import { Column, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';

interface PackPickerProps {
  value: PackId;
  onChange: (packId: PackId) => void;
}

export function PackPicker({ value, onChange }: PackPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatCreditPrice, formatXaf } = useFormat();
  return (
    <Row role="radiogroup" aria-label={t('credits.pack')} $gap="sm" $align="stretch" $wrap>
      {PACK_IDS.map((packId) => (
        <ChoiceCard
          key={packId}
          role="radio"
          aria-label={formatCreditPrice(PACK_CREDITS[packId])}
          isFlexible
          isSelected={packId === value}
          onPress={() => onChange(packId)}
        >
          <Column $align="center" $gap="xs">
            {packId === value ? (
              <Icon icon={CircleCheck} />
            ) : (
              <Icon icon={Circle} color="fieldEdge" />
            )}
            <Column $align="center">
              <Text variant="title">{PACK_CREDITS[packId]}</Text>
              <Text variant="caption" color="textSecondary">
                {t('credits.creditsUnit')}
              </Text>
            </Column>
            <Text variant="captionStrong" color="accent">
              {formatXaf(getPackPriceXaf(packId))}
            </Text>
          </Column>
        </ChoiceCard>
      ))}
    </Row>
  );
}
