import { setImmediate } from 'node:timers/promises';

import type { SearchFilters } from '@luumo/contract/search';

import type { AppContext } from '../../context';
import type { Row } from '../../database/connection';
import { getAllClauses } from './keywords';
import { analyzeListing } from '../indexing/listingTerms';
import { getDefaultParse, parseSearchText } from './searchText';
import { findListedTerms } from './sql/listedTerms';
import { matchesClauses, type Term } from '../indexing/terms';

type StoredFilters = { [Name in keyof SearchFilters]?: SearchFilters[Name] | null };

/** The first listing after a start parses every text, which must not hold up requests. */
const TEXTS_PER_YIELD = 200;

/** Discards most texts without a query. Any parse but the default requires an uncertain term. */
async function filterPossibleTexts(texts: string[], listingTerms: Term[]): Promise<string[]> {
  const possibleTexts = [];
  for (const [index, text] of texts.entries()) {
    if (index % TEXTS_PER_YIELD === 0) await setImmediate();
    const { keywords, uncertainTerms } = getDefaultParse(text);
    if (
      matchesClauses(listingTerms, getAllClauses(keywords)) ||
      matchesClauses(listingTerms, [uncertainTerms])
    ) {
      possibleTexts.push(text);
    }
  }
  return possibleTexts;
}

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

  const possibleTexts = await filterPossibleTexts([...texts], terms);
  const uncertainTerms = possibleTexts.flatMap((text) => getDefaultParse(text).uncertainTerms);
  const listedTerms = await findListedTerms(context, [...new Set(uncertainTerms)]);
  const matchingTexts = new Set(
    possibleTexts.filter((text) =>
      matchesClauses(terms, getAllClauses(parseSearchText(text, listedTerms).keywords)),
    ),
  );
  return candidates.filter(({ q }) => !q || matchingTexts.has(q));
}
