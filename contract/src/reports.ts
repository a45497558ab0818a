import { z } from 'zod';

import { idSchema, timestampSchema, type Localized } from './common';
import { MAX_TEXT_LENGTH } from './limits';
import { multilineTextSchema } from './text';

export const REPORT_REASONS = [
  'fraud',
  'prohibited_item',
  'offensive_content',
  'spam',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS, 'reason_required');
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REPORT_REASON_NAMES: Record<ReportReason, Localized<string>> = {
  fraud: { fr: 'Fraude', en: 'Fraud' },
  prohibited_item: { fr: 'Produit interdit', en: 'Prohibited item' },
  offensive_content: { fr: 'Contenu offensant', en: 'Offensive content' },
  spam: { fr: 'Spam', en: 'Spam' },
  other: { fr: 'Autre', en: 'Other' },
};

export const reportTargetTypeSchema = z.enum(['listing', 'user', 'message']);
export type ReportTargetType = z.infer<typeof reportTargetTypeSchema>;

export const reportCreateSchema = z.object({
  id: idSchema.optional(),
  targetType: reportTargetTypeSchema,
  targetId: idSchema,
  reason: reportReasonSchema,
  note: multilineTextSchema.max(MAX_TEXT_LENGTH, 'text_too_long').nullish(),
});
export type ReportCreate = z.infer<typeof reportCreateSchema>;
export type ReportTarget = Pick<ReportCreate, 'targetType' | 'targetId'>;

export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType: reportTargetTypeSchema,
  targetId: z.string(),
  reason: reportReasonSchema,
  note: z.string().nullable(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const suspensionSchema = z.object({
  reason: reportReasonSchema
    .nullable()
    .describe('Null if not suspended, or if the suspension comes from a deleted account'),
});
export type Suspension = z.infer<typeof suspensionSchema>;
