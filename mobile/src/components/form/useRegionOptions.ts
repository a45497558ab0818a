import { REGIONS, type Region } from '@luumo/contract/regions';

import { useFormat } from '../../hooks/format';
import type { Option } from '../kit/OptionList';

export function useRegionOptions(): Option<Region>[] {
  const { formatRegion } = useFormat();
  return REGIONS.map((region) => ({ value: region, label: formatRegion(region) })).sort(
    (first, second) => first.label.localeCompare(second.label),
  );
}
