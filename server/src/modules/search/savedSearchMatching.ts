import { setImmediate } from 'node:timers/promises';

import type { SearchFilters } from '@luumo/contract/search';

import type { AppContext } from '../../context';
import type { Row } from '../../database/connection';
import { normalizeSpelling } from '../catalogue/spelling';
import { tokenize } from '../catalogue/tokens';
import { buildKeywords, getAllClauses } from './keywords';
import { analyzeListing } from './listingTerms';
import { getUncertainTerms, resolveWords } from './queryWords';
import { resolveSearchTexts } from './searchText';
import { matchesClauses, type Clause, type Term } from './terms';

type StoredFilters = { [Name in keyof SearchFilters]?: SearchFilters[Name] | null };

const MAX_CACHED_TEXTS = 50_000;
const MAX_UNCERTAIN_TERMS = 3;

/** Null stands for a text with too many interpretations to list. */
const interpretationsByText = new Map<string, Clause[][] | null>();

/** Returns the clauses of `text` for each subset of its uncertain terms that listings may have. */
function listInterpretations(text: string): Clause[][] | null {
  const tokens = tokenize(text).map(normalizeSpelling);
  const uncertainTerms = getUncertainTerms(tokens);
  if (uncertainTerms.length > MAX_UNCERTAIN_TERMS) return null;
  let subsets: Term[][] = [[]];
  for (const term of uncertainTerms)
    subsets = subsets.flatMap((terms) => [terms, [...terms, term]]);
  return subsets.map((terms) => getAllClauses(buildKeywords(resolveWords(tokens, new Set(terms)))));
}

/** Discards most texts without a query, and parses each text only once per process. */
async function filterPossibleTexts(texts: Set<string>, listingTerms: Term[]): Promise<string[]> {
  const possibleTexts = [];
  for (const text of texts) {
    let interpretations = interpretationsByText.get(text);
    if (interpretations === undefined) {
      // Yields to requests while the first listing after a start parses every text.
      await setImmediate();
      interpretations = listInterpretations(text);
      if (interpretationsByText.size < MAX_CACHED_TEXTS)
        interpretationsByText.set(text, interpretations);
    }
    if (
      !interpretations ||
      interpretations.some((clauses) => matchesClauses(listingTerms, clauses))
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

  const possibleTexts = await filterPossibleTexts(texts, terms);
  const matchingTexts = new Set<string>();
  for (const [text, words] of await resolveSearchTexts(context, possibleTexts)) {
    if (matchesClauses(terms, getAllClauses(buildKeywords(words)))) matchingTexts.add(text);
  }
  return candidates.filter(({ q }) => !q || matchingTexts.has(q));
}
