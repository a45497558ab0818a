import { setTimeout } from 'node:timers/promises';

import { createPool } from '@luumo/server/database/connection';
import { createLogger } from '@luumo/server/logger';
import { createAdapterPool } from '@luumo/server/realtime/adapterPool';
import { createSocketServer } from '@luumo/server/realtime/socketServer';
import { expect, vi } from 'vitest';

import { test } from './processTest';

// The adapter reconnects after one to three seconds.
const RECONNECTION_PERIOD_MS = 3500;

test('a connection lost during LISTEN is replaced by exactly one', async ({ database }) => {
  const logger = createLogger('silent');
  const pool = createPool(database.url, 5, logger);
  const client = await pool.connect();
  // The adapter requests its LISTEN connection before any other.
  vi.spyOn(pool, 'connect').mockImplementationOnce(async () => {
    client.query('SELECT pg_terminate_backend(pg_backend_pid())').catch(() => undefined);
    return client;
  });
  const onReconnect = vi.fn();
  const io = createSocketServer(createAdapterPool(pool, onReconnect), logger);
  await expect.poll(() => onReconnect).toHaveBeenCalled();
  await setTimeout(RECONNECTION_PERIOD_MS);

  expect(pool.totalCount - pool.idleCount).toBe(1);
  await io.of('/').adapter.close();
  await pool.end();
});
