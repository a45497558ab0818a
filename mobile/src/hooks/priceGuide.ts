import { priceGuideQuerySchema, type PriceGuide } from '@luumo/contract/priceGuide';
import type { Region } from '@luumo/contract/regions';
import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchPriceGuide } from '../services/search';

const STALE_TIME_MS = 10 * 60_000;

export interface PriceRange {
  sellerCount: number;
  lowXaf: number;
  medianXaf: number;
  highXaf: number;
  /** Undefined when the prices come from the whole country. */
  region: Region | undefined;
}

function getPriceRange(
  { sellers, lowXaf, medianXaf, highXaf, scope }: PriceGuide,
  requestedRegion: Region | undefined,
): PriceRange | undefined {
  if (lowXaf === null || medianXaf === null || highXaf === null) return undefined;
  const region = scope === 'region' ? requestedRegion : undefined;
  return { sellerCount: sellers, lowXaf, medianXaf, highXaf, region };
}

/** Undefined until loaded, and when too few sellers offer the product. */
export function usePriceRange(
  title: string,
  unit: string,
  region: Region | undefined,
): PriceRange | undefined {
  const query = priceGuideQuerySchema.safeParse({ q: title, unit, region }).data;
  const { data: guide } = useQuery({
    queryKey: ['priceGuide', query],
    queryFn: query?.q ? () => fetchPriceGuide(query) : skipToken,
    staleTime: STALE_TIME_MS,
  });
  return guide && getPriceRange(guide, region);
}
