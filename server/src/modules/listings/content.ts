import type { ListingFields } from '@luumo/contract/listings';
import { findTown, roundCoordinate } from '@luumo/contract/towns';

import type { Transaction } from '../../database/connection';
import { createFieldError } from '../../errors';
import { assertOwnUploads, setAttachments } from '../media/attachments';
import { projectCoordinates } from '../indexing/mapProjection';
import { buildSearchColumns } from '../indexing/searchColumns';

export async function getPhotoKeys(transaction: Transaction, listingId: string): Promise<string[]> {
  const photos = await transaction
    .selectFrom('listingPhotos')
    .select('storageKey')
    .where('listingId', '=', listingId)
    .orderBy('position')
    .execute();
  return photos.map(({ storageKey }) => storageKey);
}

async function replacePhotos(
  transaction: Transaction,
  listingId: string,
  storageKeys: string[],
): Promise<void> {
  await transaction.deleteFrom('listingPhotos').where('listingId', '=', listingId).execute();
  await transaction
    .insertInto('listingPhotos')
    .values(storageKeys.map((storageKey, position) => ({ listingId, storageKey, position })))
    .execute();
  await setAttachments(transaction, { targetType: 'listing', targetId: listingId }, storageKeys);
}

/** Validates and stores what the seller entered. Publishing and editing both write through it. */
export async function saveListingContent(
  transaction: Transaction,
  listing: { id: string; userId: string; photoLimit: number },
  fields: ListingFields,
): Promise<void> {
  const town = findTown(fields.town);
  if (!town) throw createFieldError('town', 'town_unknown');
  if (town.region !== fields.region) throw createFieldError('town', 'town_outside_region');
  if ((fields.lat === null) !== (fields.lng === null))
    throw createFieldError('lat', 'map_point_invalid');
  if (fields.photos.length > listing.photoLimit)
    throw createFieldError('photos', 'photo_limit_exceeded');
  const category = await transaction
    .selectFrom('categories')
    .select('id')
    .where('id', '=', fields.categoryId)
    .executeTakeFirst();
  if (!category) throw createFieldError('categoryId', 'category_required');
  await assertOwnUploads(transaction, listing.userId, fields.photos, 'photos');

  const lat = roundCoordinate(fields.lat);
  const lng = roundCoordinate(fields.lng);
  await transaction
    .updateTable('listings')
    .set({
      categoryId: fields.categoryId,
      title: fields.title,
      description: fields.description,
      priceXaf: fields.priceXaf,
      unit: fields.unit,
      negotiable: fields.negotiable,
      quantity: fields.quantity,
      unitWeightKg: fields.unitWeightKg,
      region: town.region,
      town: town.name,
      lat,
      lng,
      coverKey: fields.photos[0],
      ...projectCoordinates({ lat: lat ?? town.lat, lng: lng ?? town.lng }),
      ...buildSearchColumns({ ...fields, town: town.name }),
    })
    .where('id', '=', listing.id)
    .execute();
  await replacePhotos(transaction, listing.id, fields.photos);
}
