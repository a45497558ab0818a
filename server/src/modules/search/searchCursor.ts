import type { SortOrder } from '@luumo/contract/search';
import { z } from 'zod';

import { decodeCursor } from '../../database/pagination';
import { AppError } from '../../errors';
import type { SortKey } from './sql/queryShape';

export interface SearchCursor extends SortKey {
  /** The first page dropped the search's details, so the later pages must drop them too. */
  isRelaxed: boolean;
}

/** Above every price and distance, and within PostgreSQL's integer range. */
const MAX_SORT_VALUE = 2_000_000_000;

const cursorKeySchema = z.tuple([
  z.string(),
  z.number().min(0).max(MAX_SORT_VALUE),
  // PostgreSQL has no year 0, which ISO 8601 allows.
  z.iso.datetime().regex(/^[1-9]/),
  z.uuid(),
  z.boolean(),
]);

export function getCursorKey(
  sort: SortOrder,
  { sortValue, rankedAt, id }: SortKey,
  isRelaxed: boolean,
): z.infer<typeof cursorKeySchema> {
  return [sort, sortValue, rankedAt, id, isRelaxed];
}

/** Without a cursor, returns a key that precedes every listing, so all pages share one statement. */
export function parseSearchCursor(sort: SortOrder, cursor: string | undefined): SearchCursor {
  if (!cursor) {
    return {
      sortValue: sort === 'price_desc' ? MAX_SORT_VALUE : -1,
      rankedAt: 'infinity',
      id: '00000000-0000-0000-0000-000000000000',
      isRelaxed: false,
    };
  }
  const [cursorSort, sortValue, rankedAt, id, isRelaxed] = decodeCursor(cursor, cursorKeySchema);
  if (cursorSort !== sort) throw new AppError('cursor_invalid');
  return { sortValue, rankedAt, id, isRelaxed };
}
