import { MAX_JSON_BYTES } from '@luumo/contract/limits';
import type { ClientToServerEvents, ServerToClientEvents } from '@luumo/contract/socketEvents';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap } from 'socket.io';

import type { Viewer } from '../viewer';

interface SocketData {
  viewer: Viewer;
}

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

export function createSocketServer(pool: pg.Pool, logger: Logger): SocketServer {
  return new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_JSON_BYTES,
    cors: { origin: '*' },
    adapter: createAdapter(pool, {
      errorHandler: (error) => {
        logger.warn({ err: error }, 'Socket.IO adapter query failed');
      },
    }),
  });
}
