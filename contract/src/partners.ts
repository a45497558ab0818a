import { z } from 'zod';

import { profileSummarySchema } from './accounts';
import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { MAX_SEARCH_LENGTH, MAX_TEXT_LENGTH } from './limits';
import { multilineTextSchema, singleLineTextSchema } from './text';

export const PARTNER_ANSWER_DAYS = 7;

export const partnerSchema = profileSummarySchema.pick({
  id: true,
  name: true,
  businessType: true,
  region: true,
  logoUrl: true,
});
export type Partner = z.infer<typeof partnerSchema>;

export const partnerSearchQuerySchema = pageQuerySchema.extend({
  q: singleLineTextSchema.max(MAX_SEARCH_LENGTH, 'search_too_long').optional(),
  listingId: idSchema
    .optional()
    .describe('Omits partners that have a pending or accepted link to this listing of the caller'),
});
export type PartnerSearchQuery = z.infer<typeof partnerSearchQuerySchema>;

export const partnerApplicationCreateSchema = z.object({
  note: multilineTextSchema.max(MAX_TEXT_LENGTH, 'text_too_long').default(''),
});
export type PartnerApplicationCreate = z.infer<typeof partnerApplicationCreateSchema>;

export const partnerApplicationSchema = z.object({
  status: z.enum(['pending', 'granted', 'rejected', 'withdrawn']),
  note: z.string(),
  createdAt: timestampSchema,
});
export type PartnerApplication = z.infer<typeof partnerApplicationSchema>;

const partnerLinkStatusSchema = z.enum(['pending', 'accepted', 'declined', 'revoked']);
export type PartnerLinkStatus = z.infer<typeof partnerLinkStatusSchema>;

const declineReasonSchema = z.enum([
  'partner_declined',
  'unanswered',
  'partner_withdrawn',
  'listing_deleted',
]);
export type DeclineReason = z.infer<typeof declineReasonSchema>;

export const partnerLinkCreateSchema = z.object({
  id: idSchema.optional(),
  listingId: idSchema,
  partnerProfileId: idSchema,
});
export type PartnerLinkCreate = z.infer<typeof partnerLinkCreateSchema>;

export const partnerLinkUpdateSchema = z.object({
  status: partnerLinkStatusSchema.exclude(['pending']),
});
export type PartnerLinkUpdate = z.infer<typeof partnerLinkUpdateSchema>;

export const partnerLinkSchema = z.object({
  id: z.string(),
  listingId: z.string().nullable(),
  partnerProfileId: z.string().nullable(),
  status: partnerLinkStatusSchema,
  declineReason: declineReasonSchema.nullable().describe('Every declined link is refunded'),
  createdAt: timestampSchema,
  answerDeadline: timestampSchema,
  sellerName: z.string(),
  partnerName: z.string().nullable(),
  /** True for an accepted link whose partner is suspended. */
  isBadgeHidden: z.boolean(),
  listing: z
    .object({
      id: z.string(),
      title: z.string(),
      priceXaf: z.number(),
      unit: z.string(),
      thumbnailUrl: z.string(),
    })
    .nullable(),
});
export type PartnerLink = z.infer<typeof partnerLinkSchema>;

export const partnerLinksQuerySchema = pageQuerySchema.extend({
  group: z
    .enum(['sent', 'incoming', 'recommended'])
    .default('sent')
    .describe('incoming and recommended are the pending and accepted links of a partner'),
});
export type PartnerLinksQuery = z.infer<typeof partnerLinksQuerySchema>;
export type PartnerLinkGroup = PartnerLinksQuery['group'];
