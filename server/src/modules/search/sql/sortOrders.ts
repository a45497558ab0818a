// Each select function takes `source`, a table with its WHERE clause, and returns the sort keys of
// the page after the cursor.
import { sql } from 'kysely';

import { PAGE_ROW_LIMIT } from '../../../database/pagination';
import type { Bind, Fragment, QueryShape } from './queryShape';

const NEARBY_POSITION_COUNT = 300;

export function getOrderBy(order: QueryShape['order']): Fragment {
  if (order === 'price_asc') return sql`sort_value, id`;
  if (order === 'price_desc') return sql`sort_value DESC, id DESC`;
  return sql`sort_value, ranked_at DESC, id DESC`;
}

export function limitToPage(order: QueryShape['order']): Fragment {
  return sql`ORDER BY ${getOrderBy(order)} LIMIT ${sql.lit(PAGE_ROW_LIMIT)}`;
}

/** The keyset condition for a given `sortValue`, in a form that an index can seek to. */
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
    ${limitToPage('newest')}`;
  return sql`
    (${selectTier(0, sql`priority_until > ${now}`)})
    UNION ALL (${selectTier(1, sql`(priority_until IS NULL OR priority_until <= ${now})`)})`;
}

function selectByPrice(order: 'price_asc' | 'price_desc', source: Fragment, bind: Bind): Fragment {
  return sql`
    SELECT price_xaf AS sort_value, ranked_at, id
    FROM ${source} AND (price_xaf, id) ${order === 'price_asc' ? sql`>` : sql`<`}
      (${bind('afterSortValue', 'float8')}::integer, ${bind('afterId', 'uuid')})
    ${limitToPage(order)}`;
}

function getDistance(bind: Bind): Fragment {
  const origin = sql`point(${bind('mapX', 'integer')}, ${bind('mapY', 'integer')})`;
  return sql`(point(map_x, map_y) <-> ${origin})`;
}

/** Sorts every match by distance, which suits few matches. OFFSET 0 computes each distance once. */
function selectNearest(source: Fragment, bind: Bind): Fragment {
  return sql`
    SELECT * FROM (
      SELECT ${getDistance(bind)} AS sort_value, ranked_at, id FROM ${source} OFFSET 0
    ) AS distances
    WHERE ${isAfterCursor(sql`sort_value`, bind)}
    ${limitToPage('nearest')}`;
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
      ORDER BY ranked_at DESC, id DESC LIMIT ${sql.lit(PAGE_ROW_LIMIT)}
    ) AS position_matches
    ${limitToPage('nearby')}`;
}

export function selectInOrder(order: QueryShape['order'], source: Fragment, bind: Bind): Fragment {
  if (order === 'newest') return selectNewest(source, bind);
  if (order === 'nearest') return selectNearest(source, bind);
  if (order === 'nearby') return selectNearby(source, bind);
  return selectByPrice(order, source, bind);
}
