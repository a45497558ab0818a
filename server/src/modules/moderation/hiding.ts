import type { Timestamp } from '@luumo/contract/common';
import type { HiddenReason } from '@luumo/contract/listings';

import type { Row, Transaction } from '../../database/connection';
import { pauseListing, resumeUserListings } from './listingPauses';
import { buildHidingNotice, buildRestorationNotice, notifyUser } from './notices';

type LockedListing = Pick<Row<'listings'>, 'id' | 'userId' | 'title' | 'status' | 'hiddenReason'>;

/** Returns undefined for a deleted listing, even if a draft or another user now has its id. */
export function lockListing(
  transaction: Transaction,
  ownerId: string,
  listingId: string,
): Promise<LockedListing | undefined> {
  return transaction
    .selectFrom('listings')
    .select(['id', 'userId', 'title', 'status', 'hiddenReason'])
    .where('id', '=', listingId)
    .where('userId', '=', ownerId)
    .where('status', '<>', 'draft')
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function hideListing(
  transaction: Transaction,
  listing: LockedListing,
  hiddenReason: HiddenReason,
  now: Timestamp,
): Promise<void> {
  if (listing.hiddenReason === hiddenReason) return;
  if (listing.status !== 'hidden') await pauseListing(transaction, listing, now);
  await transaction
    .updateTable('listings')
    .set({ status: 'hidden', hiddenReason })
    .where('id', '=', listing.id)
    .execute();
  await notifyUser(transaction, listing.userId, buildHidingNotice(listing, hiddenReason), now);
}

export async function restoreListing(
  transaction: Transaction,
  listing: LockedListing,
  now: Timestamp,
): Promise<void> {
  await transaction
    .updateTable('listings')
    .from('listingPauses')
    .set((eb) => ({ status: eb.ref('previousStatus'), hiddenReason: null }))
    .whereRef('listingId', '=', 'listings.id')
    .where('listings.id', '=', listing.id)
    .where('status', '=', 'hidden')
    .execute();
  await resumeUserListings(transaction, listing.userId, now);
  await notifyUser(transaction, listing.userId, buildRestorationNotice(listing), now);
}
