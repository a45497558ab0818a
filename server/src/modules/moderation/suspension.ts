import type { Timestamp } from '@luumo/contract/common';
import type { ReportReason, Suspension } from '@luumo/contract/reports';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database, Transaction } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { computeKeyedHash } from '../../keyedHash';
import { applyUserStatusToLinks } from '../partners/partnerSuspension';
import { addPauseLength, pauseUserListings, resumeUserListings } from './listingPauses';
import { buildSuspensionNotice, notifyUser, SUSPENSION_LIFTED_NOTICE } from './notices';
import { markSanctionsUndone } from './staffActions';

function selectSuspensionsInForce(
  database: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'staffActions', object> {
  return database
    .selectFrom('staffActions')
    .where('affectedUserId', '=', userId)
    .where('kind', '=', 'suspend_user')
    .where('undoneAt', 'is', null);
}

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
  await applyUserStatusToLinks(transaction, userId, now);
  await notifyUser(transaction, userId, buildSuspensionNotice(reason), now);
}

/** Gives the user's banners the paid time that the current suspension took from them. */
async function extendBanners(
  transaction: Transaction,
  userId: string,
  now: Timestamp,
): Promise<void> {
  const suspendedAt = selectSuspensionsInForce(transaction, userId).select((eb) =>
    eb.fn.min('createdAt').as('suspendedAt'),
  );
  await transaction
    .updateTable('banners')
    .set({
      status: 'live',
      endsAt: addPauseLength('endsAt', sql`greatest(starts_at, ${suspendedAt})`, now),
    })
    .where('profileId', 'in', (eb) =>
      eb.selectFrom('profiles').select('profiles.id').where('profiles.userId', '=', userId),
    )
    .where('endsAt', '>', suspendedAt)
    .execute();
}

export async function liftSuspension(
  transaction: Transaction,
  userId: string,
  now: Timestamp,
): Promise<void> {
  if (!(await setSuspended(transaction, userId, false))) return;
  await resumeUserListings(transaction, userId, now);
  await extendBanners(transaction, userId, now);
  await applyUserStatusToLinks(transaction, userId, now);
  await markSanctionsUndone(
    transaction,
    { kind: 'suspend_user', affectedUserId: userId, targetId: userId },
    now,
  );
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
  const action = await selectSuspensionsInForce(database, userId)
    .select('reason')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return action ?? { reason: null };
}
