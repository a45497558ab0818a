import { z } from 'zod';

import { userSchema } from './accounts';
import { phoneSchema } from './phone';
import { singleLineTextSchema } from './text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const emailSchema = singleLineTextSchema
  .toLowerCase()
  .max(254, 'email_invalid')
  .pipe(z.email('email_invalid'));

const codeSchema = z
  .string('code_format')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'code_format');

export const codeEntrySchema = z.object({ code: codeSchema });

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema.extend({ code: codeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const phoneRequestSchema = z.object({ phone: phoneSchema });
export type PhoneRequest = z.infer<typeof phoneRequestSchema>;

export const phoneVerificationSchema = phoneRequestSchema.extend({ code: codeSchema });
export type PhoneVerification = z.infer<typeof phoneVerificationSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const otherSessionsSchema = z.object({ sessionCount: z.number() });
export type OtherSessions = z.infer<typeof otherSessionsSchema>;
