import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorRole } from '../../theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
  isFilled?: boolean;
}

/** Decorative: the control or text beside an icon carries its name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'accent',
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
