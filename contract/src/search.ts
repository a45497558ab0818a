import { z } from 'zod';

import { allowBlank, priceBoundSchema } from './amounts';
import { categoryIdSchema } from './categories';
import { createPageSchema, pageQuerySchema } from './common';
import { MAX_SEARCH_LENGTH } from './limits';
import { listingCardSchema } from './listings';
import { regionSchema } from './regions';
import { singleLineTextSchema } from './text';

export const SORT_ORDERS = ['newest', 'price_asc', 'price_desc', 'nearest'] as const;

export const searchFiltersSchema = z
  .object({
    q: singleLineTextSchema.max(MAX_SEARCH_LENGTH, 'search_too_long'),
    category: categoryIdSchema,
    region: regionSchema,
    priceMin: allowBlank(priceBoundSchema),
    priceMax: allowBlank(priceBoundSchema),
    recommended: z.union([z.boolean(), z.stringbool()]),
  })
  .partial();
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export const searchQuerySchema = searchFiltersSchema.extend({
  ...pageQuerySchema.shape,
  excludeRegion: regionSchema.optional(),
  sort: z.enum(SORT_ORDERS).optional(),
  lat: z.coerce.number().min(-90).max(90).optional(),
  lng: z.coerce.number().min(-180).max(180).optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchPageSchema = createPageSchema(listingCardSchema).extend({
  correctedQuery: z.string().nullable().describe('The words searched for, when q had a typo'),
});
export type SearchPage = z.infer<typeof searchPageSchema>;
