import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { AppSettings } from '../settings';

export async function registerResponseHeaders(
  server: FastifyInstance,
  { SENTRY_DSN }: AppSettings,
): Promise<void> {
  const crashReportOrigins = SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [];
  const setSecurityHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      // The web app reads picked photos through data: and blob: URLs.
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:', ...crashReportOrigins],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  server.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });

  // Sessions are bearer tokens and never cookies, so any origin may call the API.
  await server.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });

  server.addHook('onSend', (_request, reply, payload, done) => {
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A connection that stayed open after its last response would delay the shutdown.
    if (!server.server.listening) reply.header('connection', 'close');
    done(null, payload);
  });
}
