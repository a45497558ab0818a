import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { stringify } from 'csv-stringify';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connection';
import { CommandError } from './commandError';

/** Calendar dates in Cameroon. Both ends are included. */
export interface DateRange {
  from?: string;
  to?: string;
}

const CSV_COLUMNS = {
  id: 'order_id',
  createdAt: 'created_at',
  settledAt: 'settled_at',
  status: 'status',
  operator: 'operator',
  amountXaf: 'amount_xaf',
  credits: 'credits',
  providerRef: 'provider_ref',
  receiptId: 'receipt_id',
};

function toLocalTime(column: string): RawBuilder<unknown> {
  return sql`(${sql.ref(column)} AT TIME ZONE 'Africa/Douala')`;
}

function formatLocalTime(column: string): RawBuilder<string | null> {
  return sql`to_char(${toLocalTime(column)}, 'YYYY-MM-DD HH24:MI:SS')`;
}

/** Writes the orders created in the range, oldest first, without names or phone numbers. */
export async function exportOrders(
  database: Database,
  { from, to }: DateRange,
  output: Writable,
): Promise<void> {
  if (from && to && from > to) throw new CommandError(`--from ${from} is after --to ${to}.`);
  const creationDate = sql<string>`${toLocalTime('orders.createdAt')}::date`;
  const orders = await database
    .selectFrom('orders')
    .select(['id', 'status', 'operator', 'amountXaf', 'credits', 'providerRef', 'receiptId'])
    .select(formatLocalTime('createdAt').as('createdAt'))
    .select(formatLocalTime('settledAt').as('settledAt'))
    .where((eb) => eb.between(creationDate, from ?? '-infinity', to ?? 'infinity'))
    .orderBy('orders.createdAt')
    .execute();
  await pipeline(
    orders,
    stringify({ header: true, columns: CSV_COLUMNS, escape_formulas: true }),
    output,
  );
}
