import { getPricePerKg, type Listing } from '@luumo/contract/listings';
import { getMediaPath } from '@luumo/contract/media';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import type { Viewer } from '../../viewer';
import { buildProfile } from '../accounts/profiles';
import { buildListingCard } from './cards';
import { getEffectiveStatus, isPubliclyViewable } from './visibility';

export async function getListing(
  { database, clock }: AppContext,
  listingId: string,
  viewer: Viewer | null,
): Promise<Listing> {
  const row = await database
    .selectFrom('listings')
    .innerJoin('profiles', 'profiles.id', 'listings.profileId')
    .innerJoin('users', 'users.id', 'listings.userId')
    .selectAll('listings')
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
          .select(['partners.id', 'partners.name'])
          .whereRef('partnerLinks.listingId', '=', 'listings.id')
          .where('partnerLinks.status', '=', 'accepted')
          .orderBy('partnerLinks.createdAt'),
      ).as('partners'),
    ])
    .where('listings.id', '=', listingId)
    .where('listings.status', '<>', 'draft')
    .executeTakeFirst();

  if (!row) throw new AppError('not_found');
  const isPrivileged = viewer?.userId === row.userId || viewer?.role === 'moderator';
  if (!isPubliclyViewable(row) && !isPrivileged) throw new AppError('not_found');

  const now = clock.now();
  const { profile, memberSince, canCall } = row;
  return {
    ...row,
    ...buildListingCard(row, now),
    status: getEffectiveStatus(row, now),
    pricePerKgXaf: getPricePerKg(row.priceXaf, row.unitWeightKg),
    photos: row.photos.map(({ storageKey }) => ({
      storageKey,
      url: getMediaPath(storageKey, 'full.jpg'),
      previewUrl: getMediaPath(storageKey, 'preview.webp'),
    })),
    seller: {
      ...buildProfile(profile),
      memberSince,
      canCall,
      canWhatsapp: canCall && profile.whatsappOptIn,
    },
  };
}
