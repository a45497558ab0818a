import type { Page } from '@luumo/contract/common';
import type { OwnListing, OwnListingsQuery } from '@luumo/contract/listings';

import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { AppError } from '../../errors';
import { extendObject } from '../../extendObject';
import { buildListingCard, CARD_COLUMNS } from './cards';
import { getEffectiveStatus, isPubliclyViewable } from './visibility';

/** Locks a listing for a change by its owner. */
export async function lockOwnListing(
  transaction: Transaction,
  userId: string,
  listingId: string,
): Promise<Row<'listings'>> {
  const listing = await transaction
    .selectFrom('listings')
    .selectAll()
    .where('id', '=', listingId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!listing) throw new AppError('not_found');
  if (listing.userId !== userId)
    throw new AppError(isPubliclyViewable(listing) ? 'forbidden' : 'not_found');
  return listing;
}

/** A draft only holds paid options, so it cannot be edited, renewed or deleted. */
export async function lockPublishedListing(
  transaction: Transaction,
  userId: string,
  listingId: string,
): Promise<Row<'listings'>> {
  const listing = await lockOwnListing(transaction, userId, listingId);
  if (listing.status === 'draft') throw new AppError('not_found');
  return listing;
}

/** Lists the active profile's listings. Hidden ones are in the active group, where the owner looks. */
export async function listOwnListings(
  { database, clock }: AppContext,
  userId: string,
  { group, cursor }: OwnListingsQuery,
): Promise<Page<OwnListing>> {
  const now = clock.now();
  const rows = await database
    .selectFrom('listings')
    .select(CARD_COLUMNS)
    .select(['status', 'hiddenReason', 'expiresAt', 'freeRenewalUsed', 'viewCount'])
    .select((eb) => [
      eb
        .selectFrom('favourites')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('listingId', '=', 'listings.id')
        .$asScalar()
        .as('favouriteCount'),
      eb
        .selectFrom('listingContacts')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('listingId', '=', 'listings.id')
        .$asScalar()
        .as('contactCount'),
    ])
    .where('profileId', '=', (eb) =>
      eb
        .selectFrom('profiles')
        .select('profiles.id')
        .where('profiles.userId', '=', userId)
        .where('activeProfile', '=', true),
    )
    .where((eb) => {
      const isInActiveGroup = eb.or([
        eb('status', '=', 'hidden'),
        eb('status', '=', 'active').and('expiresAt', '>', now),
      ]);
      return group === 'active'
        ? isInActiveGroup
        : eb.not(isInActiveGroup).and('status', '<>', 'draft');
    })
    .$call(pageNewestFirst('createdAt', 'id', cursor))
    .execute();

  const listings = rows.map((row) =>
    extendObject(
      row,
      extendObject(buildListingCard(row, now), {
        status: getEffectiveStatus(row, now),
      }),
    ),
  );
  return buildPage(listings, ({ createdAt, id }) => [createdAt, id]);
}
