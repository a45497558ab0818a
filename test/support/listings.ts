import type { Listing } from '@luumo/contract/listings';
import sharp from 'sharp';

import { uploadImage, type Account } from '../../dev/apiClient';

export const LISTING_FIELDS = {
  categoryId: 'grains',
  title: 'Maïs jaune sec',
  description: 'Bien séché.',
  priceXaf: 15000,
  unit: 'bag',
  region: 'littoral',
  town: 'Douala',
};

export function createImage(width = 64, height = 48, background = '#d9a520') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function uploadPhotos({ api }: Account, count = 1) {
  const content = await createImage().jpeg().toBuffer();
  return Promise.all(Array.from({ length: count }, () => uploadImage(api, content)));
}

export async function publishListing(seller: Account, fields: Record<string, unknown> = {}) {
  const photos = fields.photos ?? (await uploadPhotos(seller));
  const { data } = await seller.api.post<Listing>('/listings', {
    ...LISTING_FIELDS,
    ...fields,
    photos,
  });
  return data;
}
