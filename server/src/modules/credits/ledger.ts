import type { Timestamp } from '@luumo/contract/common';
import type { PremiumOption } from '@luumo/contract/pricing';
import type { Insertable } from 'kysely';

import type { Database, Row, Transaction } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { AppError } from '../../errors';
import { lockUser } from '../accounts/users';

/** Identifies one purchase made with credits. */
interface SpendKey {
  item: PremiumOption | 'banner';
  refId: string;
}

export async function getBalance(database: Database, userId: string): Promise<number> {
  const newestEntry = await database
    .selectFrom('creditEntries')
    .select('balanceAfter')
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  return newestEntry?.balanceAfter ?? 0;
}

/** The only writer of the ledger. Returns false if the entry exists or its user is deleted. */
async function appendEntry(
  transaction: Transaction,
  entry: Insertable<Tables['creditEntries']>,
): Promise<boolean> {
  const userStatus = await lockUser(transaction, entry.userId);
  if (entry.delta < 0 && (await getBalance(transaction, entry.userId)) < -entry.delta) {
    throw new AppError('not_enough_credits');
  }
  if (userStatus === 'deleted') return false;
  const inserted = await transaction
    .insertInto('creditEntries')
    .values(entry)
    .onConflict((conflict) => conflict.columns(['refId', 'item', 'reason']).doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export function creditOrder(
  transaction: Transaction,
  userId: string,
  order: Row<'orders'>,
  now: Timestamp,
): Promise<boolean> {
  return appendEntry(transaction, {
    userId,
    delta: order.credits,
    reason: 'topup',
    item: order.packId,
    refId: order.id,
    providerRef: order.providerRef,
    createdAt: now,
  });
}

export async function spendCredits(
  transaction: Transaction,
  { userId, credits, item, refId }: SpendKey & { userId: string; credits: number },
  now: Timestamp,
): Promise<void> {
  const reason = item === 'banner' ? 'banner' : 'premium';
  const entry = { userId, delta: -credits, reason, item, refId, createdAt: now } as const;
  if (!(await appendEntry(transaction, entry))) throw new AppError('id_conflict');
}

/** Gives back what was spent, at most once. Returns whether this call added the credits. */
export async function refundCredits(
  transaction: Transaction,
  { item, refId }: SpendKey,
  now: Timestamp,
): Promise<boolean> {
  const spend = await transaction
    .selectFrom('creditEntries')
    .select(['userId', 'delta'])
    .where('refId', '=', refId)
    .where('item', '=', item)
    .where('delta', '<', 0)
    .executeTakeFirst();
  if (!spend) return false;
  return appendEntry(transaction, {
    userId: spend.userId,
    delta: -spend.delta,
    reason: 'refund',
    item,
    refId,
    createdAt: now,
  });
}
