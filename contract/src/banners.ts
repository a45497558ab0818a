import { z } from 'zod';

import { categoryIdSchema } from './categories';
import { idSchema, timestampSchema } from './common';
import { storageKeySchema } from './media';
import { BANNER_CREDITS_PER_WEEK } from './pricing';
import { regionSchema } from './regions';
import { reportReasonSchema } from './reports';

export const BANNER_WEEK_OPTIONS = [1, 2, 3, 4];
export const BANNER_REVIEW_DAYS = 7;
export const BANNER_ASPECT_RATIO = 3.2;

export function getBannerCredits(weeks: number): number {
  return weeks * BANNER_CREDITS_PER_WEEK;
}

export const bannerSettingsSchema = z.object({
  targetCategory: categoryIdSchema.nullable().default(null),
  targetRegion: regionSchema.nullable().default(null),
  weeks: z.literal(BANNER_WEEK_OPTIONS, 'banner_weeks_out_of_range'),
  listingId: idSchema
    .nullable()
    .default(null)
    .describe('The listing that the banner opens; null opens the page of the advertiser'),
});
export type BannerSettings = z.infer<typeof bannerSettingsSchema>;

export const bannerCreateSchema = bannerSettingsSchema.extend({
  id: idSchema.optional(),
  imageKey: z.string('banner_image_required').pipe(storageKeySchema),
});
export type BannerCreate = z.infer<typeof bannerCreateSchema>;

const bannerLinkShape = {
  id: z.string(),
  profileId: z.string(),
  listingId: z.string().nullable(),
  imageUrl: z.string(),
};

export const liveBannerSchema = z.object({ ...bannerLinkShape, advertiserName: z.string() });
export type LiveBanner = z.infer<typeof liveBannerSchema>;

export const liveBannersQuerySchema = z
  .object({ region: regionSchema, category: categoryIdSchema })
  .partial();
export type LiveBannersQuery = z.infer<typeof liveBannersQuerySchema>;

/** A banner as its advertiser sees it. */
export const bannerSchema = z.object({
  ...bannerLinkShape,
  imageKey: z.string(),
  targetCategory: z.string().nullable(),
  targetRegion: regionSchema.nullable(),
  weeks: z.number(),
  credits: z.number(),
  status: z.enum(['pending_review', 'live', 'ended', 'rejected']),
  refundReason: z.enum(['rejected', 'cancelled', 'unreviewed']).nullable(),
  rejectionReason: reportReasonSchema.nullable(),
  createdAt: timestampSchema,
  reviewDeadline: timestampSchema,
  startsAt: timestampSchema.nullable(),
  endsAt: timestampSchema.nullable(),
});
export type Banner = z.infer<typeof bannerSchema>;
export type BannerRefundReason = NonNullable<Banner['refundReason']>;
