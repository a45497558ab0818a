import { fastify, type FastifyInstance } from 'fastify';

/** A local server that speaks the protocol of an external system. */
export interface StandIn {
  url: string;
  /** While false, it fails every request as the real system does in an outage. */
  isAvailable: boolean;
  close(): Promise<void>;
}

/** A received email or SMS. */
export interface InboxMessage {
  to: string;
  text: string;
}

export async function startHttpStandIn(
  registerRoutes: (server: FastifyInstance) => void,
): Promise<StandIn> {
  const server = fastify({ forceCloseConnections: true });
  const standIn: StandIn = { url: '', isAvailable: true, close: () => server.close() };
  server.addHook('onRequest', (request, _reply, done) => {
    if (standIn.isAvailable) done();
    else request.socket.destroy();
  });
  registerRoutes(server);
  standIn.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return standIn;
}
