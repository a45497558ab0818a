import { z } from 'zod';

import { userSchema } from './accounts';
import { timestampSchema } from './common';

/** What the user would lose by deleting the account now. */
export const deletionSummarySchema = z.object({
  balance: z.number(),
  pendingPaymentXaf: z.number(),
});
export type DeletionSummary = z.infer<typeof deletionSummarySchema>;

/** Beside these fields, the export has one list for each kind of record. */
export const dataExportSchema = z.looseObject({ exportedAt: timestampSchema, user: userSchema });
export type DataExport = z.infer<typeof dataExportSchema>;
