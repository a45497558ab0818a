import {
  BANNER_WEEK_OPTIONS,
  getBannerCredits,
  type BannerSettings,
} from '@luumo/contract/banners';
import type { Region } from '@luumo/contract/regions';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegionOptions } from '../../components/form/useRegionOptions';
import { Card } from '../../components/kit/Card';
import { SelectField } from '../../components/kit/SelectField';
import { useFormat } from '../../hooks/format';
import { useCategories } from '../../hooks/referenceData';

interface PlacementFieldsProps {
  settings: BannerSettings;
  onChange: (changes: Partial<BannerSettings>) => void;
}

/** Where and for how long the banner runs. An empty option value stands for no target. */
export function PlacementFields({ settings, onChange }: PlacementFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCategory, formatCreditPrice } = useFormat();
  const regionOptions = useRegionOptions();
  const { data: categories = [] } = useCategories();

  return (
    <Card $gap="md">
      <SelectField<Region | ''>
        label={t('common.region')}
        icon={MapPin}
        options={[{ value: '', label: t('banners.allRegions') }, ...regionOptions]}
        value={settings.targetRegion ?? ''}
        onChange={(region) => onChange({ targetRegion: region || null })}
      />
      <SelectField
        label={t('banners.category')}
        hint={t('banners.categoryHint')}
        icon={LayoutGrid}
        options={[
          { value: '', label: t('banners.noCategory') },
          ...categories.map((category) => ({
            value: category.id,
            label: formatCategory(category),
          })),
        ]}
        value={settings.targetCategory ?? ''}
        onChange={(categoryId) => onChange({ targetCategory: categoryId || null })}
      />
      <SelectField
        label={t('banners.duration')}
        icon={CalendarDays}
        options={BANNER_WEEK_OPTIONS.map((weeks) => ({
          value: String(weeks),
          label: t('banners.weeks', { count: weeks }),
          detail: formatCreditPrice(getBannerCredits(weeks)),
        }))}
        value={String(settings.weeks)}
        onChange={(weeks) => onChange({ weeks: Number(weeks) })}
      />
    </Card>
  );
}
