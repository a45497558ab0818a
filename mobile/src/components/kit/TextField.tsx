import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { styled, useTheme } from 'styled-components/native';

import type { ColorRole } from '../../theme/theme';
import { Field, sunkenBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** Shown at the end of the box, such as a currency or a clear button. */
  suffix?: ReactNode;
  /** The initial height of a multiline field, in lines. */
  minLines?: number;
}

const Box = styled.View<{ $edge: ColorRole; $isFocused: boolean }>`
  ${sunkenBoxStyle}
  ${({ theme, $edge, $isFocused }) => $isFocused && `box-shadow: inset 0px 0px 0px 1px ${theme.colors[$edge]};`}
`;

const Input = styled.TextInput<{ $minLines: number }>`
  flex: 1;
  min-width: 0;
  min-height: ${({ theme, $minLines }) => theme.size.touchTarget + ($minLines - 1) * theme.typography.body.lineHeight}px;
  max-height: 160px;
  padding: 13px 0;
  outline-width: 0;
  outline-style: solid;
  font-family: ${({ theme }) => theme.typography.body.fontFamily};
  font-size: ${({ theme }) => theme.typography.body.fontSize}px;
  color: ${({ theme }) => theme.colors.text};
`;

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  suffix,
  minLines = 1,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingEdge = isFocused ? 'primary' : 'fieldEdge';
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Box $edge={error ? 'danger' : restingEdge} $isFocused={isFocused}>
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Input
          $minLines={minLines}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix}
      </Box>
    </Field>
  );
}
