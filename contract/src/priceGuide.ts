import { z } from 'zod';

import { listingFieldsSchema } from './listings';
import { regionSchema } from './regions';
import { productSummarySchema, searchTextSchema } from './search';

export const PRICE_GUIDE_MIN_SELLERS = 5;
export const PRICE_GUIDE_DAYS = 60;

export const priceGuideQuerySchema = z.object({
  q: searchTextSchema.describe('A product name or a listing title'),
  unit: listingFieldsSchema.shape.unit,
  region: regionSchema.optional(),
});
export type PriceGuideQuery = z.infer<typeof priceGuideQuerySchema>;

/** The prices are null with fewer than PRICE_GUIDE_MIN_SELLERS sellers. */
export const priceGuideSchema = z.object({
  sellers: z.number(),
  medianXaf: z.number().nullable(),
  lowXaf: z.number().nullable().describe('First quartile'),
  highXaf: z.number().nullable().describe('Third quartile'),
  scope: z.enum(['region', 'country']),
  product: productSummarySchema.nullable().describe('Null unless q names exactly one product'),
});
export type PriceGuide = z.infer<typeof priceGuideSchema>;
