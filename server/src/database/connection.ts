import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Selectable,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { BaseLogger } from 'pino';

import { createPreparingPool } from './preparedStatements';
import type { Tables } from './tables';

/** Either the pool or an open transaction. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;
export type Row<TableName extends keyof Tables> = Selectable<Tables[TableName]>;

const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection must prepare every statement again.
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// PostgreSQL then releases the locks of an instance whose machine failed inside a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** Rewrites `2027-01-08 09:30:00.5+00` as text, which is several times faster than a Date. */
function parseTimestamp(text: string): string {
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

// Rows arrive in the contract's types: counts and sums as numbers, instants as ISO strings.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);

export function createPool(
  databaseUrl: string,
  poolSize: number,
  logger: Pick<BaseLogger, 'warn'>,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // A high cost estimate would otherwise start a JIT compilation that outlasts any of our queries.
    options: '-c TimeZone=UTC -c jit=off',
    types,
  });
  // Without both listeners, a dropped connection is an unhandled error that ends the process.
  const logConnectionError = (error: Error): void => {
    logger.warn({ err: error }, 'PostgreSQL connection failed');
  };
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin()],
  });
}
