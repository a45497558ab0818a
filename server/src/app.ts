import { setImmediate } from 'node:timers/promises';

import type { Logger } from 'pino';

import type { Adapters, AppContext } from './context';
import { createDatabase, createPool } from './database/connection';
import { createHttpServer, type HttpServer } from './http/httpServer';
import { runSweeps, startWorker } from './jobs/worker';
import { migrateDatabase } from './migrate';
import { findViewer } from './modules/auth/sessions';
import { MODULES } from './modules/modules';
import { createAdapterPool } from './realtime/adapterPool';
import { createSocketServer } from './realtime/socketServer';
import type { AppSettings } from './settings';

export interface App {
  server: HttpServer;
  context: AppContext;
  runSweeps(): Promise<void>;
}

/** Builds the server for production, development and tests. `server.close()` releases everything. */
export async function buildApp(
  settings: AppSettings,
  adapters: Adapters,
  logger: Logger,
): Promise<App> {
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  const database = createDatabase(pool);
  await migrateDatabase({ database, pool, logger });

  // Closing the transports, unlike disconnecting the sockets, makes clients reconnect and fetch
  // the events that they missed, such as those broadcast while the database was unreachable.
  function closeTransports(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  const io = createSocketServer(createAdapterPool(pool, closeTransports), logger);
  const context: AppContext = { ...adapters, settings, logger, pool, database, io };
  const server = await createHttpServer(context, (token) => findViewer(context, token));

  server.addHook('preClose', (done) => {
    io.engine.close();
    done();
  });
  // onClose hooks run in reverse order, so those of the modules can still use the pool.
  server.addHook('onClose', async () => {
    await worker.stop();
    await io.of('/').adapter.close();
    // The adapter does not await its last NOTIFY, and an ending pool drops queued queries.
    await setImmediate();
    await pool.end();
  });

  for (const serverModule of MODULES) serverModule.registerRoutes?.(server, context);
  io.attach(server.server);
  const worker = await startWorker(context, MODULES);

  return { server, context, runSweeps: () => runSweeps(context, MODULES) };
}
