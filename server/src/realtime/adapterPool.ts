import type pg from 'pg';

/**
 * Wraps `pool` for Socket.IO's adapter, which replaces a lost LISTEN connection without releasing
 * it, so that each outage would shrink the pool by one. `onReconnect` runs at each replacement.
 */
export function createAdapterPool(pool: pg.Pool, onReconnect: () => void): pg.Pool {
  let hasConnected = false;

  async function connect(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    client.once('end', () => client.release(true));
    if (hasConnected) onReconnect();
    hasConnected = true;
    return client;
  }

  // The adapter calls no other method.
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}
