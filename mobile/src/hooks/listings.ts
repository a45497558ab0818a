import type { Page } from '@luumo/contract/common';
import type { Listing, ListingDraft, OwnListing, OwnListingsQuery } from '@luumo/contract/listings';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  deleteListing,
  fetchListing,
  fetchListingDraft,
  fetchOwnListings,
  renewListing,
  updateListing,
} from '../services/listings';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { useUser } from './session';

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({ queryKey: ['listings', 'detail', id], queryFn: () => fetchListing(id) });
}

export function useOwnListings(group: OwnListingsQuery['group']): PagedQuery<Page<OwnListing>> {
  return usePagedQuery({
    queryKey: ['listings', 'own', group],
    fetchPage: (cursor) => fetchOwnListings({ group, cursor }),
  });
}

export function useListingDraft(): UseQueryResult<ListingDraft | null> {
  const userId = useUser()?.id;
  return useQuery({
    queryKey: ['listings', 'draft', userId],
    queryFn: fetchListingDraft,
    enabled: userId !== undefined,
  });
}

export function invalidateListings(): void {
  void queryClient.invalidateQueries({ queryKey: ['listings'] });
}

export function cacheSavedListing(listing: Listing): void {
  queryClient.setQueryData(['listings', 'detail', listing.id], listing);
  invalidateListings();
}

export type LifecycleAction = 'markSold' | 'undoSold' | 'renew';

export function useLifecycleAction(id: string): UseMutationResult<Listing, Error, LifecycleAction> {
  return useMutation({
    mutationFn: (action) =>
      action === 'renew'
        ? renewListing(id)
        : updateListing(id, { status: action === 'markSold' ? 'sold' : 'active' }),
    onSuccess: cacheSavedListing,
  });
}

export function useDeleteListing(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: deleteListing, onSuccess: invalidateListings });
}
