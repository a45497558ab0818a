import type { Page } from '@luumo/contract/common';
import type { ListingCard } from '@luumo/contract/listings';
import type { OwnRating, Rating, RatingFields, Seller } from '@luumo/contract/sellers';

import { httpClient } from './httpClient';

function getSellerPath(profileId: string): string {
  return `/sellers/${encodeURIComponent(profileId)}`;
}

export async function fetchSeller(profileId: string): Promise<Seller> {
  return (await httpClient.get<Seller>(getSellerPath(profileId))).data;
}

export async function fetchSellerListings(
  profileId: string,
  cursor?: string,
): Promise<Page<ListingCard>> {
  const path = `${getSellerPath(profileId)}/listings`;
  return (await httpClient.get<Page<ListingCard>>(path, { params: { cursor } })).data;
}

export async function fetchSellerRatings(
  profileId: string,
  cursor?: string,
): Promise<Page<Rating>> {
  const path = `${getSellerPath(profileId)}/ratings`;
  return (await httpClient.get<Page<Rating>>(path, { params: { cursor } })).data;
}

export async function fetchOwnRating(conversationId: string): Promise<OwnRating> {
  return (await httpClient.get<OwnRating>(`/conversations/${conversationId}/rating`)).data;
}

export async function rateSeller(conversationId: string, rating: RatingFields): Promise<OwnRating> {
  return (await httpClient.put<OwnRating>(`/conversations/${conversationId}/rating`, rating)).data;
}
