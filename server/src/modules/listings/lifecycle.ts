import type { Timestamp } from '@luumo/contract/common';
import type { ListingStatus } from '@luumo/contract/listings';
import { LISTING_LIFETIME_DAYS } from '@luumo/contract/pricing';

import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { addDuration } from '../../time';
import { lockActiveUser } from '../accounts/users';
import { lockPublishedListing } from './ownListings';
import { getEffectiveStatus } from './visibility';

/** The statuses from which an owner may request each status. A repeat of the request succeeds. */
const OWNER_TRANSITIONS: Record<'sold' | 'active', ListingStatus[]> = {
  sold: ['active', 'expired', 'sold'],
  active: ['sold', 'active'],
};

export async function applyOwnerStatus(
  transaction: Transaction,
  listing: Row<'listings'>,
  status: 'sold' | 'active',
  now: Timestamp,
): Promise<void> {
  const updated = await transaction
    .updateTable('listings')
    .set({ status: getEffectiveStatus({ status, expiresAt: listing.expiresAt }, now) })
    .where('id', '=', listing.id)
    .where('status', 'in', OWNER_TRANSITIONS[status])
    .returning('id')
    .executeTakeFirst();
  if (!updated) throw new AppError('listing_state_conflict');
}

export async function renewListing(
  { database, clock }: AppContext,
  userId: string,
  listingId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const listing = await lockPublishedListing(transaction, userId, listingId);
    const now = clock.now();
    const status = getEffectiveStatus(listing, now);
    const isRepeat = status === 'active' && listing.freeRenewalUsed;
    if (isRepeat) return;
    if (status !== 'expired') throw new AppError('listing_state_conflict');
    if (listing.freeRenewalUsed) throw new AppError('listing_renewal_used');

    await transaction
      .updateTable('listings')
      .set({
        status: 'active',
        freeRenewalUsed: true,
        expiresAt: addDuration(now, { days: LISTING_LIFETIME_DAYS }),
      })
      .where('id', '=', listingId)
      .execute();
  });
}
