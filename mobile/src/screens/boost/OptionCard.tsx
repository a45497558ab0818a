import { PREMIUM_OPTION_CREDITS, type PremiumOption } from '@luumo/contract/pricing';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard } from '../../components/credits/ChoiceCard';
import { OPTION_ICONS } from '../../components/credits/optionIcons';
import { Callout } from '../../components/kit/Callout';
import { Card } from '../../components/kit/Card';
import { Icon } from '../../components/kit/Icon';
import { IconDisc } from '../../components/kit/IconDisc';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';

interface OptionCardProps {
  option: PremiumOption;
  isSelected: boolean;
  /** What buying the option will do to this listing. */
  effect: string | undefined;
  /** Why the option cannot be bought. */
  conflict: string | undefined;
  onToggle: () => void;
}

export function OptionCard({
  option,
  isSelected,
  effect,
  conflict,
  onToggle,
}: OptionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCreditPrice } = useFormat();
  const description = (
    <>
      <Text variant="bodyStrong">{t(`boost.option_${option}`)}</Text>
      <Text variant="small" color="textSecondary">
        {conflict ?? t(`boost.detail_${option}`)}
      </Text>
    </>
  );

  if (conflict !== undefined) {
    return (
      <Card>
        <Row $gap="sm">
          <IconDisc icon={OPTION_ICONS[option]} tone="neutral" />
          <FlexColumn>{description}</FlexColumn>
        </Row>
      </Card>
    );
  }
  return (
    <ChoiceCard role="checkbox" isSelected={isSelected} onPress={onToggle}>
      <Row $gap="sm">
        <IconDisc icon={OPTION_ICONS[option]} tone={isSelected ? 'solid' : 'success'} />
        <FlexColumn>
          {description}
          <Text variant="label" color="accent">
            {formatCreditPrice(PREMIUM_OPTION_CREDITS[option])}
          </Text>
        </FlexColumn>
        <Icon
          icon={isSelected ? SquareCheck : Square}
          size={24}
          color={isSelected ? 'accent' : 'fieldEdge'}
        />
      </Row>
      {effect !== undefined && <Callout text={effect} />}
    </ChoiceCard>
  );
}
