import pg from 'pg';

import { isStaleStatementError } from './preparedStatements';

// SQLSTATE: connection exception, insufficient resources, operator intervention, a database that
// is missing or refuses connections, and a primary that a failover made read-only.
const OUTAGE_SQL_STATE_PATTERN = /^(08|53|57P|3D000|55000|25006)/;
const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);
// The errors of pg itself have no code. ENOENT on connect is a missing Unix socket.
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect|^connect ENOENT/;

/** Whether `error` means that PostgreSQL is unavailable, and not that a query is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (isStaleStatementError(error)) return true;
  if (error instanceof pg.DatabaseError) return OUTAGE_SQL_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  if ('code' in error && NETWORK_ERROR_CODES.has(String(error.code))) return true;
  return DRIVER_MESSAGE_PATTERN.test(error.message);
}
