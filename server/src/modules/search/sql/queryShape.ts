import type { Timestamp } from '@luumo/contract/common';
import type { SearchQuery, SortOrder } from '@luumo/contract/search';
import type { RawBuilder } from 'kysely';

import type { BindParameter } from '../../../database/preparedQuery';

export interface SearchValues extends SearchQuery {
  now: Timestamp;
  productIds: string[];
  /** All the keywords, or empty if there are none besides `productIds`. */
  tsquery: string;
  /** Unless this is empty, no public listing may match it, or the page has no rows. */
  absentTsquery: string;
  mapX: number;
  mapY: number;
  afterSortValue: number;
  afterRankedAt: Timestamp;
  afterId: string;
}

export type Bind = BindParameter<SearchValues>;
export type Fragment = RawBuilder<unknown>;

/** The position of a listing in a sort order. `sortValue` is its tier, price or distance. */
export interface SortKey {
  sortValue: number;
  rankedAt: Timestamp;
  id: string;
}

const FILTER_NAMES = [
  'category',
  'region',
  'excludeRegion',
  'priceMin',
  'priceMax',
  'recommended',
] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** Everything that decides the SQL text of a search. */
export interface QueryShape {
  hasProducts: boolean;
  hasTsquery: boolean;
  hasAbsentTsquery: boolean;
  /** `nearby` is the nearest sort, limited to the closest positions. */
  order: SortOrder | 'nearby';
  filterNames: FilterName[];
}

export function getQueryShape(values: SearchValues): QueryShape {
  return {
    hasProducts: values.productIds.length > 0,
    hasTsquery: values.tsquery !== '',
    hasAbsentTsquery: values.absentTsquery !== '',
    order: values.sort ?? 'newest',
    filterNames: FILTER_NAMES.filter((name) => values[name] || values[name] === 0),
  };
}
