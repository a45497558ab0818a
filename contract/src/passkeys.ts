import { z } from 'zod';

import { timestampSchema } from './common';

const base64UrlSchema = z.string().regex(/^[\w-]+$/);
const credentialTypeSchema = z.literal('public-key');
const passkeyPlatformSchema = z.enum(['android', 'ios', 'web']);

export const passkeySchema = z.object({
  id: z.string(),
  platform: passkeyPlatformSchema.describe('Where the passkey was created'),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

/** The app passes the options to the authenticator unread. */
export const passkeyOptionsSchema: z.ZodType<{ challenge: string }> = z
  .looseObject({ challenge: z.string() })
  .describe('WebAuthn creation or request options, in their JSON form');

const credentialSchema = z.object({
  // WebAuthn limits a credential id to 1,023 bytes.
  id: base64UrlSchema.max(1364),
  rawId: base64UrlSchema,
  type: credentialTypeSchema,
});

export const passkeyRegistrationSchema = z.object({
  platform: passkeyPlatformSchema,
  credential: credentialSchema.extend({
    response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
  }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

export const passkeyAssertionSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;
