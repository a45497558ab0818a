import type { Timestamp } from '@luumo/contract/common';
import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Row, Transaction } from '../../database/connection';

/** A pause that is already running keeps its start, so that no day is given back twice. */
export async function pauseListing(
  transaction: Transaction,
  { id, status }: Pick<Row<'listings'>, 'id' | 'status'>,
  now: Timestamp,
): Promise<void> {
  await transaction
    .insertInto('listingPauses')
    .values({ listingId: id, pausedAt: now, previousStatus: status })
    .onConflict((conflict) => conflict.column('listingId').doUpdateSet({ previousStatus: status }))
    .execute();
}

export async function pauseUserListings(
  transaction: Transaction,
  userId: string,
  now: Timestamp,
): Promise<void> {
  await transaction
    .insertInto('listingPauses')
    .columns(['listingId', 'previousStatus', 'pausedAt'])
    .expression((eb) =>
      eb
        .selectFrom('listings')
        .select(['id', 'status', eb.val(now).as('pausedAt')])
        .where('userId', '=', userId)
        .where('status', '<>', 'draft'),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Moves a deadline by the length of the pause, unless it had passed before the pause. */
export function addPauseLength(
  deadlineColumn: string,
  pausedAt: Expression<unknown>,
  now: Timestamp,
): RawBuilder<Timestamp> {
  const deadline = sql.ref(deadlineColumn);
  const pauseLength = sql`make_interval(secs => extract(epoch FROM ${now} - ${pausedAt}))`;
  return sql`${deadline} + CASE WHEN ${deadline} > ${pausedAt} THEN ${pauseLength} ELSE '0' END`;
}

/** Gives back the days lost by each of the user's listings that nothing keeps from view any more. */
export async function resumeUserListings(
  transaction: Transaction,
  userId: string,
  now: Timestamp,
): Promise<void> {
  await transaction
    .with('endedPauses', (query) =>
      query
        .deleteFrom('listingPauses')
        .using('listings')
        .whereRef('listings.id', '=', 'listingId')
        .where('userId', '=', userId)
        .where('status', '<>', 'hidden')
        .where('ownerSuspended', '=', false)
        .returning(['listingId', 'pausedAt']),
    )
    .updateTable('listings')
    .from('endedPauses')
    .set({
      status: sql`CASE WHEN status = 'expired' AND expires_at > paused_at THEN 'active' ELSE status END`,
      expiresAt: addPauseLength('expiresAt', sql.ref('pausedAt'), now),
      priorityUntil: addPauseLength('priorityUntil', sql.ref('pausedAt'), now),
    })
    .whereRef('listings.id', '=', 'endedPauses.listingId')
    .execute();
}
