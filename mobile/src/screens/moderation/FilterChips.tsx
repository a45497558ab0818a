import type { ReactElement } from 'react';

import { Chip } from '../../components/kit/Chip';
import { Row } from '../../components/kit/Layout';
import type { OptionListProps } from '../../components/kit/OptionList';

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: Pick<OptionListProps<Value>, 'options' | 'value' | 'onChange'>): ReactElement {
  return (
    <Row role="radiogroup" $gap="sm" $wrap>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          isFlexible
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
