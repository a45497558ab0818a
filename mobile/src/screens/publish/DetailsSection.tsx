import { priceSchema, unitWeightSchema } from '@luumo/contract/amounts';
import { getPricePerKg } from '@luumo/contract/listings';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { FormTextField } from '../../components/form/FormTextField';
import { Card } from '../../components/kit/Card';
import { Section } from '../../components/kit/Section';
import { Text } from '../../components/kit/Text';
import { useFormat } from '../../hooks/format';
import type { DraftForm } from './useDraftForm';

// A typed unit can be long enough to leave the input no width.
const UnitSuffix = styled.View`
  max-width: 50%;
`;

export function DetailsSection({ form: { control } }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation();
  const { formatUnit, formatXaf } = useFormat();
  const [price, unit, weight] = useWatch({ control, name: ['priceXaf', 'unit', 'unitWeightKg'] });
  const priceXaf = priceSchema.safeParse(price).data;
  const weightKg = unitWeightSchema.safeParse(weight).data ?? null;
  const pricePerKgXaf = priceXaf === undefined ? null : getPricePerKg(priceXaf, weightKg);

  return (
    <Section title={t('publish.detailsSection')}>
      <Card $gap="md">
        <FormTextField
          control={control}
          name="quantity"
          label={t('publish.quantity')}
          inputMode="numeric"
          suffix={
            <UnitSuffix>
              <Text color="textSecondary" numberOfLines={1}>
                {formatUnit(unit, 2)}
              </Text>
            </UnitSuffix>
          }
        />
        {(unit !== 'kg' || weight !== '') && (
          <FormTextField
            control={control}
            name="unitWeightKg"
            label={t('publish.unitWeight')}
            hint={
              pricePerKgXaf === null
                ? t('publish.unitWeightHint')
                : t('publish.pricePerKg', { price: formatXaf(pricePerKgXaf) })
            }
            inputMode="decimal"
            suffix={<Text color="textSecondary">kg</Text>}
          />
        )}
        <FormTextField
          control={control}
          name="description"
          label={t('listing.description')}
          placeholder={t('publish.descriptionPlaceholder')}
          multiline
          minLines={3}
        />
      </Card>
    </Section>
  );
}
