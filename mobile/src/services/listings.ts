import type { Page } from '@luumo/contract/common';
import type {
  Listing,
  ListingCreate,
  ListingDraft,
  ListingUpdate,
  OwnListing,
  OwnListingsQuery,
} from '@luumo/contract/listings';
import type { TitleMatch } from '@luumo/contract/search';

import { httpClient } from './httpClient';

function getListingPath(id: string): string {
  return `/listings/${encodeURIComponent(id)}`;
}

export async function fetchListing(id: string): Promise<Listing> {
  return (await httpClient.get<Listing>(getListingPath(id))).data;
}

export async function fetchOwnListings(params: OwnListingsQuery): Promise<Page<OwnListing>> {
  return (await httpClient.get<Page<OwnListing>>('/me/listings', { params })).data;
}

export async function createListing(listing: ListingCreate): Promise<Listing> {
  return (await httpClient.post<Listing>('/listings', listing)).data;
}

export async function updateListing(id: string, update: ListingUpdate): Promise<Listing> {
  return (await httpClient.patch<Listing>(getListingPath(id), update)).data;
}

export async function renewListing(id: string): Promise<Listing> {
  return (await httpClient.post<Listing>(`${getListingPath(id)}/renewal`, {})).data;
}

export async function deleteListing(id: string): Promise<void> {
  // A retry after a lost response finds the listing already deleted.
  await httpClient.delete(getListingPath(id), {
    validateStatus: (status) => status === 200 || status === 404,
  });
}

export async function fetchListingDraft(): Promise<ListingDraft | null> {
  return (await httpClient.get<ListingDraft | null>('/me/listing-draft')).data;
}

export async function reserveListingDraft(id: string): Promise<ListingDraft> {
  return (await httpClient.put<ListingDraft>('/me/listing-draft', { id })).data;
}

export async function fetchTitleMatch(title: string): Promise<TitleMatch> {
  return (await httpClient.get<TitleMatch>('/products/match', { params: { title } })).data;
}
