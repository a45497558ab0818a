import type { Profile } from '@luumo/contract/accounts';

import { uploadImage } from '../apiClient';
import { drawLogo } from './artwork';
import { drawPicture } from './pictures';
import type { SampleData } from './sampleData';

const BUSINESSES = {
  partner: {
    details: {
      name: 'Coopérative de la Mifi (exemple)',
      businessType: 'cooperative',
      region: 'west',
    },
    logo: { icon: 'ear-of-corn', color: '#2E7D32' },
    listingIcon: 'beans',
    listing: {
      title: 'Haricot de nos membres',
      categoryId: 'grains',
      priceXaf: 50000,
      unit: 'bag',
      town: 'Bafoussam',
    },
  },
  lekie: {
    details: { name: 'Union de la Lékié (exemple)', businessType: 'cooperative', region: 'centre' },
    logo: { icon: 'palm-tree', color: '#9A4300' },
    listingIcon: 'peanuts',
    listing: {
      title: 'Arachides en coques',
      categoryId: 'grains',
      priceXaf: 27000,
      unit: 'bag',
      town: 'Obala',
    },
  },
  wouri: {
    details: { name: 'Wouri Agro (exemple)', businessType: 'agro_business', region: 'littoral' },
    logo: { icon: 'tractor', color: '#15507A' },
    listingIcon: 'seedling',
    listing: {
      title: 'Urée 46 % en sacs de 50 kg',
      categoryId: 'inputs',
      priceXaf: 23500,
      unit: 'bag',
      town: 'Douala',
    },
  },
} as const;

/** Creates the account's business profile, with a logo and one listing for its page. */
export async function createSampleBusiness(
  { accounts }: SampleData,
  accountKey: keyof typeof BUSINESSES,
): Promise<Profile> {
  const { api } = accounts[accountKey];
  const { details, logo, listing, listingIcon } = BUSINESSES[accountKey];
  const { data: profile } = await api.post<Profile>('/profiles', {
    ...details,
    kind: 'business',
    logoKey: await uploadImage(api, await drawLogo(logo.icon, logo.color)),
  });
  await api.post('/listings', {
    ...listing,
    region: details.region,
    description: 'Annonce d’exemple · Sample listing',
    photos: [await uploadImage(api, await drawPicture(listingIcon, 'sacks', 1))],
  });
  return profile;
}
