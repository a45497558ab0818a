import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
  role?: 'button' | 'tab' | 'radio' | 'checkbox';
}

const Pill = styled(Touchable)<{ $isSelected: boolean; $isFlexible: boolean }>`
  flex-direction: row;
  flex-grow: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 4px ${({ theme, $isFlexible }) => theme.space[$isFlexible ? 'sm' : 'md']}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'card']};
  box-shadow: ${({ theme, $isSelected }) => theme.shadows[$isSelected ? 'glow' : 'raised']};
`;

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  isFlexible = false,
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pill
      $isSelected={isSelected}
      $isFlexible={isFlexible}
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      {...props}
    >
      {icon && <Icon icon={icon} size={18} color={isSelected ? color : 'accent'} />}
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Pill>
  );
}
