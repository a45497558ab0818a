import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import helmet, { strictTransportSecurity, xContentTypeOptions, xFrameOptions } from 'helmet';

import type { AppSettings } from '../settings';

// The other security headers govern documents only, and would add 600 bytes to each response.
const DATA_TYPE_PATTERN = /^(application\/json|image\/(jpeg|webp))/;
const DATA_HEADER_SETTERS = [strictTransportSecurity(), xContentTypeOptions(), xFrameOptions()];

export async function registerResponseHeaders(
  server: FastifyInstance,
  { SENTRY_DSN }: AppSettings,
): Promise<void> {
  const crashReportOrigins = SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : [];
  const setDocumentHeaders = helmet({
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

  // Sessions are bearer tokens and never cookies, so any origin may call the API.
  await server.register(cors, {
    origin: '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });

  server.addHook('onSend', (request, reply, payload, done) => {
    const isData = DATA_TYPE_PATTERN.test(String(reply.getHeader('content-type')));
    for (const setHeaders of isData ? DATA_HEADER_SETTERS : [setDocumentHeaders]) {
      setHeaders(request.raw, reply.raw, () => {});
    }
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A connection that stayed open after its last response would delay the shutdown.
    if (!server.server.listening) reply.header('connection', 'close');
    done(null, payload);
  });
}
