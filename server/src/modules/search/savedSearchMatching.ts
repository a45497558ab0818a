import type { SearchFilters } from '@luumo/contract/search';

import type { AppContext } from '../../context';
import type { Row } from '../../database/connection';
import { buildKeywords, getAllClauses } from './keywords';
import { analyzeListing } from './listingTerms';
import { resolveSearchTexts } from './searchText';
import { matchesClauses } from './terms';

type StoredFilters = { [Name in keyof SearchFilters]?: SearchFilters[Name] | null };

function matchesFilters(listing: Row<'listings'>, filters: StoredFilters): boolean {
  return (
    (!filters.category || filters.category === listing.categoryId) &&
    (!filters.region || filters.region === listing.region) &&
    (!filters.recommended || listing.isRecommended) &&
    listing.priceXaf >= (filters.priceMin ?? 0) &&
    listing.priceXaf <= (filters.priceMax ?? Infinity)
  );
}

/**
 * Returns the searches whose results include `listing`, which must be public. The relaxed results
 * that a search shows when nothing matches do not count.
 */
export async function filterMatchingSearches<Search extends StoredFilters>(
  context: AppContext,
  listing: Row<'listings'>,
  searches: Search[],
): Promise<Search[]> {
  const candidates = searches.filter((search) => matchesFilters(listing, search));
  const texts = new Set(candidates.flatMap(({ q }) => (q ? [q] : [])));
  const { terms } = analyzeListing(listing);

  const matchingTexts = new Set<string>();
  for (const [text, words] of await resolveSearchTexts(context, [...texts])) {
    if (matchesClauses(terms, getAllClauses(buildKeywords(words)))) matchingTexts.add(text);
  }
  return candidates.filter(({ q }) => !q || matchingTexts.has(q));
}
