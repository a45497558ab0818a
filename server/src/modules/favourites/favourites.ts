import type { Page } from '@luumo/contract/common';
import type { FavouriteListing, FavouriteState } from '@luumo/contract/favourites';

import type { AppContext } from '../../context';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { AppError } from '../../errors';
import { extendObject } from '../../extendObject';
import { lockActiveUser } from '../accounts/users';
import { buildListingCard, CARD_COLUMNS } from '../listings/cards';
import { getEffectiveStatus, isPubliclyViewable } from '../listings/visibility';

export async function getFavouriteState(
  { database }: AppContext,
  userId: string,
  listingId: string,
): Promise<FavouriteState> {
  const favourite = await database
    .selectFrom('favourites')
    .select('listingId')
    .where((eb) => eb.and({ userId, listingId }))
    .executeTakeFirst();
  return { isFavourite: favourite !== undefined };
}

export async function addFavourite(
  { database, clock }: AppContext,
  userId: string,
  listingId: string,
): Promise<FavouriteState> {
  await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const listing = await transaction
      .selectFrom('listings')
      .select(['status', 'ownerSuspended'])
      .where('id', '=', listingId)
      .forKeyShare()
      .executeTakeFirst();
    if (!listing || !isPubliclyViewable(listing)) throw new AppError('not_found');
    await transaction
      .insertInto('favourites')
      .values({ userId, listingId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  return { isFavourite: true };
}

export async function removeFavourite(
  { database }: AppContext,
  userId: string,
  listingId: string,
): Promise<FavouriteState> {
  await database
    .deleteFrom('favourites')
    .where((eb) => eb.and({ userId, listingId }))
    .execute();
  return { isFavourite: false };
}

export async function listFavourites(
  { database, clock }: AppContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<FavouriteListing>> {
  const rows = await database
    .selectFrom('favourites')
    .innerJoin('listings', 'listings.id', 'favourites.listingId')
    .select(CARD_COLUMNS)
    .select(['listings.status', 'listings.expiresAt', 'favourites.createdAt as addedAt'])
    .where('favourites.userId', '=', userId)
    .where('listings.status', '<>', 'hidden')
    .where('listings.ownerSuspended', '=', false)
    .$call(pageNewestFirst('favourites.createdAt', 'favourites.listingId', cursor))
    .execute();

  const now = clock.now();
  const listings = rows.map((row) =>
    extendObject(buildListingCard(row, now), {
      status: getEffectiveStatus(row, now),
      addedAt: row.addedAt,
    }),
  );
  return buildPage(listings, ({ addedAt, id }) => [addedAt, id]);
}
