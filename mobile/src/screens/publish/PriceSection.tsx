import { priceSchema } from '@luumo/contract/amounts';
import { regionSchema } from '@luumo/contract/regions';
import { findTradeUnit, TRADE_UNITS } from '@luumo/contract/units';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form/FormTextField';
import { Card } from '../../components/kit/Card';
import { Column, Divider } from '../../components/kit/Layout';
import { Section } from '../../components/kit/Section';
import { SwitchRow } from '../../components/kit/SwitchRow';
import { Text } from '../../components/kit/Text';
import { PriceGuideHint } from '../../components/priceGuide/PriceGuideHint';
import { useFormat } from '../../hooks/format';
import { SuggestedSelectField } from './SuggestedSelectField';
import type { DraftForm } from './useDraftForm';

export function PriceSection({ form }: { form: DraftForm }): ReactElement {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const { control } = form;
  const { field: negotiableField } = useController({ control, name: 'negotiable' });
  const [title, unit, region, price] = useWatch({
    control,
    name: ['title', 'unit', 'region', 'priceXaf'],
  });

  return (
    <Section title={t('publish.priceSection')}>
      <Card $padding="none" $gap="none">
        <Column $padding="md" $gap="md">
          <FormTextField
            control={control}
            name="priceXaf"
            label={t('publish.price')}
            inputMode="numeric"
            suffix={<Text color="textSecondary">FCFA</Text>}
          />
          <SuggestedSelectField
            form={form}
            name="unit"
            label={t('publish.unit')}
            placeholder={t('publish.unitPlaceholder')}
            options={TRADE_UNITS.map(({ id }) => ({ value: id, label: formatUnit(id) }))}
            isSearchable
            parseTypedValue={(text) => findTradeUnit(text)?.id ?? text}
          />
          <PriceGuideHint
            title={title}
            unit={unit}
            region={regionSchema.safeParse(region).data}
            priceXaf={priceSchema.safeParse(price).data}
          />
        </Column>
        <Divider />
        <SwitchRow
          label={t('listing.negotiable')}
          value={negotiableField.value}
          onChange={negotiableField.onChange}
        />
      </Card>
    </Section>
  );
}
