import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

const DRAIN_TIMEOUT_MS = 30_000;

/**
 * Bounds `server.close()`, which would wait for the slowest upload, and for connections that
 * browsers and proxies open in advance and may never use.
 */
export function registerConnectionDraining(server: FastifyInstance): void {
  const sockets = new Set<Socket>();
  server.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });

  server.addHook('preClose', (done) => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    setTimeout(() => {
      for (const socket of sockets) socket.destroy();
    }, DRAIN_TIMEOUT_MS).unref();
    done();
  });
}
