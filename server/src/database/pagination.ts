import { PAGE_SIZE, type Page } from '@luumo/contract/common';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { AppError } from '../errors';

export function encodeCursor(key: readonly unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new AppError('cursor_invalid');
  }
}

/** The row limit of a paged query: the extra row shows that another page exists. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;

export function buildPage<Item>(
  rows: Item[],
  getKey: (item: Item) => readonly unknown[],
): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? encodeCursor(getKey(lastItem)) : null };
}

// PostgreSQL has no year 0, which ISO 8601 allows.
const timestampKeySchema = z.tuple([z.iso.datetime().regex(/^[1-9]/), z.uuid()]);

type QueryModifier = <Tables, Table extends keyof Tables, Output>(
  query: SelectQueryBuilder<Tables, Table, Output>,
) => SelectQueryBuilder<Tables, Table, Output>;

/** For `$call`: orders by a timestamp and an id, and limits the query to the page after `cursor`. */
type Paginator = (
  timestampColumn: string,
  idColumn: string,
  cursor: string | undefined,
) => QueryModifier;

function createPaginator(direction: 'asc' | 'desc'): Paginator {
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return (timestampColumn, idColumn, cursor) => (query) => {
    const columns = [sql.ref(timestampColumn), sql.ref(idColumn)] as const;
    const firstPage = query
      .orderBy(columns[0], direction)
      .orderBy(columns[1], direction)
      .limit(PAGE_ROW_LIMIT);
    if (!cursor) return firstPage;
    const key = decodeCursor(cursor, timestampKeySchema);
    return firstPage.where(sql<boolean>`(${sql.join(columns)}) ${operator} (${sql.join(key)})`);
  };
}

export const pageNewestFirst = createPaginator('desc');
export const pageOldestFirst = createPaginator('asc');
