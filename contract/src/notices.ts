import { z } from 'zod';

/** Each topic has its own switch in Settings. */
export const NOTICE_TOPICS = [
  'messages',
  'payments',
  'listings',
  'partners',
  'alerts',
  'account',
] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

/** What a notice opens when tapped. `id` is null for subjects that are a whole screen. */
export const noticeSubjectSchema = z.object({
  type: z.enum(['listing', 'conversation', 'order', 'profile', 'partners', 'banners', 'account']),
  id: z.string().nullable(),
});
export type NoticeSubject = z.infer<typeof noticeSubjectSchema>;
