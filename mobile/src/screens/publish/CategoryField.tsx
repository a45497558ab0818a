import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/kit/Callout';
import { Field } from '../../components/kit/Field';
import { Skeleton } from '../../components/kit/Skeleton';
import { QueryFallback } from '../../components/QueryFallback';
import { useIsOnline } from '../../hooks/connectivity';
import { useFormat } from '../../hooks/format';
import { useCategories } from '../../hooks/referenceData';
import { SuggestedSelectField } from './SuggestedSelectField';
import type { DraftForm } from './useDraftForm';

export function CategoryField({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation();
  const { formatCategory } = useFormat();
  const isOnline = useIsOnline();
  const query = useCategories();
  const label = t('publish.category');

  if (!query.data) {
    return (
      <Field label={label}>
        {isOnline ? (
          <QueryFallback query={query} skeleton={<Skeleton rowHeights={[48]} />} />
        ) : (
          <Callout tone="warning" icon={WifiOff} text={t('publish.categoriesOffline')} />
        )}
      </Field>
    );
  }
  return (
    <SuggestedSelectField
      form={form}
      name="categoryId"
      label={label}
      options={query.data.map((category) => ({
        value: category.id,
        label: formatCategory(category),
      }))}
    />
  );
}
