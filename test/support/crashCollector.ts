import { fastify } from 'fastify';

/** A loopback server that receives what the Sentry SDK sends to its `dsn`. */
export async function startCrashCollector() {
  const envelopes: string[] = [];
  const server = fastify({ forceCloseConnections: true });
  server.post<{ Body: string }>('/api/1/envelope/', ({ body }, reply) => {
    envelopes.push(body);
    return reply.header('access-control-allow-origin', '*').send({});
  });
  const { host } = new URL(await server.listen({ host: '127.0.0.1', port: 0 }));
  return {
    dsn: `http://public@${host}/1`,
    envelopes,
    /** An envelope has one JSON value a line: its headers and its items. */
    getErrorEvents: () =>
      envelopes
        .flatMap((envelope) => envelope.split('\n').map((line) => JSON.parse(line)))
        .filter((item) => 'exception' in item),
    close: () => server.close(),
  };
}

export type CrashCollector = Awaited<ReturnType<typeof startCrashCollector>>;
