import { zodResolver } from '@hookform/resolvers/zod';
import { searchFiltersSchema, type SearchFilters } from '@luumo/contract/search';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form/FormTextField';
import { useRegionOptions } from '../../components/form/useRegionOptions';
import { Button } from '../../components/kit/Button';
import { Card } from '../../components/kit/Card';
import { FlexColumn, Row } from '../../components/kit/Layout';
import { SelectField } from '../../components/kit/SelectField';
import { Sheet } from '../../components/kit/Sheet';
import { SwitchRow } from '../../components/kit/SwitchRow';
import type { SearchState } from '../../hooks/searchRoute';

interface FilterSheetProps {
  filters: SearchFilters;
  onApply: (changes: SearchState) => void;
  onClose: () => void;
}

const PRICE_FIELDS = ['priceMin', 'priceMax'] as const;

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const regionOptions = useRegionOptions();
  // Kept outside the form, which cannot set a field back to undefined.
  const [region, setRegion] = useState(filters.region);
  const form = useForm({ resolver: zodResolver(searchFiltersSchema), defaultValues: filters });
  const submitForm = form.handleSubmit((values) => applyFilters({ ...values, region }));

  function applyFilters(values: SearchFilters): void {
    const { priceMin, priceMax, recommended } = values;
    onClose();
    onApply({ region: values.region, priceMin, priceMax, recommended });
  }

  return (
    <Sheet
      title={t('search.filters')}
      onClose={onClose}
      footer={<Button label={t('search.applyFilters')} onPress={() => void submitForm()} />}
    >
      <SelectField
        label={t('common.region')}
        icon={MapPin}
        options={[{ value: 'all', label: t('search.allCameroon') }, ...regionOptions]}
        value={region ?? 'all'}
        onChange={(value) => setRegion(value === 'all' ? undefined : value)}
      />
      <Row $gap="md" $align="flex-start">
        {PRICE_FIELDS.map((name) => (
          <FlexColumn key={name}>
            <FormTextField
              control={form.control}
              name={name}
              label={t(`search.${name}`)}
              placeholder="FCFA"
              inputMode="numeric"
              onSubmitEditing={() => void submitForm()}
            />
          </FlexColumn>
        ))}
      </Row>
      <Card $padding="none">
        <Controller
          control={form.control}
          name="recommended"
          render={({ field }) => (
            <SwitchRow
              icon={BadgeCheck}
              label={t('search.recommendedOnly')}
              value={field.value === true}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      <Button label={t('search.clearFilters')} variant="plain" onPress={() => applyFilters({})} />
    </Sheet>
  );
}
