import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import type { ColorRole } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { foreground: 'accent', background: 'card', border: 'primary' },
  danger: { foreground: 'danger', background: 'card', border: 'danger' },
  plain: { foreground: 'accent', background: 'transparent', border: 'transparent' },
} satisfies Record<string, Record<string, ColorRole>>;

type Variant = keyof typeof VARIANTS;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  variant?: Variant;
  size?: 'regular' | 'compact';
  isLoading?: boolean;
  /** Shares the width of a row with its siblings. */
  isFlexible?: boolean;
}

const Pill = styled(Touchable)<{ $variant: Variant; $isCompact: boolean; $isFlexible: boolean }>`
  flex-direction: row;
  flex-grow: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
  flex-shrink: ${({ $isFlexible }) => ($isFlexible ? 1 : 0)};
  align-items: center;
  justify-content: center;
  gap: ${({ $isCompact }) => ($isCompact ? 6 : 8)}px;
  max-width: 100%;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 6px ${({ $isCompact }) => ($isCompact ? 12 : 20)}px;
  border-width: 1.5px;
  border-color: ${({ theme, $variant }) => theme.colors[VARIANTS[$variant].border]};
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $variant }) => theme.colors[VARIANTS[$variant].background]};
  ${({ theme, $variant }) => $variant === 'primary' && `box-shadow: ${theme.shadows.glow};`}
`;

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isFlexible = false,
  disabled,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground } = VARIANTS[variant];
  const isCompact = size === 'compact';
  return (
    <Pill
      $variant={variant}
      $isCompact={isCompact}
      $isFlexible={isFlexible}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </Text>
    </Pill>
  );
}
