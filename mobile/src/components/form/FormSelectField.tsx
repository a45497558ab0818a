import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SelectField, type SelectFieldProps } from '../kit/SelectField';
import { useFieldErrorText } from './fieldErrors';
import type { FormFieldProps } from './FormTextField';

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> &
  Omit<SelectFieldProps<string>, 'value' | 'onChange'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText(fieldState.error);
  return (
    <SelectField<string> value={field.value} onChange={field.onChange} error={error} {...props} />
  );
}
