import { z } from 'zod';

import { BUSINESS_TYPES, nameSchema } from './accounts';
import { idSchema } from './common';
import { storageKeySchema } from './media';
import { regionSchema } from './regions';

export const businessDetailsSchema = z.object({
  name: nameSchema,
  businessType: z.enum(BUSINESS_TYPES, 'business_type_required'),
  region: regionSchema,
});
export type BusinessDetails = z.infer<typeof businessDetailsSchema>;

const businessFieldsSchema = businessDetailsSchema.extend({
  logoKey: storageKeySchema.nullish(),
});

export const profileCreateSchema = businessFieldsSchema.extend({
  id: idSchema.optional(),
  kind: z.literal('business'),
});
export type ProfileCreate = z.infer<typeof profileCreateSchema>;

export const profileUpdateSchema = businessFieldsSchema.partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
