import { z } from 'zod';

import { createPageSchema, timestampSchema } from './common';
import { PACK_IDS, PREMIUM_OPTIONS } from './pricing';

const creditEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  delta: z.number(),
  balanceAfter: z.number(),
  reason: z.enum(['topup', 'premium', 'banner', 'refund']),
  item: z.enum([...PACK_IDS, ...PREMIUM_OPTIONS, 'banner']).describe('What was bought or refunded'),
  refId: z.string().describe('The id of the order, premium purchase or banner'),
  listingTitle: z.string().nullable(),
  createdAt: timestampSchema,
});
export type CreditEntry = z.infer<typeof creditEntrySchema>;

export const balanceSchema = z.object({ balance: z.number() });
export type Balance = z.infer<typeof balanceSchema>;

export const ledgerPageSchema = createPageSchema(creditEntrySchema).extend(balanceSchema.shape);
export type LedgerPage = z.infer<typeof ledgerPageSchema>;
