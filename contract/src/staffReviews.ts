import { z } from 'zod';

import { bannerSchema } from './banners';
import { pageQuerySchema, timestampSchema } from './common';
import { MAX_SEARCH_LENGTH } from './limits';
import { staffRequestSchema } from './moderation';
import { orderSchema } from './orders';
import { partnerSchema } from './partners';
import { reportReasonSchema } from './reports';
import { singleLineTextSchema } from './text';

export const pendingBannerSchema = bannerSchema
  .pick({
    id: true,
    profileId: true,
    listingId: true,
    imageUrl: true,
    targetCategory: true,
    targetRegion: true,
    weeks: true,
    reviewDeadline: true,
  })
  .extend({ advertiserName: z.string(), isOwnCase: z.boolean() });
export type PendingBanner = z.infer<typeof pendingBannerSchema>;

export const bannerDecisionSchema = z.discriminatedUnion('action', [
  staffRequestSchema.extend({ action: z.literal('approve_banner') }),
  staffRequestSchema.extend({ action: z.literal('reject_banner'), reason: reportReasonSchema }),
]);
export type BannerDecision = z.infer<typeof bannerDecisionSchema>;

/** A business profile that has applied to be a partner, or is one. */
export const reviewedBusinessSchema = partnerSchema.extend({
  isPartner: z.boolean(),
  applicationNote: z.string().nullable(),
  memberSince: timestampSchema,
  isPhoneVerified: z.boolean(),
  isSuspended: z.boolean(),
  isOwnCase: z.boolean(),
});
export type ReviewedBusiness = z.infer<typeof reviewedBusinessSchema>;

export const businessesQuerySchema = pageQuerySchema.extend({
  group: z.enum(['applicants', 'current']).default('applicants'),
});
export type BusinessesQuery = z.infer<typeof businessesQuerySchema>;

export const partnerDecisionSchema = staffRequestSchema.extend({
  action: z.enum(['grant_partner', 'reject_partner', 'revoke_partner']),
});
export type PartnerDecision = z.infer<typeof partnerDecisionSchema>;

export const orderLookupQuerySchema = pageQuerySchema.extend({
  q: singleLineTextSchema
    .min(1, 'required')
    .max(MAX_SEARCH_LENGTH, 'search_too_long')
    .describe('A payer number, an order id or an operator reference'),
});
export type OrderLookupQuery = z.infer<typeof orderLookupQuerySchema>;

export const staffOrderSchema = orderSchema.extend({
  buyerName: z.string().nullable().describe('Null for a deleted account'),
  isOwnCase: z.boolean(),
});
export type StaffOrder = z.infer<typeof staffOrderSchema>;
