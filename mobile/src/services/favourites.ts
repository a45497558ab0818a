import type { Page } from '@luumo/contract/common';
import type { FavouriteListing, FavouriteState } from '@luumo/contract/favourites';

import { httpClient } from './httpClient';

export async function fetchFavourites(cursor?: string): Promise<Page<FavouriteListing>> {
  const params = { cursor };
  return (await httpClient.get<Page<FavouriteListing>>('/me/favourites', { params })).data;
}

export async function fetchIsFavourite(listingId: string): Promise<boolean> {
  return (await httpClient.get<FavouriteState>(`/me/favourites/${listingId}`)).data.isFavourite;
}

export async function saveIsFavourite(listingId: string, isFavourite: boolean): Promise<void> {
  await httpClient(`/me/favourites/${listingId}`, {
    method: isFavourite ? 'PUT' : 'DELETE',
    data: {},
  });
}
