import type { Page, Timestamp } from '@luumo/contract/common';
import type { ListingCard } from '@luumo/contract/listings';
import type { Rating, Seller } from '@luumo/contract/sellers';
import { sql, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { AppContext } from '../../context';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { prepareQuery, type BindParameter } from '../../database/preparedQuery';
import { AppError } from '../../errors';
import { buildProfile } from '../accounts/profiles';
import { buildListingCard, CARD_COLUMNS } from '../listings/cards';
import { isPubliclyListed } from '../listings/visibility';

/** Written as an exclusion, so that it reads the small partial index of inactive users. */
const HAS_ACTIVE_AUTHOR = sql<SqlBool>`NOT EXISTS (
  SELECT FROM users AS inactive_users
  WHERE inactive_users.id = ratings.author_user_id AND inactive_users.status <> 'active'
)`;

interface SellerValues {
  profileId: string;
  now: Timestamp;
}

const selectSeller = prepareQuery((database, bind: BindParameter<SellerValues>) => {
  const profileId = bind('profileId', 'uuid');
  const activeListings = database
    .selectFrom('listings')
    .where('listings.profileId', '=', profileId)
    .where(isPubliclyListed(bind('now', 'timestamptz')));
  const partnerProfileIds = database
    .selectFrom('partnerLinks')
    .select('partnerProfileId')
    .where('sellerProfileId', '=', profileId)
    .where('partnerLinks.status', '=', 'accepted')
    .where('listingId', 'is not', null);
  const partners = database
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .selectAll('profiles')
    .where('profiles.id', 'in', partnerProfileIds)
    .where('profiles.isPartner', '=', true)
    .where('users.status', '=', 'active')
    .orderBy('profiles.name');

  return database
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('ratings')
        .select([
          eb.fn.countAll<number>().as('ratingCount'),
          sql<number | null>`round(avg(stars), 1)::float8`.as('ratingAverage'),
        ])
        .whereRef('ratings.sellerUserId', '=', 'users.id')
        .where(HAS_ACTIVE_AUTHOR)
        .as('ratingTotals'),
    )
    .selectAll(['profiles', 'ratingTotals'])
    .select((eb) => [
      'users.createdAt as memberSince',
      eb('users.phone', 'is not', null).$castTo<boolean>().as('isPhoneVerified'),
      activeListings
        .select(eb.fn.countAll<number>().as('count'))
        .$asScalar()
        .as('activeListingCount'),
      jsonArrayFrom(partners).as('partners'),
    ])
    .where('profiles.id', '=', profileId)
    .where('users.status', '=', 'active');
});

export async function getSeller(context: AppContext, profileId: string): Promise<Seller> {
  const [row] = await selectSeller(context, { profileId, now: context.clock.now() });
  if (!row) throw new AppError('not_found');
  return { ...row, ...buildProfile(row), partners: row.partners.map(buildProfile) };
}

export async function listSellerListings(
  { database, clock }: AppContext,
  profileId: string,
  cursor: string | undefined,
): Promise<Page<ListingCard>> {
  const now = clock.now();
  const rows = await database
    .selectFrom('listings')
    .select(CARD_COLUMNS)
    .where('profileId', '=', profileId)
    .where(isPubliclyListed(now))
    .$call(pageNewestFirst('createdAt', 'id', cursor))
    .execute();
  const cards = rows.map((row) => buildListingCard(row, now));
  return buildPage(cards, ({ createdAt, id }) => [createdAt, id]);
}

export async function listSellerRatings(
  { database }: AppContext,
  profileId: string,
  cursor: string | undefined,
): Promise<Page<Rating>> {
  const sellerUserId = database
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .select('users.id')
    .where('profiles.id', '=', profileId)
    .where('users.status', '=', 'active');
  const ratings = await database
    .selectFrom('ratings')
    .innerJoin('users as authors', 'authors.id', 'ratings.authorUserId')
    .selectAll('ratings')
    .select('authors.displayName as authorName')
    .where('ratings.sellerUserId', '=', sellerUserId)
    .where(HAS_ACTIVE_AUTHOR)
    .$call(pageNewestFirst('ratings.createdAt', 'ratings.id', cursor))
    .execute();
  return buildPage(ratings, ({ createdAt, id }) => [createdAt, id]);
}
