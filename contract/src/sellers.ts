import { z } from 'zod';

import { profileSummarySchema } from './accounts';
import { timestampSchema } from './common';
import { multilineTextSchema } from './text';

export const MAX_STARS = 5;
const MAX_COMMENT_LENGTH = 500;

export const sellerSchema = profileSummarySchema.extend({
  memberSince: timestampSchema,
  isPhoneVerified: z.boolean(),
  activeListingCount: z.number(),
  ratingCount: z.number(),
  ratingAverage: z.number().nullable(),
  partners: z
    .array(profileSummarySchema)
    .describe('The partners who recommend at least one listing of the profile'),
});
export type Seller = z.infer<typeof sellerSchema>;

export const ratingFieldsSchema = z.object({
  stars: z.int('stars_required').min(1, 'stars_required').max(MAX_STARS, 'stars_required'),
  comment: multilineTextSchema.max(MAX_COMMENT_LENGTH, 'comment_too_long').default(''),
});
export type RatingFields = z.infer<typeof ratingFieldsSchema>;

export const ratingSchema = z.object({
  id: z.string(),
  authorUserId: z.string(),
  authorName: z.string(),
  stars: z.number(),
  comment: z.string(),
  createdAt: timestampSchema,
});
export type Rating = z.infer<typeof ratingSchema>;

export const ownRatingSchema = z.object({
  isEligible: z
    .boolean()
    .describe('The caller is the buyer and an offer was accepted. A verified phone is also needed'),
  rating: ratingSchema.pick({ stars: true, comment: true }).nullable(),
});
export type OwnRating = z.infer<typeof ownRatingSchema>;
