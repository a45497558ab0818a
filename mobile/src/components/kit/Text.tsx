import type { ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { styled } from 'styled-components/native';

import type { ColorRole, TextVariant } from '../../theme/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
}

const StyledText = styled.Text<{ $variant: TextVariant; $color: ColorRole; $align: string }>`
  flex-shrink: 1;
  font-family: ${({ theme, $variant }) => theme.typography[$variant].fontFamily};
  font-size: ${({ theme, $variant }) => theme.typography[$variant].fontSize}px;
  line-height: ${({ theme, $variant }) => theme.typography[$variant].lineHeight}px;
  color: ${({ theme, $color }) => theme.colors[$color]};
  text-align: ${({ $align }) => $align};
`;

export function Text({
  variant = 'body',
  color = 'text',
  align = 'left',
  ...props
}: TextProps): ReactElement {
  return <StyledText $variant={variant} $color={color} $align={align} {...props} />;
}
