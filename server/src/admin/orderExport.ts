import { writeFile } from 'node:fs/promises';

import { stringify } from 'csv-stringify/sync';
import { sql, type RawBuilder } from 'kysely';

import type { Database } from '../database/connection';
import { CommandError } from './commandError';

export interface OrderExportOptions {
  /** The path of a file that does not exist yet. */
  output: string;
  /** Calendar dates in Cameroon. Both ends are included. */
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
  { output, from, to }: OrderExportOptions,
): Promise<string> {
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
  const csv = stringify(orders, { header: true, columns: CSV_COLUMNS, escape_formulas: true });
  await writeFile(output, csv, { flag: 'wx' }).catch((error: Error) => {
    throw new CommandError(`Cannot create the --output file. ${error.message}`);
  });
  return `Orders written to ${output}: ${orders.length}.`;
}
