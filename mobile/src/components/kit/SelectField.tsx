import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import type { ColorRole } from '../../theme/theme';
import { Field, sunkenBoxStyle, type FieldProps } from './Field';
import { Icon } from './Icon';
import { FlexColumn } from './Layout';
import { OptionList, type OptionListProps } from './OptionList';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps<Value extends string> extends FieldProps, OptionListProps<Value> {
  icon?: LucideIcon;
  placeholder?: string;
}

const Box = styled(Touchable)<{ $edge: ColorRole }>`
  ${sunkenBoxStyle}
`;

export function SelectField<Value extends string>({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  placeholder,
  onChange,
  ...listProps
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { options, value, isSearchable } = listProps;
  const selectedLabel = options.find((option) => option.value === value)?.label ?? value;
  const text = selectedLabel || (placeholder ?? t('common.choose'));

  function handleChange(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <Box
        $edge={error ? 'danger' : 'fieldEdge'}
        aria-label={`${label}, ${text}`}
        onPress={() => setIsOpen(true)}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <FlexColumn>
          <Text color={selectedLabel ? 'text' : 'textSecondary'}>{text}</Text>
        </FlexColumn>
        <Icon icon={ChevronDown} color="textSecondary" />
      </Box>
      {isOpen && (
        <Sheet title={label} isTall={isSearchable} onClose={() => setIsOpen(false)}>
          <OptionList {...listProps} onChange={handleChange} />
        </Sheet>
      )}
    </Field>
  );
}
