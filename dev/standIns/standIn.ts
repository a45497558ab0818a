import { setTimeout } from 'node:timers/promises';

import { fastify, type FastifyInstance } from 'fastify';

/** A local server that speaks the protocol of an external system. */
export interface StandIn {
  url: string;
  /** While false, it fails every request as the real system does in an outage. */
  isAvailable: boolean;
  close(): Promise<void>;
}

export interface HttpStandIn extends StandIn {
  /** Requests whose path matches are dropped unprocessed. */
  droppedPaths?: RegExp;
  /** Requests whose path matches are processed, and their responses are held back. */
  stalledPaths?: RegExp;
  /** The number of processed requests by route pattern. */
  requestCounts: Map<string, number>;
}

/** A received email or SMS. */
export interface InboxMessage {
  to: string;
  text: string;
}

const STALL_POLL_INTERVAL_MS = 20;

export async function startHttpStandIn(
  registerRoutes: (server: FastifyInstance) => void,
): Promise<HttpStandIn> {
  const server = fastify({ forceCloseConnections: true });
  const standIn: HttpStandIn = {
    url: '',
    isAvailable: true,
    requestCounts: new Map(),
    close: () => server.close(),
  };
  server.addHook('onRequest', ({ url, socket, routeOptions }, _reply, done) => {
    if (!standIn.isAvailable || standIn.droppedPaths?.test(url)) {
      socket.destroy();
      return;
    }
    const route = routeOptions.url ?? url;
    standIn.requestCounts.set(route, (standIn.requestCounts.get(route) ?? 0) + 1);
    done();
  });
  server.addHook('onSend', async ({ url, socket }) => {
    while (standIn.stalledPaths?.test(url) && !socket.destroyed) {
      await setTimeout(STALL_POLL_INTERVAL_MS);
    }
  });
  registerRoutes(server);
  standIn.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return standIn;
}
