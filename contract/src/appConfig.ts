import { z } from 'zod';

/** The Android package name and the iOS bundle identifier. */
export const APPLICATION_ID = 'cm.luumo.app';

/** What the app needs to know of the server's settings. */
export const appConfigSchema = z.object({
  publicUrl: z.string(),
  supportEmail: z.string(),
  phoneVerification: z.boolean(),
  sentryDsn: z.string().nullable(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;
