import type { Timestamp } from '@luumo/contract/common';
import type { SearchQuery, SortOrder } from '@luumo/contract/search';
import { sql, type RawBuilder } from 'kysely';

import { PAGE_ROW_LIMIT } from '../../database/pagination';
import type { BindParameter } from '../../database/preparedQuery';
import { isPubliclyListed } from '../listings/visibility';

type Fragment = RawBuilder<unknown>;

export interface SearchValues extends SearchQuery {
  now: Timestamp;
  productIds: string[];
  tsquery: string;
  mapX: number;
  mapY: number;
  afterSortValue: number;
  afterRankedAt: Timestamp;
  afterId: string;
}

type Bind = BindParameter<SearchValues>;

export const FILTER_CONDITIONS = {
  category: (bind) => sql`category_id = ${bind('category', 'text')}`,
  region: (bind) => sql`region = ${bind('region', 'region')}`,
  excludeRegion: (bind) => sql`region <> ${bind('excludeRegion', 'region')}`,
  priceMin: (bind) => sql`price_xaf >= ${bind('priceMin', 'integer')}`,
  priceMax: (bind) => sql`price_xaf <= ${bind('priceMax', 'integer')}`,
  recommended: () => sql`is_recommended`,
} satisfies Record<string, (bind: Bind) => Fragment>;

export type FilterName = keyof typeof FILTER_CONDITIONS;

/** Everything that decides the SQL text of a search. */
export interface QueryShape {
  /** No keywords, only products, or keywords that need the GIN index. */
  source: 'all' | 'products' | 'terms';
  /** `nearby` is the nearest sort, limited to the NEARBY_POSITION_COUNT closest positions. */
  order: SortOrder | 'nearby';
  filterNames: FilterName[];
}

const NEARBY_POSITION_COUNT = 300;
const ROW_LIMIT = sql.lit(PAGE_ROW_LIMIT);

/** Returns the FROM and WHERE clauses of the public listings that match. */
function buildSource({ source, filterNames }: QueryShape, bind: Bind): Fragment {
  const now = bind('now', 'timestamptz');
  const base = {
    all: sql`listings WHERE ${isPubliclyListed(now)}`,
    terms: sql`listings WHERE ${isPubliclyListed(now)} AND search_terms @@ ${bind('tsquery', 'tsquery')}`,
    products: sql`product_listings WHERE product_id = searched_product_id AND expires_at > ${now}`,
  }[source];
  return sql.join([base, ...filterNames.map((name) => FILTER_CONDITIONS[name](bind))], sql` AND `);
}

/** The keyset condition within one sort value, in a form that an index can seek to. */
function isAfterCursor(sortValue: Fragment, bind: Bind): Fragment {
  const afterSortValue = bind('afterSortValue', 'float8');
  return sql`${sortValue} >= ${afterSortValue} AND (ranked_at, id) < (
    CASE WHEN ${sortValue} = ${afterSortValue}
      THEN ${bind('afterRankedAt', 'timestamptz')} ELSE 'infinity' END,
    ${bind('afterId', 'uuid')}
  )`;
}

/** `priority_until > now` cannot be an index key, so each tier is a scan of its own. */
function selectNewest(source: Fragment, bind: Bind): Fragment {
  const now = bind('now', 'timestamptz');
  const selectTier = (tier: number, condition: Fragment): Fragment => sql`
    SELECT ${sql.lit(tier)} AS sort_value, ranked_at, id
    FROM ${source} AND ${condition} AND ${isAfterCursor(sql.lit(tier), bind)}
    ORDER BY ranked_at DESC, id DESC LIMIT ${ROW_LIMIT}`;
  return sql`
    (${selectTier(0, sql`priority_until > ${now}`)})
    UNION ALL (${selectTier(1, sql`(priority_until IS NULL OR priority_until <= ${now})`)})`;
}

