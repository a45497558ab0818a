import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { lockListing, restoreListing } from './hiding';
import { assertNotReporter } from './ownCase';
import { markSanctionsUndone, runStaffAction } from './staffActions';
import { clearSuspendedAddress, liftSuspension } from './suspension';

const UNDO_KINDS = { hide_listing: 'restore_listing', suspend_user: 'lift_suspension' } as const;

async function assertNotUndone(transaction: Transaction, actionId: string): Promise<void> {
  await transaction
    .selectFrom('staffActions')
    .select('id')
    .where('id', '=', actionId)
    .where('undoneAt', 'is', null)
    .executeTakeFirstOrThrow(() => new AppError('action_already_undone'));
}

/** Returns null for a deleted account. */
async function findEmail(transaction: Transaction, userId: string): Promise<string | null> {
  const { authSubject } = await transaction
    .selectFrom('users')
    .select('authSubject')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return authSubject;
}

export async function undoSanction(
  context: AppContext,
  moderatorId: string,
  actionId: string,
  undoId: string | undefined,
): Promise<void> {
  const { kind, affectedUserId, targetId, caseId } = await context.database
    .selectFrom('staffActions')
    .selectAll()
    .where('id', '=', actionId)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  if ((kind !== 'hide_listing' && kind !== 'suspend_user') || !affectedUserId || !targetId) {
    throw new AppError('action_not_undoable');
  }

  await runStaffAction(
    context,
    { id: undoId, kind: UNDO_KINDS[kind], moderatorId, affectedUserId, targetId, caseId },
    async (transaction, now) => {
      await assertNotReporter(transaction, moderatorId, caseId);
      await assertNotUndone(transaction, actionId);

      if (kind === 'hide_listing') {
        const listing = await lockListing(transaction, affectedUserId, targetId);
        if (listing?.status !== 'hidden') throw new AppError('action_not_undoable');
        await restoreListing(transaction, listing, now);
        await markSanctionsUndone(transaction, { kind, affectedUserId, targetId }, now);
      } else {
        const email = await findEmail(transaction, affectedUserId);
        if (email === null) throw new AppError('action_not_undoable');
        await clearSuspendedAddress(transaction, context.settings.SECRET_KEY, email);
        await liftSuspension(transaction, affectedUserId, now);
      }
    },
  );
}
