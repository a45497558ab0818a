import { SORT_ORDERS, type SearchQuery, type SortOrder } from '@luumo/contract/search';
import { findNearestTown, findTown, TOWNS, type Town } from '@luumo/contract/towns';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { OptionList } from '../../components/kit/OptionList';
import { Sheet } from '../../components/kit/Sheet';
import { NearestTownButton } from '../../components/NearestTownButton';
import { useFormat } from '../../hooks/format';
import { useHomeRegion } from '../../hooks/homeFeed';
import type { SearchState } from '../../hooks/searchRoute';

interface OriginListProps {
  value: Town | undefined;
  onChange: (town: Town | undefined) => void;
}

function OriginList({ value, onChange }: OriginListProps): ReactElement {
  const { formatRegion } = useFormat();
  const homeRegion = useHomeRegion();
  const options = [
    ...TOWNS.filter(({ region }) => region === homeRegion),
    ...TOWNS.filter(({ region }) => region !== homeRegion),
  ].map(({ name, region }) => ({ value: name, label: name, detail: formatRegion(region) }));
  return (
    <>
      <NearestTownButton onLocate={onChange} />
      <OptionList
        isSearchable
        options={options}
        value={value?.name}
        onChange={(name) => onChange(findTown(name))}
      />
    </>
  );
}

interface SortPickerProps {
  query: SearchQuery;
  onChange: (changes: SearchState) => void;
}

export function SortPicker({ query, onChange }: SortPickerProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'closed' | 'order' | 'origin'>('closed');
  const { sort = 'newest', lat, lng } = query;
  const hasOrigin = sort === 'nearest' && lat !== undefined && lng !== undefined;
  const origin = hasOrigin ? findNearestTown({ lat, lng }) : undefined;
  const label = origin ? t('search.nearTown', { town: origin.name }) : t(`search.${sort}`);

  function applySort(order: SortOrder, town?: Town): void {
    setStep('closed');
    onChange({ sort: order, lat: town?.lat, lng: town?.lng });
  }

  return (
    <>
      <Button
        label={label}
        aria-label={`${t('search.sort')}, ${label}`}
        icon={ArrowUpDown}
        variant="plain"
        size="compact"
        onPress={() => setStep('order')}
      />
      {step !== 'closed' && (
        <Sheet
          title={t(step === 'order' ? 'search.sort' : 'search.originTitle')}
          isTall={step === 'origin'}
          onClose={() => setStep('closed')}
        >
          {step === 'order' ? (
            <OptionList
              options={SORT_ORDERS.map((order) => ({ value: order, label: t(`search.${order}`) }))}
              value={sort}
              onChange={(order) => (order === 'nearest' ? setStep('origin') : applySort(order))}
            />
          ) : (
            <OriginList value={origin} onChange={(town) => applySort('nearest', town)} />
          )}
        </Sheet>
      )}
    </>
  );
}
