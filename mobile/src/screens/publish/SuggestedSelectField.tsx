import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldErrorText } from '../../components/form/fieldErrors';
import { SelectField, type SelectFieldProps } from '../../components/kit/SelectField';
import type { DraftForm } from './useDraftForm';

interface SuggestedSelectFieldProps extends Omit<SelectFieldProps<string>, 'value' | 'onChange'> {
  form: DraftForm;
  name: 'categoryId' | 'unit';
}

/** A field that follows the suggestion from the title until the user chooses a value. */
export function SuggestedSelectField({
  form: { control, setValue },
  name,
  ...props
}: SuggestedSelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const isChosen = useWatch({ control, name: `isChosen.${name}` });
  const error = useFieldErrorText(fieldState.error);

  function chooseValue(value: string): void {
    setValue(`isChosen.${name}`, true);
    field.onChange(value);
  }

  return (
    <SelectField
      value={field.value}
      onChange={chooseValue}
      error={error}
      hint={field.value && !isChosen ? t('publish.suggested') : undefined}
      {...props}
    />
  );
}
