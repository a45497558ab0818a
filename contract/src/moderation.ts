import { z } from 'zod';

import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { reportReasonSchema, reportSchema, reportTargetTypeSchema } from './reports';

/** The client-made id of the log entry, which makes a retried action idempotent. */
export const staffRequestSchema = z.object({ id: idSchema.optional() });

const reportedContentSchema = z.object({
  title: z.string().nullable(),
  body: z.string().nullable(),
  priceXaf: z.number().nullable(),
  unit: z.string().nullable(),
  photos: z.array(z.object({ url: z.string(), thumbnailUrl: z.string() })),
  listingTitles: z.array(z.string()).describe('The latest listings of a reported user'),
  ratingComments: z.array(z.string()).describe('The latest comments written by a reported user'),
});
export type ReportedContent = z.infer<typeof reportedContentSchema>;

const reportSummarySchema = reportSchema.pick({ id: true, reason: true, note: true });
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const caseReportSchema = reportSummarySchema.extend({
  content: reportedContentSchema.nullable(),
  createdAt: timestampSchema,
});
export type CaseReport = z.infer<typeof caseReportSchema>;

/** The open reports on one target. */
export const reportCaseSchema = z.object({
  id: z.string(),
  targetType: reportTargetTypeSchema,
  targetId: z.string(),
  authorName: z.string(),
  isAuthorSuspended: z.boolean(),
  listingState: z.enum(['visible', 'auto_hidden', 'hidden', 'deleted']).nullable(),
  content: reportedContentSchema.nullable().describe('The copy kept with the first report'),
  reportCount: z.number(),
  reports: z.array(reportSummarySchema).describe('The first three reports'),
  isOwnCase: z.boolean(),
  createdAt: timestampSchema,
});
export type ReportCase = z.infer<typeof reportCaseSchema>;

export const SANCTION_KINDS = ['hide_listing', 'suspend_user'] as const;
export type SanctionKind = (typeof SANCTION_KINDS)[number];

export const caseDecisionSchema = z.discriminatedUnion('action', [
  staffRequestSchema.extend({ action: z.literal('dismiss') }),
  staffRequestSchema.extend({ action: z.enum(SANCTION_KINDS), reason: reportReasonSchema }),
]);
export type CaseDecision = z.infer<typeof caseDecisionSchema>;

const staffActionKindSchema = z.enum([
  ...SANCTION_KINDS,
  'dismiss',
  'restore_listing',
  'lift_suspension',
  'approve_banner',
  'reject_banner',
  'grant_partner',
  'reject_partner',
  'revoke_partner',
  'grant_moderator',
  'revoke_moderator',
  'check_order',
]);
export type StaffActionKind = z.infer<typeof staffActionKindSchema>;

export const staffActionSchema = z.object({
  id: z.string(),
  kind: staffActionKindSchema,
  moderatorName: z.string().nullable().describe('Null for the admin command or a deleted account'),
  isAdminCommand: z.boolean(),
  affectedUserName: z.string().nullable().describe('Null for a deleted account'),
  targetId: z.string().nullable(),
  targetName: z.string().nullable().describe('The title of a listing or the name of a profile'),
  reason: reportReasonSchema.nullable(),
  canUndo: z.boolean(),
  undoneAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type StaffAction = z.infer<typeof staffActionSchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'in_force']).default('all'),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const queueCountsSchema = z.object({
  reports: z.number(),
  banners: z.number(),
  partners: z.number(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;
