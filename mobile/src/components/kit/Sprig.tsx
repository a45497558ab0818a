import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

interface SprigProps {
  size: number;
  top: number;
  right: number;
}

const Overlay = styled.View<{ $top: number; $right: number }>`
  position: absolute;
  top: ${({ $top }) => $top}px;
  right: ${({ $right }) => $right}px;
  opacity: 0.22;
  pointer-events: none;
`;

/** The faint leaf motif, positioned from the top right corner of its parent. */
export function Sprig({ size, top, right }: SprigProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Overlay aria-hidden $top={top} $right={right}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M8 60C18 46 30 32 50 13M27 36C23 20 38 6 59 4C59 24 46 39 27 36ZM19 46C8 43 4 34 6 23C16 27 21 35 19 46ZM19 46C27 40 38 42 45 48C37 55 26 54 19 46Z"
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Overlay>
  );
}
