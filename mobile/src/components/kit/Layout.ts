import { styled } from 'styled-components/native';

import type { Space } from '../../theme/theme';

interface LayoutProps {
  $gap?: Space;
  $padding?: Space;
  $align?: 'stretch' | 'flex-start' | 'center' | 'flex-end' | 'baseline';
  $justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
}

/**
 * Inside a styled parent, group styled siblings with this instead of a Fragment: on a phone,
 * styled-components clones such a Fragment without a key, which React reports as an error.
 */
export const Column = styled.View<LayoutProps>`
  gap: ${({ theme, $gap = 'none' }) => theme.space[$gap]}px;
  padding: ${({ theme, $padding = 'none' }) => theme.space[$padding]}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
`;

/** A column that takes the remaining space of its parent. */
export const FlexColumn = styled(Column)`
  flex: 1;
`;

export const Ground = styled(FlexColumn)`
  background-color: ${({ theme }) => theme.colors.ground};
`;

export const Row = styled(Column)<{ $wrap?: boolean }>`
  flex-direction: row;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: ${({ $align = 'center' }) => $align};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;
