import type { SearchPage, SearchQuery, Suggestion } from '@luumo/contract/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';

import { recentSearchStore } from '../services/recentSearches';
import { fetchSuggestions, searchListings } from '../services/search';
import { useLanguage } from './language';
import { usePagedQuery, type PagedQuery } from './paging';

const RESULTS_STALE_TIME_MS = 30_000;
const SUGGESTION_DEBOUNCE_MS = 200;
const SUGGESTION_CACHE_TIME_MS = 5 * 60_000;
const MIN_SUGGESTION_TEXT_LENGTH = 2;

export function useListingSearch(query: SearchQuery): PagedQuery<SearchPage> {
  return usePagedQuery({
    queryKey: ['listings', 'search', query],
    fetchPage: (cursor) => searchListings({ ...query, cursor }),
    staleTime: RESULTS_STALE_TIME_MS,
  });
}

export function useSuggestions(text: string): Suggestion[] {
  const language = useLanguage();
  const [q] = useDebounce(text, SUGGESTION_DEBOUNCE_MS);
  const isEnabled = q.length >= MIN_SUGGESTION_TEXT_LENGTH;
  const { data: suggestions = [] } = useQuery({
    queryKey: ['suggestions', language, q],
    queryFn: () => fetchSuggestions({ q, language }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    staleTime: SUGGESTION_CACHE_TIME_MS,
    gcTime: SUGGESTION_CACHE_TIME_MS,
  });
  return isEnabled ? suggestions : [];
}

export function useRecentSearches(): string[] {
  return useStore(recentSearchStore, ({ texts }) => texts);
}
