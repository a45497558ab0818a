import type { PropsWithChildren, ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { TouchableCard } from '../kit/Card';
import type { TouchableProps } from '../kit/Touchable';

interface ChoiceCardProps extends TouchableProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

const OutlinedCard = styled(TouchableCard)<{ $isSelected: boolean; $isFlexible: boolean }>`
  flex-grow: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
  padding: 12px ${({ $isFlexible }) => ($isFlexible ? 4 : 12)}px;
  border-width: 2px;
  border-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'card']};
`;

export function ChoiceCard({
  isSelected,
  isFlexible = false,
  ...props
}: PropsWithChildren<ChoiceCardProps>): ReactElement {
  return (
    <OutlinedCard
      $isSelected={isSelected}
      $isFlexible={isFlexible}
      aria-checked={isSelected}
      {...props}
    />
  );
}
