import { createDatabase, createPool } from '@luumo/server/database/connection';
import { isDatabaseOutage } from '@luumo/server/database/outages';
import { createLogger } from '@luumo/server/logger';
import { migrateDatabase } from '@luumo/server/migrate';
import { expect } from 'vitest';

import { findFreePort } from '../../../dev/ports';
import { test } from './processTest';

const logger = createLogger('silent');

async function withPool(url: string, usePool) {
  const pool = createPool(url, 2, logger);
  return usePool(pool).finally(() => pool.end());
}

test('simultaneous migrations of an empty database all succeed', async ({ database }) => {
  const migrations = Array.from({ length: 4 }, () =>
    withPool(database.url, (pool) =>
      migrateDatabase({ pool, logger, database: createDatabase(pool) }),
    ),
  );
  await expect(Promise.all(migrations)).resolves.toHaveLength(4);
});

test('a stopped PostgreSQL counts as an outage', async () => {
  const url = `postgresql://luumo@127.0.0.1:${await findFreePort()}/luumo`;
  await expect(withPool(url, (pool) => pool.query('SELECT 1'))).rejects.toSatisfy(isDatabaseOutage);
});

test('a faulty query does not count as an outage', async ({ database }) => {
  const query = withPool(database.url, (pool) => pool.query('SELECT 1 / 0'));
  expect(await query.catch(isDatabaseOutage)).toBe(false);
});

test.for(['UTC', 'Africa/Douala'])(
  'timestamps are ISO strings in the time zone %s',
  async (timeZone, { database }) => {
    const instants = [
      '2027-01-08T09:30:00Z',
      '2027-01-08T09:30:00.5Z',
      '2027-12-31T23:59:59.999999Z',
    ];
    const { rows } = await withPool(database.url, async (pool) => {
      await pool.query(`SET TIME ZONE '${timeZone}'`);
      return pool.query('SELECT unnest($1::timestamptz[]) AS instant', [instants]);
    });
    expect(rows).toEqual(instants.map((instant) => ({ instant: new Date(instant).toISOString() })));
  },
);
