import { z } from 'zod';

import { idSchema, LANGUAGES, timestampSchema } from './common';
import { noticeTopicSchema } from './notices';
import { regionSchema } from './regions';
import { singleLineTextSchema } from './text';

export const BUSINESS_TYPES = ['cooperative', 'agro_business', 'trader'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

export const languageSettingSchema = z.enum(['system', ...LANGUAGES]);
export type LanguageSetting = z.infer<typeof languageSettingSchema>;

export const nameSchema = singleLineTextSchema.min(2, 'name_length').max(60, 'name_length');

/** The part of a profile that any visitor may see. */
export const profileSummarySchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(['personal', 'business']),
  name: z.string(),
  businessType: z.enum(BUSINESS_TYPES).nullable(),
  isPartner: z.boolean(),
  region: regionSchema,
  logoUrl: z.string().nullable(),
});
export type ProfileSummary = z.infer<typeof profileSummarySchema>;

export const profileSchema = profileSummarySchema.extend({
  whatsappOptIn: z.boolean(),
  activeProfile: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  phone: z.string().nullable().describe('E.164; present only once verified'),
  displayName: z.string(),
  role: z.enum(['user', 'moderator']),
  language: languageSettingSchema,
  status: z.enum(['active', 'suspended', 'deleted']),
  mutedTopics: z.array(noticeTopicSchema).describe('Topics whose notices are not pushed'),
  termsAcceptedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  profiles: z.array(profileSchema),
});
export type User = z.infer<typeof userSchema>;

export const personalDetailsSchema = z.object({ displayName: nameSchema, region: regionSchema });
export type PersonalDetails = z.infer<typeof personalDetailsSchema>;

export const userUpdateSchema = personalDetailsSchema
  .extend({
    language: languageSettingSchema,
    whatsappOptIn: z.boolean(),
    mutedTopics: z.array(noticeTopicSchema).overwrite((topics) => [...new Set(topics)]),
    activeProfileId: idSchema,
    acceptTerms: z.literal(true),
  })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
