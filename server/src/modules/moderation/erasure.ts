import type { Transaction } from '../../database/connection';
import { setAttachments } from '../media/attachments';

/** The part of an account deletion that concerns reports and the audit log. */
export async function eraseModerationData(transaction: Transaction, userId: string): Promise<void> {
  const reportsOnUser = await transaction
    .updateTable('reports')
    .set({ snapshot: null, note: null })
    .where('caseId', 'in', (eb) =>
      eb.selectFrom('reportCases').select('id').where('authorId', '=', userId),
    )
    .returning('id')
    .execute();
  for (const { id } of reportsOnUser) {
    await setAttachments(transaction, { targetType: 'report', targetId: id }, []);
  }
  // With the content and its author gone, a moderator has nothing to decide.
  await transaction
    .updateTable('reportCases')
    .set({ status: 'dismissed' })
    .where('authorId', '=', userId)
    .where('status', '=', 'open')
    .execute();
  await transaction
    .updateTable('reports')
    .set({ note: null })
    .where('reporterId', '=', userId)
    .execute();
  // These entries would link an anonymised order to the account.
  await transaction
    .updateTable('staffActions')
    .set({ affectedUserId: null })
    .where('affectedUserId', '=', userId)
    .where('kind', '=', 'check_order')
    .execute();
}
