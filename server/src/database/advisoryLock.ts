import { sql } from 'kysely';

import type { Transaction } from './connection';

/** Serialises transactions on a key that may have no row yet, such as a client-made id. */
export async function acquireAdvisoryLock(transaction: Transaction, key: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
}
