import type { Timestamp } from '@luumo/contract/common';
import type { ListingDraft } from '@luumo/contract/listings';
import { FREE_PHOTO_LIMIT } from '@luumo/contract/pricing';

import type { AppContext } from '../../context';
import type { Database, Row, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { getActiveProfile } from '../accounts/profiles';
import { lockActiveUser } from '../accounts/users';

/** Returns the user's listing with this id, which starts as an empty draft if the id is new. */
export async function findOrInsertListing(
  transaction: Transaction,
  userId: string,
  id: string,
  now: Timestamp,
): Promise<Row<'listings'>> {
  const profile = await getActiveProfile(transaction, userId);
  await transaction
    .insertInto('listings')
    .values({
      id,
      userId,
      profileId: profile.id,
      region: profile.region,
      categoryId: 'other',
      status: 'draft',
      photoLimit: FREE_PHOTO_LIMIT,
      createdAt: now,
      expiresAt: now,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const listing = await transaction
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (listing?.userId !== userId) throw new AppError('id_conflict');
  return listing;
}

export function findDraft(database: Database, userId: string): Promise<ListingDraft | undefined> {
  return database
    .selectFrom('listings')
    .select(['id', 'photoLimit'])
    .where('userId', '=', userId)
    .where('status', '=', 'draft')
    .executeTakeFirst();
}

/**
 * A user has at most one draft. An existing one is returned under its own id, so that options
 * bought for a form that was later discarded go to the next form.
 */
export function findOrCreateDraft(
  { database, clock }: AppContext,
  userId: string,
  id: string,
): Promise<ListingDraft> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    return (
      (await findDraft(transaction, userId)) ??
      findOrInsertListing(transaction, userId, id, clock.now())
    );
  });
}
