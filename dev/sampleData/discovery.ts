import type { Conversation } from '@luumo/contract/chat';
import type { Page } from '@luumo/contract/common';
import type { SavedSearchCreate } from '@luumo/contract/savedSearches';
import type { RatingFields } from '@luumo/contract/sellers';

import { getSampleListing, type SampleData } from './sampleData';

const RATINGS: RatingFields[] = [
  { stars: 5, comment: 'Marchandise conforme aux photos, livrée à l’heure. (Avis d’exemple)' },
  { stars: 5, comment: 'Bon poids et bon accueil. Nous recommanderons. (Avis d’exemple)' },
  { stars: 4, comment: 'Good quality. Loading took a little longer than agreed. (Sample rating)' },
  { stars: 5, comment: '' },
];

const FAVOURITE_TITLES = [
  'Poisson fumé de Kribi',
  'Oignons violets de Maroua',
  'Poulets de chair de 45 jours',
  'Poivre blanc de Penja',
];

const SAVED_SEARCHES: SavedSearchCreate[] = [
  { category: 'livestock', region: 'littoral' },
  { q: 'corn', recommended: true },
  { q: 'tomates', region: 'west', priceMax: 9000 },
];

/** Every sample buyer of an accepted offer rates the seller. */
async function createSampleRatings({ accounts }: SampleData): Promise<void> {
  let ratingCount = 0;
  for (const { api, user } of Object.values(accounts)) {
    const { data: conversations } = await api.get<Page<Conversation>>('/conversations');
    for (const { id, buyerUserId, hasAcceptedOffer } of conversations.items) {
      if (buyerUserId !== user.id || !hasAcceptedOffer || user.phone === null) continue;
      await api.put(`/conversations/${id}/rating`, RATINGS[ratingCount % RATINGS.length]);
      ratingCount += 1;
    }
  }
}

/** Ends with a price drop, so that the sample buyer has its notice. */
async function createSampleFavourites(sampleData: SampleData): Promise<void> {
  const { buyer, diamare } = sampleData.accounts;
  for (const title of FAVOURITE_TITLES) {
    await buyer.api.put(`/me/favourites/${getSampleListing(sampleData, title).id}`, {});
  }
  const onions = getSampleListing(sampleData, 'Oignons violets de Maroua');
  await diamare.api.patch(`/listings/${onions.id}`, { priceXaf: onions.priceXaf - 3000 });
}

export async function createSampleRatingsAndAlerts(sampleData: SampleData): Promise<void> {
  await createSampleRatings(sampleData);
  await createSampleFavourites(sampleData);
  for (const search of SAVED_SEARCHES) {
    await sampleData.accounts.buyer.api.post('/saved-searches', search);
  }
}