function selectByPrice(source: Fragment, bind: Bind, isAscending: boolean): Fragment {
  const [operator, direction] = isAscending ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];
  return sql`
    SELECT price_xaf AS sort_value, ranked_at, id
    FROM ${source} AND (price_xaf, id) ${operator}
      (${bind('afterSortValue', 'float8')}::integer, ${bind('afterId', 'uuid')})
    ORDER BY price_xaf ${direction}, id ${direction} LIMIT ${ROW_LIMIT}`;
}

function getDistance(bind: Bind): Fragment {
  return sql`(point(map_x, map_y) <-> point(${bind('mapX', 'integer')}, ${bind('mapY', 'integer')}))`;
}

/** Sorts every match by distance, which suits few matches. */
function selectNearest(source: Fragment, bind: Bind): Fragment {
  return sql`
    SELECT * FROM (
      SELECT ${getDistance(bind)} AS sort_value, ranked_at, id FROM ${source} OFFSET 0
    ) AS matches
    WHERE ${isAfterCursor(sql`sort_value`, bind)}
    ORDER BY sort_value, ranked_at DESC, id DESC LIMIT ${ROW_LIMIT}`;
}

/** Visits positions by distance until the page is full, which suits many matches. */
function selectNearby(source: Fragment, bind: Bind): Fragment {
  return sql`
    SELECT sort_value, ranked_at, id
    FROM (
      SELECT ${getDistance(bind)} AS sort_value, map_x, map_y FROM map_positions
      WHERE ${getDistance(bind)} >= ${bind('afterSortValue', 'float8')}
      ORDER BY sort_value FETCH FIRST ${sql.lit(NEARBY_POSITION_COUNT)} ROWS WITH TIES
    ) AS positions,
    LATERAL (
      SELECT ranked_at, id
      FROM ${source} AND map_x = positions.map_x AND map_y = positions.map_y
        AND ${isAfterCursor(sql`sort_value`, bind)}
      ORDER BY ranked_at DESC, id DESC LIMIT ${ROW_LIMIT}
    ) AS matches
    ORDER BY sort_value, ranked_at DESC, id DESC LIMIT ${ROW_LIMIT}`;
}

function selectInOrder(shape: QueryShape, bind: Bind): Fragment {
  const source = buildSource(shape, bind);
  if (shape.order === 'newest') return selectNewest(source, bind);
  if (shape.order === 'nearest') return selectNearest(source, bind);
  if (shape.order === 'nearby') return selectNearby(source, bind);
  // Words correlate with price, so a scan in price order may pass most listings before its first
  // match. OFFSET 0 makes PostgreSQL collect the matches first.
  const collected = sql`(SELECT price_xaf, ranked_at, id FROM ${source} OFFSET 0) AS matches WHERE true`;
  return selectByPrice(
    shape.source === 'terms' ? collected : source,
    bind,
    shape.order === 'price_asc',
  );
}

export function getOrderBy({ order }: QueryShape): Fragment {
  if (order === 'price_asc') return sql`sort_value, id`;
  if (order === 'price_desc') return sql`sort_value DESC, id DESC`;
  return sql`sort_value, ranked_at DESC, id DESC`;
}

/** The position of a listing in a sort order. `sortValue` is its tier, price or distance. */
export interface SortKey {
  sortValue: number;
  rankedAt: Timestamp;
  id: string;
}

/** Selects the sort keys of one page. */
export function selectPageKeys(shape: QueryShape, bind: Bind): RawBuilder<SortKey> {
  const matches = sql`(${selectInOrder(shape, bind)}) AS matches`;
  const productIds = bind('productIds', 'text[]');
  const from =
    shape.source === 'products'
      ? sql`unnest(${productIds}) AS searched_product_id, LATERAL ${matches}`
      : matches;
  return sql`(
    SELECT DISTINCT sort_value, ranked_at, id FROM ${from}
    ORDER BY ${getOrderBy(shape)} LIMIT ${ROW_LIMIT}
  )`;
}
