import type pg from 'pg';

/**
 * Wraps `pool` for Socket.IO's adapter, which mishandles the loss of its LISTEN connection in two
 * ways. It never releases the lost connection, and if the loss interrupts the LISTEN statement it
 * reconnects twice. `onReconnect` runs each time that the connection is replaced.
 */
export function createAdapterPool(pool: pg.Pool, onReconnect: () => void): pg.Pool {
  let hasConnected = false;
  let isConnectionTaken = false;

  async function connect(): Promise<pg.PoolClient> {
    // A duplicate attempt stays pending, because the adapter would retry a rejection forever.
    if (isConnectionTaken) return new Promise(() => undefined);
    isConnectionTaken = true;
    const client = await pool.connect().catch((error: unknown) => {
      isConnectionTaken = false;
      throw error;
    });
    client.once('end', () => {
      isConnectionTaken = false;
      client.release(true);
    });
    if (hasConnected) onReconnect();
    hasConnected = true;
    return client;
  }

  // The adapter calls no other method.
  return { connect, query: pool.query.bind(pool) } as pg.Pool;
}
