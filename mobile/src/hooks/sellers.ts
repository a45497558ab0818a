import type { Page } from '@luumo/contract/common';
import type { ListingCard } from '@luumo/contract/listings';
import type { OwnRating, Rating, RatingFields, Seller } from '@luumo/contract/sellers';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '../services/queryClient';
import {
  fetchOwnRating,
  fetchSeller,
  fetchSellerListings,
  fetchSellerRatings,
  rateSeller,
} from '../services/sellers';
import { usePagedQuery, type PagedQuery } from './paging';

export function useSeller(profileId: string): UseQueryResult<Seller> {
  return useQuery({ queryKey: ['sellers', profileId], queryFn: () => fetchSeller(profileId) });
}

export function useSellerListings(profileId: string): PagedQuery<Page<ListingCard>> {
  return usePagedQuery({
    queryKey: ['listings', 'seller', profileId],
    fetchPage: (cursor) => fetchSellerListings(profileId, cursor),
  });
}

export function useSellerRatings(profileId: string): PagedQuery<Page<Rating>> {
  return usePagedQuery({
    queryKey: ['sellers', profileId, 'ratings'],
    fetchPage: (cursor) => fetchSellerRatings(profileId, cursor),
  });
}

export function useOwnRating(conversationId: string): UseQueryResult<OwnRating> {
  return useQuery({
    queryKey: ['ratings', conversationId],
    queryFn: () => fetchOwnRating(conversationId),
  });
}

export function useRateSeller(
  conversationId: string,
): UseMutationResult<OwnRating, Error, RatingFields> {
  return useMutation({
    mutationFn: (rating) => rateSeller(conversationId, rating),
    onSuccess(ownRating) {
      queryClient.setQueryData(['ratings', conversationId], ownRating);
      void queryClient.invalidateQueries({ queryKey: ['sellers'] });
    },
  });
}
