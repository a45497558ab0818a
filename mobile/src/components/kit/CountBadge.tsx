import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';

import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  /** Pins the badge to the top right corner of its parent. */
  isOverlay?: boolean;
}

const Bubble = styled.View<{ $isOverlay: boolean }>`
  ${({ $isOverlay }) => $isOverlay && 'position: absolute; top: -3px; right: -3px;'}
  min-width: 20px;
  padding: 2px 5px;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.danger};
`;

export function CountBadge({ count, isOverlay = false }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <Bubble $isOverlay={isOverlay}>
      <Text variant="captionStrong" color="onPrimary" align="center" allowFontScaling={false}>
        {count > 99 ? '99+' : count}
      </Text>
    </Bubble>
  );
}
