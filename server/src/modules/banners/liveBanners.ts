import type { LiveBanner, LiveBannersQuery } from '@luumo/contract/banners';
import { getMediaPath } from '@luumo/contract/media';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { sql } from 'kysely';

import type { AppContext } from '../../context';
import { extendObject } from '../../extendObject';
import { isPubliclyListed } from '../listings/visibility';

const MAX_CAROUSEL_BANNERS = 8;

/**
 * Lists the banners that target `region` or no region. With `category`, it lists only that
 * category's banners, from every region unless `region` is given.
 */
export async function listLiveBanners(
  { database, clock }: AppContext,
  { region, category }: LiveBannersQuery,
): Promise<LiveBanner[]> {
  const now = clock.now();
  let query = database
    .selectFrom('banners')
    .innerJoin('users', 'users.id', 'banners.userId')
    .innerJoin('profiles', 'profiles.id', 'banners.profileId')
    .select(['banners.id', 'banners.profileId', 'imageKey', 'profiles.name as advertiserName'])
    // A banner whose listing has left public view opens the advertiser's page instead.
    .select((eb) =>
      eb
        .selectFrom('listings')
        .select('listings.id')
        .whereRef('listings.id', '=', 'banners.listingId')
        .where(isPubliclyListed(now))
        .as('listingId'),
    )
    .where('banners.status', '=', 'live')
    .where('endsAt', '>', now)
    .where('users.status', '=', 'active')
    // The order changes every hour, so that advertisers share the first position equally.
    .orderBy(sql`hashtextextended(banners.id::text, ${millisecondsToHours(Date.parse(now))})`)
    .limit(MAX_CAROUSEL_BANNERS);

  if (category) query = query.where('targetCategory', '=', category);
  if (region) {
    query = query.where((eb) => eb('targetRegion', 'is', null).or('targetRegion', '=', region));
  } else if (!category) {
    query = query.where('targetRegion', 'is', null);
  }

  const rows = await query.execute();
  return rows.map((row) =>
    extendObject(row, { imageUrl: getMediaPath(row.imageKey, 'preview.webp') }),
  );
}

export async function endExpiredBanners({ database, clock }: AppContext): Promise<void> {
  await database
    .updateTable('banners')
    .set({ status: 'ended' })
    .where('status', '=', 'live')
    .where('endsAt', '<=', clock.now())
    .execute();
}
