import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@luumo/contract/common';
import type { SanctionKind } from '@luumo/contract/moderation';
import type { Insertable } from 'kysely';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { AppError } from '../../errors';
import { acquireMultiUserLock } from '../accounts/multiUserLock';
import { lockUser } from '../accounts/users';

/** The part of the context that the admin command also has. */
export type StaffContext = Pick<AppContext, 'database' | 'clock'>;

type NewStaffAction = Omit<Insertable<Tables['staffActions']>, 'createdAt' | 'undoneAt'>;

export async function logStaffAction(
  transaction: Transaction,
  action: NewStaffAction,
  now: Timestamp,
): Promise<void> {
  await transaction
    .insertInto('staffActions')
    .values({ ...action, createdAt: now })
    .execute();
}

/** Several cases can end in the same sanction on one target. Lifting it undoes them all. */
export async function markSanctionsUndone(
  transaction: Transaction,
  sanction: { kind: SanctionKind; affectedUserId: string; targetId: string },
  now: Timestamp,
): Promise<void> {
  await transaction
    .updateTable('staffActions')
    .set({ undoneAt: now })
    .where((eb) => eb.and(sanction))
    .where('undoneAt', 'is', null)
    .execute();
}

/**
 * Runs `applyAction` and logs it in one transaction, which holds the affected user's lock.
 * A repeat with the same `id` changes nothing.
 */
export async function runStaffAction(
  { database, clock }: StaffContext,
  { id = randomUUID(), ...action }: NewStaffAction,
  applyAction?: (transaction: Transaction, now: Timestamp) => Promise<unknown>,
): Promise<void> {
  if (action.moderatorId === action.affectedUserId) throw new AppError('own_case');
  await database.transaction().execute(async (transaction) => {
    await acquireMultiUserLock(transaction);
    if (action.affectedUserId) await lockUser(transaction, action.affectedUserId);
    const existing = await transaction
      .selectFrom('staffActions')
      .select(['moderatorId', 'kind', 'targetId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (existing) {
      const isRepeat =
        existing.moderatorId === action.moderatorId &&
        existing.kind === action.kind &&
        existing.targetId === action.targetId;
      if (!isRepeat) throw new AppError('id_conflict');
      return;
    }

    const now = clock.now();
    await applyAction?.(transaction, now);
    await logStaffAction(transaction, { id, ...action }, now);
  });
}
