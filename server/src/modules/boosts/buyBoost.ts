import { randomUUID } from 'node:crypto';

import {
  computeBoostSchedule,
  findOptionConflict,
  sumOptionCredits,
  type Boost,
  type BoostCreate,
} from '@luumo/contract/boosts';
import type { Timestamp } from '@luumo/contract/common';
import { EXTRA_PHOTO_LIMIT, type PremiumOption } from '@luumo/contract/pricing';

import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { lockActiveUser } from '../accounts/users';
import { buyPremiumOption } from '../credits/premiumPurchases';
import { lockOwnListing } from '../listings/ownListings';
import { getEffectiveStatus } from '../listings/visibility';
import { createPartnerLink } from '../partners/createPartnerLink';

/** Buys the options that change the listing itself, and returns the updated row. */
async function buyListingOptions(
  transaction: Transaction,
  listing: Row<'listings'>,
  options: PremiumOption[],
  now: Timestamp,
): Promise<Row<'listings'>> {
  const { priority, extension, expiresAt } = computeBoostSchedule(listing, options, now);
  const extraImages = options.includes('extra_images')
    ? { startsAt: now, endsAt: null }
    : undefined;
  if (priority) {
    await buyPremiumOption(transaction, { listing, option: 'priority', ...priority }, now);
  }
  if (extraImages) {
    await buyPremiumOption(transaction, { listing, option: 'extra_images', ...extraImages }, now);
  }
  if (extension) {
    await buyPremiumOption(transaction, { listing, option: 'extend_duration', ...extension }, now);
  }
  return transaction
    .updateTable('listings')
    .set({
      expiresAt,
      priorityUntil: priority?.endsAt,
      photoLimit: extraImages && EXTRA_PHOTO_LIMIT,
      status: extension && 'active',
    })
    .where('id', '=', listing.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function getRepeatedBoost(transaction: Transaction, id: string, listingId: string): Promise<Boost> {
  return transaction
    .selectFrom('boosts')
    .selectAll()
    .where('id', '=', id)
    .where('listingId', '=', listingId)
    .executeTakeFirstOrThrow(() => new AppError('id_conflict'));
}

/** Buys all of `options` or none. A repeat with the same id returns the first result. */
export function buyBoost(
  { database, clock }: AppContext,
  userId: string,
  listingId: string,
  { id = randomUUID(), options, partnerProfileId }: BoostCreate,
): Promise<Boost> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const listing = await lockOwnListing(transaction, userId, listingId);
    const now = clock.now();
    const boost = await transaction
      .insertInto('boosts')
      .values({ id, listingId, options, credits: sumOptionCredits(options), createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!boost) return getRepeatedBoost(transaction, id, listingId);

    const status = getEffectiveStatus(listing, now);
    for (const option of options) {
      const conflictCode = findOptionConflict({ ...listing, status }, option, options);
      if (conflictCode) throw new AppError(conflictCode);
    }

    const updatedListing = await buyListingOptions(transaction, listing, options, now);
    if (options.includes('partner_reco') && partnerProfileId) {
      const link = { id: randomUUID(), listing: updatedListing, partnerProfileId };
      await createPartnerLink(transaction, link, now);
    }
    return boost;
  });
}
