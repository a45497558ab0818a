import { searchQuerySchema, type SearchQuery } from '@luumo/contract/search';
import { router, useLocalSearchParams } from 'expo-router';

const PARAM_NAMES = [
  'q',
  'category',
  'region',
  'priceMin',
  'priceMax',
  'recommended',
  'sort',
  'lat',
  'lng',
] as const;

export type SearchState = { [Name in (typeof PARAM_NAMES)[number]]?: SearchQuery[Name] | null };

/** Names every param, because the router keeps the previous value of one that is left out. */
function buildRouteParams(state: SearchState): Record<string, string | undefined> {
  return Object.fromEntries(
    PARAM_NAMES.map((name) => {
      const value = state[name];
      return [name, value || value === 0 ? String(value) : undefined];
    }),
  );
}

/** The Search screen keeps its state in route params. A malformed link shows all listings. */
export function useSearchState(): SearchQuery {
  const params = useLocalSearchParams();
  const knownParams = Object.fromEntries(PARAM_NAMES.map((name) => [name, params[name]]));
  return searchQuerySchema.safeParse(knownParams).data ?? {};
}

/** Replaces the state of the Search screen, which must be the current screen. */
export function setSearchState(state: SearchState): void {
  router.setParams(buildRouteParams(state));
}

export function openSearch(state: SearchState, { shouldFocus = false } = {}): void {
  const params = { ...buildRouteParams(state), focus: shouldFocus ? 'true' : undefined };
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/search', params });
}
