import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import type { ColorRole } from '../../theme/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  raised: { foreground: 'text', background: 'card' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  plain: { foreground: 'textSecondary', background: 'transparent' },
  overlay: { foreground: 'onScrim', background: 'scrim' },
} satisfies Record<string, Record<string, ColorRole>>;

type Variant = keyof typeof VARIANTS;

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  variant?: Variant;
  color?: ColorRole;
  isFilled?: boolean;
  count?: number;
}

const Circle = styled(Touchable)<{ $variant: Variant }>`
  width: ${({ theme }) => theme.size.touchTarget}px;
  height: ${({ theme }) => theme.size.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme, $variant }) => theme.colors[VARIANTS[$variant].background]};
  ${({ theme, $variant }) => $variant === 'raised' && `box-shadow: ${theme.shadows.raised};`}
`;

export function IconButton({
  icon,
  label,
  variant = 'raised',
  color,
  isFilled,
  count = 0,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Circle $variant={variant} aria-label={label} {...props}>
      <Icon
        icon={icon}
        size={22}
        color={color ?? VARIANTS[variant].foreground}
        isFilled={isFilled}
      />
      <CountBadge count={count} isOverlay />
    </Circle>
  );
}
