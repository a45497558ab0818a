import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { regionSchema } from './regions';
import { searchFiltersSchema, type SearchFilters } from './search';
import { foldText } from './text';

export const MAX_SAVED_SEARCHES = 20;

export const savedSearchCreateSchema = searchFiltersSchema.safeExtend({ id: idSchema.optional() });
export type SavedSearchCreate = z.infer<typeof savedSearchCreateSchema>;

const savedFiltersSchema = z.object({
  q: z.string().nullable(),
  category: z.string().nullable(),
  region: regionSchema.nullable(),
  priceMin: z.number().nullable(),
  priceMax: z.number().nullable(),
  recommended: z.boolean(),
});
type SavedFilters = z.infer<typeof savedFiltersSchema>;

export const savedSearchSchema = savedFiltersSchema.extend({
  id: z.string(),
  createdAt: timestampSchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

/** Gives every filter that is absent or restricts nothing the same value. */
export function normalizeFilters(filters: SearchFilters): SavedFilters {
  return {
    q: filters.q || null,
    category: filters.category ?? null,
    region: filters.region ?? null,
    priceMin: filters.priceMin || null,
    priceMax: filters.priceMax ?? null,
    recommended: filters.recommended ?? false,
  };
}

function getFiltersKey(filters: SavedFilters): string {
  const { q, category, region, priceMin, priceMax, recommended } = filters;
  return JSON.stringify([foldText(q ?? ''), category, region, priceMin, priceMax, recommended]);
}

/** Finds the saved search with these filters, ignoring the case and accents of `q`. */
export function findSavedSearch(
  savedSearches: SavedSearch[],
  filters: SearchFilters,
): SavedSearch | undefined {
  const key = getFiltersKey(normalizeFilters(filters));
  return savedSearches.find((savedSearch) => getFiltersKey(savedSearch) === key);
}
