import { sql, type RawBuilder } from 'kysely';

import { isPubliclyListed } from '../../listings/visibility';
import type { Bind, FilterName, Fragment, QueryShape, SortKey } from './queryShape';
import { limitToPage, selectInOrder } from './sortOrders';

/** With more matches than this, scanning a product's listings in order beats sorting the matches. */
const MAX_SORTED_MATCHES = 200;

function buildFilters({ filterNames }: QueryShape, bind: Bind): Fragment {
  const conditions: Record<FilterName, Fragment> = {
    category: sql`category_id = ${bind('category', 'text')}`,
    region: sql`region = ${bind('region', 'region')}`,
    excludeRegion: sql`region <> ${bind('excludeRegion', 'region')}`,
    priceMin: sql`price_xaf >= ${bind('priceMin', 'integer')}`,
    priceMax: sql`price_xaf <= ${bind('priceMax', 'integer')}`,
    recommended: sql`is_recommended`,
  };
  return sql.join([sql`true`, ...filterNames.map((name) => conditions[name])], sql` AND `);
}

function matchesTsquery(bind: Bind): Fragment {
  return sql`search_terms @@ ${bind('tsquery', 'tsquery')}`;
}

function buildListingSource(shape: QueryShape, bind: Bind): Fragment {
  return sql`listings
    WHERE ${isPubliclyListed(bind('now', 'timestamptz'))} AND ${buildFilters(shape, bind)}
      AND ${shape.hasTsquery ? matchesTsquery(bind) : sql`true`}`;
}

/** Scans each searched product's listings in index order, and merges the scans. */
function scanProducts(shape: QueryShape, bind: Bind): Fragment {
  const listingMatches = sql`(SELECT ${matchesTsquery(bind)} FROM listings WHERE id = product_listings.id)`;
  const source = sql`product_listings
    WHERE product_id = searched_product_id AND expires_at > ${bind('now', 'timestamptz')}
      AND ${buildFilters(shape, bind)} AND ${shape.hasTsquery ? listingMatches : sql`true`}`;
  return sql`
    SELECT DISTINCT sort_value, ranked_at, id
    FROM unnest(${bind('productIds', 'text[]')}) AS searched_product_id,
      LATERAL (${selectInOrder(shape.order, source, bind)}) AS product_matches`;
}

/** Defines `matches`, read through the GIN index. A null `maxRowCount` reads them all. */
function collectMatches(shape: QueryShape, bind: Bind, maxRowCount: number | null): Fragment {
  return sql`WITH matches AS MATERIALIZED (
    SELECT id, ranked_at, priority_until, price_xaf, map_x, map_y
    FROM ${buildListingSource(shape, bind)} LIMIT ${sql.lit(maxRowCount)}
  )`;
}

function sortMatches({ order }: QueryShape, bind: Bind): Fragment {
  return selectInOrder(order === 'nearby' ? 'nearest' : order, sql`matches WHERE true`, bind);
}

function selectCandidates(shape: QueryShape, bind: Bind): Fragment {
  const { hasProducts, hasTsquery, order } = shape;
  if (hasProducts && !hasTsquery) return scanProducts(shape, bind);
  if (hasProducts && order !== 'nearest') {
    // PostgreSQL runs only the branch whose condition holds.
    const isComplete = sql`(SELECT count(*) <= ${sql.lit(MAX_SORTED_MATCHES)} FROM matches)`;
    return sql`${collectMatches(shape, bind, MAX_SORTED_MATCHES + 1)}
      SELECT * FROM (${sortMatches(shape, bind)}) AS sorted WHERE ${isComplete}
      UNION ALL SELECT * FROM (${scanProducts(shape, bind)} OFFSET 0) AS scanned WHERE NOT ${isComplete}`;
  }
  // Words correlate with price and place, so a scan in those orders could pass most listings
  // before its first match.
  if (hasTsquery && order !== 'newest') {
    return sql`${collectMatches(shape, bind, null)} ${sortMatches(shape, bind)}`;
  }
  return selectInOrder(order, buildListingSource(shape, bind), bind);
}

/** Selects the sort keys of one page. */
export function selectPageKeys(shape: QueryShape, bind: Bind): RawBuilder<SortKey> {
  return sql`(
    SELECT * FROM (${selectCandidates(shape, bind)}) AS candidates ${limitToPage(shape.order)}
  )`;
}

/** The best index for a price range, or for words without a product, depends on their values. */
export function canReusePlan({ hasProducts, hasTsquery, order, filterNames }: QueryShape): boolean {
  if (hasTsquery && !hasProducts && order === 'newest') return false;
  return !filterNames.includes('priceMin') && !filterNames.includes('priceMax');
}
