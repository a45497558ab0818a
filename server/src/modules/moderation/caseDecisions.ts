import type { Timestamp } from '@luumo/contract/common';
import type { CaseDecision } from '@luumo/contract/moderation';

import type { Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { hideListing, lockListing, restoreListing } from './hiding';
import { notifyUser, REPORTER_NOTICES } from './notices';
import { assertNotReporter } from './ownCase';
import { logStaffAction, runStaffAction, type StaffContext } from './staffActions';
import { suspendUser } from './suspension';

async function closeCase(
  transaction: Transaction,
  caseId: string,
  status: 'actioned' | 'dismissed',
  now: Timestamp,
): Promise<void> {
  await transaction
    .updateTable('reportCases')
    .set({ status })
    .where('id', '=', caseId)
    .where('status', '=', 'open')
    .returning('id')
    .executeTakeFirstOrThrow(() => new AppError('case_already_decided'));
  const reporters = await transaction
    .selectFrom('reports')
    .innerJoin('users', 'users.id', 'reports.reporterId')
    .select('users.id')
    .where('caseId', '=', caseId)
    .where('users.status', '<>', 'deleted')
    .execute();
  for (const { id } of reporters) await notifyUser(transaction, id, REPORTER_NOTICES[status], now);
}

export async function decideCase(
  context: StaffContext,
  moderatorId: string,
  caseId: string,
  decision: CaseDecision,
): Promise<void> {
  const { targetType, targetId, authorId } = await context.database
    .selectFrom('reportCases')
    .selectAll()
    .where('id', '=', caseId)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  const action = {
    moderatorId,
    caseId,
    kind: decision.action,
    affectedUserId: authorId,
    targetId: decision.action === 'suspend_user' ? authorId : targetId,
    reason: decision.action === 'dismiss' ? null : decision.reason,
  };

  await runStaffAction(context, { ...action, id: decision.id }, async (transaction, now) => {
    await assertNotReporter(transaction, moderatorId, caseId);
    const status = decision.action === 'dismiss' ? 'dismissed' : 'actioned';
    await closeCase(transaction, caseId, status, now);
    const listing =
      targetType === 'listing' ? await lockListing(transaction, authorId, targetId) : undefined;

    switch (decision.action) {
      case 'dismiss':
        if (listing?.hiddenReason === 'pending_review') {
          await restoreListing(transaction, listing, now);
        }
        break;
      case 'hide_listing':
        if (!listing) throw new AppError('no_listing_to_hide');
        await hideListing(transaction, listing, decision.reason, now);
        break;
      case 'suspend_user':
        await suspendUser(transaction, authorId, decision.reason, now);
        // The reported listing gets its own entry, and stays hidden if only the suspension is lifted.
        if (listing) {
          await hideListing(transaction, listing, decision.reason, now);
          await logStaffAction(transaction, { ...action, kind: 'hide_listing', targetId }, now);
        }
    }
  });
}
