import { isDeepStrictEqual } from 'node:util';

import type { ListingFields, ListingUpdate } from '@luumo/contract/listings';
import { getUnitKey } from '@luumo/contract/units';

import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/queue';
import { lockActiveUser, lockUser } from '../accounts/users';
import { setAttachments } from '../media/attachments';
import { getPhotoKeys, saveListingContent } from './content';
import { applyOwnerStatus } from './lifecycle';
import { lockPublishedListing } from './ownListings';

async function applyContentChanges(
  transaction: Transaction,
  listing: Row<'listings'>,
  changes: Partial<ListingFields>,
): Promise<void> {
  const listingId = listing.id;
  const previous: ListingFields = {
    ...listing,
    photos: await getPhotoKeys(transaction, listingId),
  };
  const next = { ...previous, ...changes };
  await saveListingContent(transaction, listing, next);

  const isSameUnit =
    getUnitKey(next.unit) === getUnitKey(previous.unit) &&
    next.unitWeightKg === previous.unitWeightKg;
  if (isSameUnit && next.priceXaf < previous.priceXaf) {
    await enqueueJob(transaction, 'notify_price_drop', {
      listingId,
      previousPriceXaf: previous.priceXaf,
    });
  }
  const isSameProduct =
    next.title === previous.title &&
    next.categoryId === previous.categoryId &&
    isDeepStrictEqual(next.photos, previous.photos);
  if (!isSameProduct) {
    await enqueueJob(transaction, 'notify_partners_of_change', { listingId });
  }
}

export async function editListing(
  { database, clock }: AppContext,
  userId: string,
  listingId: string,
  { status, ...changes }: ListingUpdate,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const listing = await lockPublishedListing(transaction, userId, listingId);
    if (Object.keys(changes).length > 0) await applyContentChanges(transaction, listing, changes);
    if (status) await applyOwnerStatus(transaction, listing, status, clock.now());
  });
}

export async function deleteListing(
  { database }: AppContext,
  userId: string,
  listingId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await lockPublishedListing(transaction, userId, listingId);
    await setAttachments(transaction, { targetType: 'listing', targetId: listingId }, []);
    await transaction.deleteFrom('listings').where('id', '=', listingId).execute();
  });
}
