import { getPricePerKg, type Listing } from '@luumo/contract/listings';
import { getMediaPath } from '@luumo/contract/media';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { AppContext } from '../../context';
import { prepareQuery, type BindParameter } from '../../database/preparedQuery';
import { AppError } from '../../errors';
import { extendObject } from '../../extendObject';
import type { Viewer } from '../../viewer';
import { buildProfile } from '../accounts/profiles';
import { buildListingCard, CARD_COLUMNS } from './cards';
import { getEffectiveStatus, isPubliclyViewable } from './visibility';

const selectListing = prepareQuery((database, bind: BindParameter<{ listingId: string }>) =>
  database
    .selectFrom('listings')
    .innerJoin('profiles', 'profiles.id', 'listings.profileId')
    .innerJoin('users', 'users.id', 'listings.userId')
    .select(CARD_COLUMNS)
    .select([
      'listings.userId',
      'profileId',
      'description',
      'quantity',
      'unitWeightKg',
      'lat',
      'lng',
    ])
    .select(['listings.status', 'hiddenReason', 'ownerSuspended', 'listings.expiresAt'])
    .select(['freeRenewalUsed', 'photoLimit', 'viewCount'])
    .select((eb) => [
      'users.createdAt as memberSince',
      eb('users.phone', 'is not', null).$castTo<boolean>().as('canCall'),
      eb.fn.toJson('profiles').as('profile'),
      jsonArrayFrom(
        eb
          .selectFrom('listingPhotos')
          .select('storageKey')
          .whereRef('listingId', '=', 'listings.id')
          .orderBy('position'),
      ).as('photos'),
      jsonArrayFrom(
        eb
          .selectFrom('partnerLinks')
          .innerJoin('profiles as partners', 'partners.id', 'partnerLinks.partnerProfileId')
          .innerJoin('users as partnerUsers', 'partnerUsers.id', 'partners.userId')
          .select(['partners.id', 'partners.name'])
          .whereRef('partnerLinks.listingId', '=', 'listings.id')
          .where('partnerLinks.status', '=', sql.lit('accepted'))
          .where('partnerUsers.status', '=', sql.lit('active'))
          .orderBy('partnerLinks.createdAt'),
      ).as('partners'),
    ])
    .where('listings.id', '=', bind('listingId', 'uuid'))
    .where('listings.status', '<>', sql.lit('draft')),
);

export async function getListing(
  context: AppContext,
  listingId: string,
  viewer: Viewer | null,
): Promise<Listing> {
  const [row] = await selectListing(context, { listingId });
  if (!row) throw new AppError('not_found');
  const isPrivileged = viewer?.userId === row.userId || viewer?.role === 'moderator';
  if (!isPubliclyViewable(row) && !isPrivileged) throw new AppError('not_found');

  const now = context.clock.now();
  const { profile, memberSince, canCall } = row;
  return extendObject(extendObject(row, buildListingCard(row, now)), {
    status: getEffectiveStatus(row, now),
    pricePerKgXaf: getPricePerKg(row.priceXaf, row.unitWeightKg),
    photos: row.photos.map(({ storageKey }) => ({
      storageKey,
      url: getMediaPath(storageKey, 'full.jpg'),
      previewUrl: getMediaPath(storageKey, 'preview.webp'),
    })),
    seller: {
      memberSince,
      canCall,
      canWhatsapp: canCall && profile.whatsappOptIn,
      ...buildProfile(profile),
    },
  });
}
