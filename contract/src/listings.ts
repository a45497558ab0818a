import { z } from 'zod';

import { profileSummarySchema } from './accounts';
import { allowBlank, priceSchema, quantitySchema, unitWeightSchema } from './amounts';
import { categoryIdSchema } from './categories';
import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { MAX_TEXT_LENGTH } from './limits';
import { storageKeySchema } from './media';
import { EXTRA_PHOTO_LIMIT } from './pricing';
import { regionSchema } from './regions';
import { REPORT_REASONS } from './reports';
import { multilineTextSchema, singleLineTextSchema } from './text';
import { latitudeSchema, longitudeSchema } from './towns';

export const MAX_TITLE_LENGTH = 80;

const listingStatusSchema = z.enum(['draft', 'active', 'sold', 'expired', 'hidden']);
export type ListingStatus = z.infer<typeof listingStatusSchema>;

/** `pending_review` is the automatic hiding; the others are a moderator's decision. */
const hiddenReasonSchema = z.enum(['pending_review', ...REPORT_REASONS]);
export type HiddenReason = z.infer<typeof hiddenReasonSchema>;

export const listingFieldsSchema = z.object({
  categoryId: categoryIdSchema,
  title: singleLineTextSchema.min(5, 'title_length').max(MAX_TITLE_LENGTH, 'title_length'),
  description: multilineTextSchema.max(MAX_TEXT_LENGTH, 'text_too_long'),
  priceXaf: priceSchema,
  unit: singleLineTextSchema.min(1, 'unit_length').max(30, 'unit_length'),
  negotiable: z.boolean(),
  quantity: allowBlank(quantitySchema),
  unitWeightKg: allowBlank(unitWeightSchema),
  region: regionSchema,
  town: singleLineTextSchema.min(1, 'town_unknown').max(60, 'town_unknown'),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  photos: z
    .array(storageKeySchema, 'photo_required')
    .min(1, 'photo_required')
    .max(EXTRA_PHOTO_LIMIT, 'photo_limit_exceeded')
    .refine((keys) => new Set(keys).size === keys.length, 'photo_duplicate'),
});
export type ListingFields = z.infer<typeof listingFieldsSchema>;

const fields = listingFieldsSchema.shape;

export const listingCreateSchema = listingFieldsSchema.extend({
  id: idSchema.optional(),
  description: fields.description.default(''),
  negotiable: fields.negotiable.default(false),
  quantity: fields.quantity.default(null),
  unitWeightKg: fields.unitWeightKg.default(null),
  lat: fields.lat.default(null),
  lng: fields.lng.default(null),
});
export type ListingCreate = z.infer<typeof listingCreateSchema>;

export const listingUpdateSchema = listingFieldsSchema
  .extend({ status: z.enum(['sold', 'active']).describe('Marks the listing sold, or undoes that') })
  .partial();
export type ListingUpdate = z.infer<typeof listingUpdateSchema>;

export const listingCardSchema = z.object({
  id: z.string(),
  categoryId: z.string(),
  title: z.string(),
  priceXaf: z.number(),
  unit: z.string(),
  negotiable: z.boolean(),
  region: regionSchema,
  town: z.string(),
  thumbnailUrl: z.string(),
  isPriority: z.boolean(),
  isRecommended: z.boolean(),
  createdAt: timestampSchema,
});
export type ListingCard = z.infer<typeof listingCardSchema>;

const listingLifecycleShape = {
  status: listingStatusSchema,
  hiddenReason: hiddenReasonSchema.nullable(),
  expiresAt: timestampSchema,
  priorityUntil: timestampSchema.nullable(),
  freeRenewalUsed: z.boolean(),
  viewCount: z.number(),
};

export const listingSchema = listingCardSchema.extend({
  ...listingLifecycleShape,
  profileId: z.string(),
  description: z.string(),
  quantity: z.number().nullable(),
  unitWeightKg: z.number().nullable(),
  pricePerKgXaf: z.number().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  photoLimit: z.number(),
  photos: z.array(z.object({ storageKey: z.string(), url: z.string(), previewUrl: z.string() })),
  partners: z.array(z.object({ id: z.string(), name: z.string() })),
  seller: profileSummarySchema.extend({
    memberSince: timestampSchema,
    canCall: z.boolean(),
    canWhatsapp: z.boolean(),
  }),
});
export type Listing = z.infer<typeof listingSchema>;

export const ownListingSchema = listingCardSchema.extend({
  ...listingLifecycleShape,
  favouriteCount: z.number(),
  contactCount: z.number(),
});
export type OwnListing = z.infer<typeof ownListingSchema>;

export const ownListingsQuerySchema = pageQuerySchema.extend({
  group: z.enum(['active', 'inactive']).default('active'),
});
export type OwnListingsQuery = z.infer<typeof ownListingsQuerySchema>;

/** The server's record of an unpublished form. It only holds options bought before publishing. */
export const listingDraftSchema = z.object({ id: z.string(), photoLimit: z.number() });
export type ListingDraft = z.infer<typeof listingDraftSchema>;

export function getPricePerKg(priceXaf: number, unitWeightKg: number | null): number | null {
  return unitWeightKg === null ? null : Math.round(priceXaf / unitWeightKg);
}
