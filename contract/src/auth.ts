import { z } from 'zod';

import { userSchema } from './accounts';
import { singleLineTextSchema } from './text';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

export const emailSchema = singleLineTextSchema
  .toLowerCase()
  .max(254, 'email_invalid')
  .pipe(z.email('email_invalid'));

export const codeSchema = z
  .string('code_format')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'code_format');

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = codeRequestSchema.extend({ code: codeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
