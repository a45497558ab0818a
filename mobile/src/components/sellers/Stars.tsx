import { MAX_STARS } from '@luumo/contract/sellers';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled, useTheme } from 'styled-components/native';

import { Row } from '../kit/Layout';
import { Touchable } from '../kit/Touchable';

const STAR_COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

const StarButton = styled(Touchable)`
  padding: 6px;
`;

function StarIcon({ size, isFilled }: { size: number; isFilled: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.warning : colors.fieldEdge}
      fill={isFilled ? colors.boost : 'none'}
    />
  );
}

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="img" accessible aria-label={t('seller.stars', { count: value })}>
      {STAR_COUNTS.map((count) => (
        <StarIcon key={count} size={16} isFilled={count <= value} />
      ))}
    </Row>
  );
}

interface StarInputProps {
  value: number;
  onChange: (stars: number) => void;
}

export function StarInput({ value, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('seller.starsLabel')} $gap="xs">
      {STAR_COUNTS.map((count) => (
        <StarButton
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('seller.stars', { count })}
          onPress={() => onChange(count)}
        >
          <StarIcon size={36} isFilled={count <= value} />
        </StarButton>
      ))}
    </Row>
  );
}
