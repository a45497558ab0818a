import type { PersonalDetails } from '@luumo/contract/accounts';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField } from '../form/FormSelectField';
import { FormTextField } from '../form/FormTextField';
import { useRegionOptions } from '../form/useRegionOptions';

export function PersonalDetailsFields({
  control,
}: {
  control: Control<PersonalDetails>;
}): ReactElement {
  const { t } = useTranslation();
  const regionOptions = useRegionOptions();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormSelectField
        control={control}
        name="region"
        label={t('common.region')}
        options={regionOptions}
      />
    </>
  );
}
