import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@luumo/contract/common';
import { PARTNER_ANSWER_DAYS, type PartnerLinkCreate } from '@luumo/contract/partners';

import type { AppContext } from '../../context';
import { acquireAdvisoryLock } from '../../database/advisoryLock';
import type { Row, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { addDuration } from '../../time';
import { lockActiveUser } from '../accounts/users';
import { buyPremiumOption } from '../credits/premiumPurchases';
import { lockOwnListing } from '../listings/ownListings';
import { getEffectiveStatus } from '../listings/visibility';
import { findAvailablePartner } from './directory';
import { notifyOfRequest } from './linkNotices';
import { getOwnLinkDetails } from './linkQueries';

interface NewPartnerLink {
  id: string;
  listing: Row<'listings'>;
  partnerProfileId: string;
}

/**
 * Charges the seller and asks the partner. The caller has locked the seller and the listing.
 * A repeat with the same id changes nothing.
 */
export async function createPartnerLink(
  transaction: Transaction,
  { id, listing, partnerProfileId }: NewPartnerLink,
  now: Timestamp,
): Promise<void> {
  await acquireAdvisoryLock(transaction, id);
  const existingLink = await transaction
    .selectFrom('partnerLinks')
    .select('sellerUserId')
    .where('id', '=', id)
    .executeTakeFirst();
  if (existingLink?.sellerUserId === listing.userId) return;
  if (existingLink) throw new AppError('id_conflict');

  if (getEffectiveStatus(listing, now) !== 'active') throw new AppError('listing_state_conflict');
  const partner = await findAvailablePartner(transaction, partnerProfileId);
  if (!partner) throw new AppError('partner_unavailable');
  if (partner.userId === listing.userId) throw new AppError('partner_own_listing');

  const answerDeadline = addDuration(now, { days: PARTNER_ANSWER_DAYS });
  await transaction
    .insertInto('partnerLinks')
    .values({
      id,
      listingId: listing.id,
      partnerProfileId,
      sellerProfileId: listing.profileId,
      sellerUserId: listing.userId,
      status: 'pending',
      createdAt: now,
      answerDeadline,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new AppError('partner_link_exists'));
  await buyPremiumOption(
    transaction,
    { id, listing, option: 'partner_reco', startsAt: now, endsAt: answerDeadline },
    now,
  );
  await notifyOfRequest(transaction, await getOwnLinkDetails(transaction, listing.userId, id), now);
}

/** Returns the link id. */
export async function requestRecommendation(
  { database, clock }: AppContext,
  userId: string,
  { id = randomUUID(), listingId, partnerProfileId }: PartnerLinkCreate,
): Promise<string> {
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const listing = await lockOwnListing(transaction, userId, listingId);
    await createPartnerLink(transaction, { id, listing, partnerProfileId }, clock.now());
  });
  return id;
}
