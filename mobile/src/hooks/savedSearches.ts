import type { SavedSearch, SavedSearchCreate } from '@luumo/contract/savedSearches';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '../services/queryClient';
import {
  createSavedSearch,
  deleteSavedSearch,
  fetchSavedSearches,
} from '../services/savedSearches';
import { useUser } from './session';

const QUERY_KEY = ['savedSearches'];

/** An invalidation alone would keep a first load that began before the write. */
async function reloadSavedSearches(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  const isSignedIn = useUser() !== undefined;
  return useQuery({ queryKey: QUERY_KEY, queryFn: fetchSavedSearches, enabled: isSignedIn });
}

export function useCreateSavedSearch(): UseMutationResult<void, Error, SavedSearchCreate> {
  return useMutation({ mutationFn: createSavedSearch, onSuccess: reloadSavedSearches });
}

export function useDeleteSavedSearch(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: deleteSavedSearch, onSuccess: reloadSavedSearches });
}
