import { z } from 'zod';

export const categoryIdSchema = z
  .string('category_required')
  .regex(/^[a-z_]{1,40}$/, 'category_required');

export const categorySchema = z.object({
  id: z.string(),
  nameFr: z.string(),
  nameEn: z.string(),
  sortOrder: z.number(),
});
export type Category = z.infer<typeof categorySchema>;
