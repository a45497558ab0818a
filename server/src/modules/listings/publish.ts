import { randomUUID } from 'node:crypto';

import type { ListingCreate } from '@luumo/contract/listings';
import { LISTING_LIFETIME_DAYS } from '@luumo/contract/pricing';

import type { AppContext } from '../../context';
import { enqueueJob } from '../../jobs/queue';
import { addDuration } from '../../time';
import { getActiveProfile } from '../accounts/profiles';
import { lockActiveUser } from '../accounts/users';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { saveListingContent } from './content';
import { findOrInsertListing } from './drafts';

/** Returns the listing id. A repeat with the same id changes nothing. */
export async function publishListing(
  context: AppContext,
  userId: string,
  { id = randomUUID(), ...fields }: ListingCreate,
): Promise<string> {
  await context.database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const now = context.clock.now();
    const listing = await findOrInsertListing(transaction, userId, id, now);
    if (listing.status !== 'draft') return;

    await consumeRateLimit(context, transaction, 'limit_listings', userId);
    await saveListingContent(transaction, listing, fields);
    const profile = await getActiveProfile(transaction, userId);
    await transaction
      .updateTable('listings')
      .set({
        status: 'active',
        profileId: profile.id,
        createdAt: now,
        expiresAt: addDuration(now, { days: LISTING_LIFETIME_DAYS }),
      })
      .where('id', '=', id)
      .execute();
    await enqueueJob(transaction, 'match_saved_searches', { listingId: id });
  });
  return id;
}
