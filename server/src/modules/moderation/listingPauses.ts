import type { Timestamp } from '@luumo/contract/common';
import { sql, type RawBuilder } from 'kysely';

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
function postponeDeadline(column: string, now: Timestamp): RawBuilder<Timestamp> {
  const deadline = sql.ref(column);
  const pauseLength = sql`make_interval(secs => extract(epoch FROM ${now} - paused_at))`;
  return sql`CASE WHEN ${deadline} > paused_at THEN ${deadline} + ${pauseLength} ELSE ${deadline} END`;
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
      expiresAt: postponeDeadline('expiresAt', now),
      priorityUntil: postponeDeadline('priorityUntil', now),
    })
    .whereRef('listings.id', '=', 'endedPauses.listingId')
    .execute();
}
