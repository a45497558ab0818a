import type { ClientToServerEvents, ServerToClientEvents } from '@luumo/contract/socketEvents';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';

interface SocketData {
  sessionId: string;
}

export type SocketServer = Server<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;
export type ClientSocket = Socket<
  ClientToServerEvents,
  ServerToClientEvents,
  DefaultEventsMap,
  SocketData
>;

// The transport closes a connection past this size. It exceeds MAX_JSON_BYTES, so that an
// oversized event can be refused with an acknowledgement instead.
const MAX_FRAME_BYTES = 1024 * 1024;

export function createSocketServer(pool: pg.Pool, logger: Logger): SocketServer {
  return new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    cors: { origin: '*' },
    adapter: createAdapter(pool, {
      errorHandler: (error) => {
        logger.warn({ err: error }, 'Socket.IO adapter query failed');
      },
    }),
  });
}
