import { z } from 'zod';

import { allowBlank, priceBoundSchema } from './amounts';
import { categoryIdSchema } from './categories';
import { createPageSchema, LANGUAGES, pageQuerySchema } from './common';
import { MAX_SEARCH_LENGTH } from './limits';
import { listingCardSchema } from './listings';
import { regionSchema } from './regions';
import { singleLineTextSchema } from './text';

export const SORT_ORDERS = ['newest', 'price_asc', 'price_desc', 'nearest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const searchTextSchema = singleLineTextSchema.max(MAX_SEARCH_LENGTH, 'search_too_long');

export const searchFiltersSchema = z
  .object({
    q: searchTextSchema,
    category: categoryIdSchema,
    region: regionSchema,
    priceMin: allowBlank(priceBoundSchema),
    priceMax: allowBlank(priceBoundSchema),
    recommended: z.union([z.boolean(), z.stringbool()]),
  })
  .partial()
  .refine(({ priceMin, priceMax }) => (priceMin ?? 0) <= (priceMax ?? Infinity), {
    path: ['priceMax'],
    error: 'price_range_inverted',
  });
export type SearchFilters = z.infer<typeof searchFiltersSchema>;

export const searchQuerySchema = searchFiltersSchema.safeExtend({
  ...pageQuerySchema.shape,
  excludeRegion: regionSchema.optional(),
  sort: z.enum(SORT_ORDERS).optional().describe('`nearest` requires lat and lng'),
  lat: z.coerce.number().min(-90).max(90).optional(),
  lng: z.coerce.number().min(-180).max(180).optional(),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchPageSchema = createPageSchema(listingCardSchema).extend({
  correctedQuery: z.string().nullable().describe('The words searched for, when they differ from q'),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const productSummarySchema = z.object({
  id: z.string(),
  nameFr: z.string(),
  nameEn: z.string(),
  categoryId: z.string(),
  unit: z.string().describe('Id of the trade unit in which the product is usually sold'),
});
export type ProductSummary = z.infer<typeof productSummarySchema>;

export const suggestionsQuerySchema = z.object({
  q: searchTextSchema,
  language: z.enum(LANGUAGES).default('fr').describe('Names in this language come first'),
});
export type SuggestionsQuery = z.infer<typeof suggestionsQuerySchema>;

export const suggestionSchema = z.object({
  text: z.string().describe('The completed search text'),
  product: productSummarySchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const titleMatchQuerySchema = z.object({ title: searchTextSchema });

export const titleMatchSchema = z.object({ product: productSummarySchema.nullable() });
export type TitleMatch = z.infer<typeof titleMatchSchema>;
