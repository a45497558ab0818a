import type { ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { Row } from './Layout';
import { Text } from './Text';

export function Wordmark({ isLarge = false }: { isLarge?: boolean }): ReactElement {
  const { colors } = useTheme();
  const size = isLarge ? 52 : 32;
  return (
    <Row role="img" accessible aria-label="Luumo" $gap="sm">
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.primary} />
        <Path
          d="M12 35h40c0 11-8 18-20 18s-20-7-20-18zM31 31c-1-12 6-20 18-21c1 12-6 21-18 21z"
          fill={colors.onPrimary}
        />
        <Path d="M28 31c-8 0-13-6-13-14c8 0 14 6 13 14z" fill={colors.boost} />
      </Svg>
      <Text variant={isLarge ? 'display' : 'title'} color="accent" allowFontScaling={false}>
        luumo
      </Text>
    </Row>
  );
}
