import { css, styled } from 'styled-components/native';

import type { Space } from '../../theme/theme';
import { Touchable } from './Touchable';

interface CardProps {
  $gap?: Space;
  $padding?: Space;
}

const cardStyle = css<CardProps>`
  gap: ${({ theme, $gap = 'sm' }) => theme.space[$gap]}px;
  padding: ${({ theme, $padding = 'md' }) => theme.space[$padding]}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.card};
  box-shadow: ${({ theme }) => theme.shadows.raised};
`;

export const Card = styled.View<CardProps>`
  ${cardStyle}
`;

export const TouchableCard = styled(Touchable)<CardProps>`
  ${cardStyle}
`;
