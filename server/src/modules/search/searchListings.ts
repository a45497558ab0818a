import type { SearchPage, SearchQuery } from '@luumo/contract/search';

import type { AppContext } from '../../context';
import { buildPage } from '../../database/pagination';
import { createFieldError } from '../../errors';
import { buildListingCard } from '../listings/cards';
import { buildKeywords, buildRelaxedKeywords, getAllClauses, type Keywords } from './keywords';
import { projectCoordinates } from './mapProjection';
import { getCursorKey, parseSearchCursor, type SearchCursor } from './searchCursor';
import { resolveSearchTexts } from './searchText';
import { selectPageRows } from './sql/pageRows';
import { createFacetTerm, formatTsquery } from './terms';

const NO_KEYWORDS: Keywords = { productIds: [], clauses: [], text: '' };
const EMPTY_PAGE: SearchPage = { items: [], nextCursor: null, correctedQuery: null };

/** Repeats the region and category filters as terms, which the GIN index then applies. */
function buildTsquery(keywords: Keywords, { region, category }: SearchQuery): string {
  if (keywords.clauses.length === 0) return '';
  return formatTsquery([
    ...getAllClauses(keywords),
    ...(region ? [[createFacetTerm('region', region)]] : []),
    ...(category ? [[createFacetTerm('category', category)]] : []),
  ]);
}

async function fetchPage(
  context: AppContext,
  query: SearchQuery,
  keywords: Keywords,
  cursor: SearchCursor,
): Promise<SearchPage> {
  const { sort = 'newest', lat = 0, lng = 0 } = query;
  const now = context.clock.now();
  const rows = await selectPageRows(context, {
    now,
    productIds: keywords.productIds,
    tsquery: buildTsquery(keywords, query),
    afterSortValue: cursor.sortValue,
    afterRankedAt: cursor.rankedAt,
    afterId: cursor.id,
    ...projectCoordinates({ lat, lng }),
    ...query,
  });
  const { items, nextCursor } = buildPage(rows, (row) => getCursorKey(sort, row, cursor.isRelaxed));
  return {
    items: items.map((row) => buildListingCard(row, now)),
    nextCursor,
    correctedQuery: cursor.isRelaxed && items.length > 0 ? keywords.text : null,
  };
}

export async function searchListings(context: AppContext, query: SearchQuery): Promise<SearchPage> {
  const { q, sort = 'newest' } = query;
  if (sort === 'nearest' && query.lat === undefined) throw createFieldError('lat', 'required');
  if (sort === 'nearest' && query.lng === undefined) throw createFieldError('lng', 'required');
  const cursor = parseSearchCursor(sort, query.cursor);
  const words = q ? (await resolveSearchTexts(context, [q])).get(q) : undefined;
  if (!words) return fetchPage(context, query, NO_KEYWORDS, cursor);

  if (!cursor.isRelaxed) {
    const keywords = buildKeywords(words);
    if (keywords.productIds.length === 0 && keywords.clauses.length === 0) return EMPTY_PAGE;
    const page = await fetchPage(context, query, keywords, cursor);
    if (page.items.length > 0 || query.cursor) {
      return { ...page, correctedQuery: words.isCorrected ? keywords.text : null };
    }
  }

  const relaxedKeywords = buildRelaxedKeywords(words);
  return relaxedKeywords
    ? fetchPage(context, query, relaxedKeywords, { ...cursor, isRelaxed: true })
    : EMPTY_PAGE;
}
