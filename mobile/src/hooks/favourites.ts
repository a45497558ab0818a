import type { Page } from '@luumo/contract/common';
import type { FavouriteListing } from '@luumo/contract/favourites';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { fetchFavourites, fetchIsFavourite, saveIsFavourite } from '../services/favourites';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { useUser } from './session';

const LIST_QUERY_KEY = ['listings', 'favourites'];

export function useFavourites(): PagedQuery<Page<FavouriteListing>> {
  return usePagedQuery({ queryKey: LIST_QUERY_KEY, fetchPage: fetchFavourites });
}

export function useIsFavourite(listingId: string): boolean {
  const isSignedIn = useUser() !== undefined;
  const { data: isFavourite = false } = useQuery({
    queryKey: ['favourites', listingId],
    queryFn: () => fetchIsFavourite(listingId),
    enabled: isSignedIn,
  });
  return isFavourite;
}

export function useSetFavourite(listingId: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: (isFavourite) => saveIsFavourite(listingId, isFavourite),
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: `favourites/${listingId}` },
    async onSuccess(_result, isFavourite) {
      const queryKey = ['favourites', listingId];
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, isFavourite);
      void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
    },
  });
}
