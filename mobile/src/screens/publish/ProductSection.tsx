import { MAX_TITLE_LENGTH } from '@luumo/contract/listings';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { FormTextField } from '../../components/form/FormTextField';
import { Card } from '../../components/kit/Card';
import { Section } from '../../components/kit/Section';
import { useTitleMatch } from '../../hooks/listingForm';
import { CategoryField } from './CategoryField';
import type { DraftForm } from './useDraftForm';

const SUGGESTION_DELAY_MS = 400;

function useTitleSuggestions({ control, getValues, setValue }: DraftForm): void {
  const [title] = useDebounce(useWatch({ control, name: 'title' }).trim(), SUGGESTION_DELAY_MS);
  const match = useTitleMatch(title).data;
  useEffect(() => {
    if (!match) return;
    for (const name of ['categoryId', 'unit'] as const) {
      const value = match.product?.[name] ?? '';
      if (!getValues(`isChosen.${name}`)) setValue(name, value, { shouldValidate: value !== '' });
    }
  }, [match, getValues, setValue]);
}

export function ProductSection({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation();
  useTitleSuggestions(form);

  return (
    <Section title={t('publish.productSection')}>
      <Card $gap="md">
        <FormTextField
          control={form.control}
          name="title"
          label={t('publish.listingTitle')}
          placeholder={t('publish.titlePlaceholder')}
          maxLength={MAX_TITLE_LENGTH}
        />
        <CategoryField form={form} />
      </Card>
    </Section>
  );
}
