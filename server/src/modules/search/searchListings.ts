import type { SearchPage, SearchQuery } from '@luumo/contract/search';

import type { AppContext } from '../../context';
import { buildPage } from '../../database/pagination';
import { createFieldError } from '../../errors';
import { buildListingCard } from '../listings/cards';
import { getAllClauses, type Keywords } from './keywords';
import { projectCoordinates } from '../indexing/mapProjection';
import { getCursorKey, parseSearchCursor, type SearchCursor } from './searchCursor';
import { getDefaultParse, parseSearchText, type ParsedText } from './searchText';
import { findListedTerms, wasTermListed } from './sql/listedTerms';
import { selectPageRows } from './sql/pageRows';
import { createFacetTerm, formatTsquery, type Term } from '../indexing/terms';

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

/** The page is empty if a public listing has any of `absentTerms`. */
async function fetchPage(
  context: AppContext,
  query: SearchQuery,
  keywords: Keywords,
  cursor: SearchCursor,
  absentTerms: Term[] = [],
): Promise<SearchPage> {
  const { sort = 'newest', lat = 0, lng = 0 } = query;
  const now = context.clock.now();
  const rows = await selectPageRows(context, {
    now,
    productIds: keywords.productIds,
    tsquery: buildTsquery(keywords, query),
    absentTsquery: absentTerms.length > 0 ? formatTsquery([absentTerms]) : '',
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

function addCorrection(page: SearchPage, { isCorrected, keywords }: ParsedText): SearchPage {
  return isCorrected ? { ...page, correctedQuery: keywords.text } : page;
}

export async function searchListings(context: AppContext, query: SearchQuery): Promise<SearchPage> {
  const { q, sort = 'newest' } = query;
  if (sort === 'nearest' && query.lat === undefined) throw createFieldError('lat', 'required');
  if (sort === 'nearest' && query.lng === undefined) throw createFieldError('lng', 'required');
  const cursor = parseSearchCursor(sort, query.cursor);
  if (!q) return fetchPage(context, query, NO_KEYWORDS, cursor);

  // A correction or completion is usually right, so one query both checks it and reads its page.
  const assumed = getDefaultParse(q);
  const isLikely =
    (assumed.isCorrected || assumed.isCompleted) && !assumed.uncertainTerms.some(wasTermListed);
  if (!cursor.isRelaxed && isLikely) {
    const page = await fetchPage(context, query, assumed.keywords, cursor, assumed.uncertainTerms);
    if (page.items.length > 0) return addCorrection(page, assumed);
  }

  const parsed = parseSearchText(q, await findListedTerms(context, assumed.uncertainTerms));
  const { keywords, relaxedKeywords } = parsed;
  if (keywords.productIds.length === 0 && keywords.clauses.length === 0) return EMPTY_PAGE;
  if (!cursor.isRelaxed) {
    const page = await fetchPage(context, query, keywords, cursor);
    if (page.items.length > 0 || query.cursor) return addCorrection(page, parsed);
  }
  return relaxedKeywords
    ? fetchPage(context, query, relaxedKeywords, { ...cursor, isRelaxed: true })
    : EMPTY_PAGE;
}
