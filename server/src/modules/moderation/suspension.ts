import type { Timestamp } from '@luumo/contract/common';
import type { ReportReason, Suspension } from '@luumo/contract/reports';

import type { Database, Transaction } from '../../database/connection';
import { computeKeyedHash } from '../../keyedHash';
import { pauseUserListings, resumeUserListings } from './listingPauses';
import { buildSuspensionNotice, notifyUser, SUSPENSION_LIFTED_NOTICE } from './notices';

/** Returns false if the user was already in that state, or is deleted. */
async function setSuspended(
  transaction: Transaction,
  userId: string,
  isSuspended: boolean,
): Promise<boolean> {
  const user = await transaction
    .updateTable('users')
    .set({ status: isSuspended ? 'suspended' : 'active' })
    .where('id', '=', userId)
    .where('status', '=', isSuspended ? 'active' : 'suspended')
    .returning('id')
    .executeTakeFirst();
  if (!user) return false;
  await transaction
    .updateTable('listings')
    .set({ ownerSuspended: isSuspended })
    .where('userId', '=', userId)
    .execute();
  return true;
}

export async function suspendUser(
  transaction: Transaction,
  userId: string,
  reason: ReportReason,
  now: Timestamp,
): Promise<void> {
  if (!(await setSuspended(transaction, userId, true))) return;
  await pauseUserListings(transaction, userId, now);
  await notifyUser(transaction, userId, buildSuspensionNotice(reason), now);
}

export async function liftSuspension(
  transaction: Transaction,
  userId: string,
  now: Timestamp,
): Promise<void> {
  if (!(await setSuspended(transaction, userId, false))) return;
  await resumeUserListings(transaction, userId, now);
  await notifyUser(transaction, userId, SUSPENSION_LIFTED_NOTICE, now);
}

/** Returns false if no deleted account left a suspension on `email`. */
export async function clearSuspendedAddress(
  transaction: Transaction,
  secretKey: string,
  email: string,
): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('suspendedAddresses')
    .where('emailHash', '=', computeKeyedHash(secretKey, email))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function getSuspension(database: Database, userId: string): Promise<Suspension> {
  const action = await database
    .selectFrom('staffActions')
    .select('reason')
    .where('affectedUserId', '=', userId)
    .where('kind', '=', 'suspend_user')
    .where('undoneAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return action ?? { reason: null };
}
