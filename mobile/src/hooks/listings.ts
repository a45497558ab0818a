import type { Page } from '@luumo/contract/common';
import type { Listing, OwnListing, OwnListingsQuery } from '@luumo/contract/listings';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { deleteEditDrafts } from '../services/listingForm/formDrafts';
import {
  deleteListing,
  fetchListing,
  fetchOwnListings,
  renewListing,
  updateListing,
} from '../services/listings';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({ queryKey: ['listings', 'detail', id], queryFn: () => fetchListing(id) });
}

export function useOwnListings(group: OwnListingsQuery['group']): PagedQuery<Page<OwnListing>> {
  return usePagedQuery({
    queryKey: ['listings', 'own', group],
    fetchPage: (cursor) => fetchOwnListings({ group, cursor }),
  });
}

export function invalidateListings(): void {
  void queryClient.invalidateQueries({ queryKey: ['listings'] });
}

export function cacheSavedListing(listing: Listing): void {
  queryClient.setQueryData(['listings', 'detail', listing.id], listing);
  invalidateListings();
}

type LifecycleAction = 'markSold' | 'undoSold' | 'renew';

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
  return useMutation({
    mutationFn: deleteListing,
    onSuccess(_data, id) {
      void deleteEditDrafts(id);
      invalidateListings();
    },
  });
}
