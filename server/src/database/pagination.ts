import { PAGE_SIZE, type Page } from '@luumo/contract/common';
import { sql, type Expression, type SqlBool } from 'kysely';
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

type KeysetCondition = (
  timestampColumn: string,
  idColumn: string,
  cursor: string | undefined,
) => Expression<SqlBool>;

function createKeysetCondition(operator: '<' | '>'): KeysetCondition {
  return (timestampColumn, idColumn, cursor) => {
    if (!cursor) return sql.lit(true);
    const [timestamp, id] = decodeCursor(cursor, timestampKeySchema);
    return sql`(${sql.ref(timestampColumn)}, ${sql.ref(idColumn)}) ${sql.raw(operator)} (${timestamp}, ${id})`;
  };
}

/** For a list ordered by a timestamp and then an id, both descending. */
export const isOlderThanCursor = createKeysetCondition('<');

/** For a list ordered by a timestamp and then an id, both ascending. */
export const isNewerThanCursor = createKeysetCondition('>');
