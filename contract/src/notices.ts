import { z } from 'zod';

import { idSchema, timestampSchema } from './common';

/** Each topic has its own switch in Settings. */
export const NOTICE_TOPICS = [
  'messages',
  'payments',
  'listings',
  'partners',
  'alerts',
  'account',
] as const;
export const noticeTopicSchema = z.enum(NOTICE_TOPICS);
export type NoticeTopic = z.infer<typeof noticeTopicSchema>;

/** What a notice opens when tapped. `id` is null for subjects that are a whole screen. */
const noticeSubjectSchema = z.object({
  type: z.enum([
    'listing',
    'conversation',
    'order',
    'profile',
    'partners',
    'banners',
    'account',
    'phone',
  ]),
  id: z.string().nullable(),
});
export type NoticeSubject = z.infer<typeof noticeSubjectSchema>;

export const noticeSchema = z.object({
  id: z.string(),
  topic: noticeTopicSchema,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  subject: noticeSubjectSchema,
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

/** What a socket event or a push tells the app about a new notice. */
export type NoticeEvent = Pick<Notice, 'id' | 'topic' | 'subject'>;

export const unreadNoticeCountSchema = z.object({ unreadCount: z.number() });
export type UnreadNoticeCount = z.infer<typeof unreadNoticeCountSchema>;

export const noticeReadingSchema = z.object({
  noticeId: idSchema.optional().describe('Omit it to mark all notices as read'),
});
export type NoticeReading = z.infer<typeof noticeReadingSchema>;

/** A `NoticeEvent` as the data of a push, which Android limits to flat string values. */
export const pushDataSchema = z.object({
  noticeId: z.uuid(),
  noticeTopic: noticeTopicSchema,
  subjectType: noticeSubjectSchema.shape.type,
  subjectId: z.uuid().optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export const pushDeviceSchema = z.object({
  token: z.string('required').regex(/^[!-~]{1,1024}$/),
  platform: z.enum(['android', 'ios']),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const ANDROID_CHANNEL_ID = 'notices';
