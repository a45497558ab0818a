import {
  findNearestTown,
  findTown,
  getDistanceKm,
  roundCoordinate,
  TOWNS,
  type Coordinates,
} from '@luumo/contract/towns';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFieldErrorText } from '../../components/form/fieldErrors';
import { useRegionOptions } from '../../components/form/useRegionOptions';
import { Card } from '../../components/kit/Card';
import { Section } from '../../components/kit/Section';
import { SelectField } from '../../components/kit/SelectField';
import { useFormat } from '../../hooks/format';
import { MapPointControl } from './MapPointControl';
import type { DraftForm } from './useDraftForm';

/** Choosing a town further than this from the map point removes the point. */
const MAX_POINT_DISTANCE_KM = 50;

export function LocationSection({
  form: { control, setValue },
}: {
  form: DraftForm;
}): ReactElement {
  const { t } = useTranslation();
  const { formatRegion } = useFormat();
  const regionOptions = useRegionOptions();
  const { field: regionField, fieldState: regionState } = useController({
    control,
    name: 'region',
  });
  const { field: townField, fieldState: townState } = useController({ control, name: 'town' });
  const regionError = useFieldErrorText(regionState.error);
  const townError = useFieldErrorText(townState.error);
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const mapPoint = lat !== null && lng !== null ? { lat, lng } : null;

  // The towns of other regions come last, so that a search still finds them.
  const townOptions = TOWNS.map(({ name, region }) => ({
    value: name,
    label: name,
    detail: region === regionField.value ? undefined : formatRegion(region),
  })).sort((first, second) => Number(Boolean(first.detail)) - Number(Boolean(second.detail)));

  function setMapPoint(point: Coordinates | null): void {
    setValue('lat', roundCoordinate(point?.lat ?? null));
    setValue('lng', roundCoordinate(point?.lng ?? null));
    if (!point) return;
    const town = findNearestTown(point);
    regionField.onChange(town.region);
    townField.onChange(town.name);
  }

  function chooseRegion(region: string): void {
    if (region !== regionField.value) setValue('town', '');
    regionField.onChange(region);
  }

  function chooseTown(name: string): void {
    const town = findTown(name);
    if (!town) return;
    regionField.onChange(town.region);
    townField.onChange(town.name);
    if (mapPoint && getDistanceKm(mapPoint, town) > MAX_POINT_DISTANCE_KM) setMapPoint(null);
  }

  return (
    <Section title={t('publish.locationSection')}>
      <Card $gap="md">
        <MapPointControl hasPoint={mapPoint !== null} onChange={setMapPoint} />
        <SelectField
          label={t('common.region')}
          options={regionOptions}
          value={regionField.value}
          onChange={chooseRegion}
          error={regionError}
        />
        <SelectField
          label={t('publish.town')}
          isSearchable
          options={townOptions}
          value={townField.value}
          onChange={chooseTown}
          error={townError}
        />
      </Card>
    </Section>
  );
}
