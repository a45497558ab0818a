import { lockUser } from '@luumo/server/modules/accounts/users';
import { expect } from 'vitest';

import type { Account } from '../../dev/apiClient';
import type { Stack } from '../../dev/stack';

async function countBlockedQueries({ app }: Stack) {
  const { rowCount } = await app.context.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

/** Holds the user's lock until each operation, started in order, waits for a lock. */
export async function raceBehindUserLock(
  stack: Stack,
  { user }: Account,
  operations: (() => Promise<unknown>)[],
) {
  const results = [];
  await stack.app.context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    for (const startOperation of operations) {
      results.push(startOperation());
      await expect.poll(() => countBlockedQueries(stack), { timeout: 10_000 }).toBe(results.length);
    }
  });
  await Promise.all(results);
}
