import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import compress from '@fastify/compress';
import { MAX_JSON_BYTES } from '@luumo/contract/limits';
import createSerializer, { type Schema } from 'fast-json-stringify';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { AppContext } from '../context';
import { AppError, createValidationError } from '../errors';
import { authorizeRequest, type ViewerLookup } from './access';
import { registerConnectionDraining } from './connectionDraining';
import { handleError } from './errorHandler';
import { registerOpenApi } from './openApi';
import { registerResponseHeaders } from './responseHeaders';

const TIMEOUT_CHECK_INTERVAL_MS = 1000;

export type HttpServer = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export async function createHttpServer(
  { settings, logger }: AppContext,
  findViewer: ViewerLookup,
): Promise<HttpServer> {
  const loggerInstance: FastifyBaseLogger = logger;
  const requestTimeout = settings.REQUEST_TIMEOUT_MS;
  const server = fastify({
    loggerInstance,
    // URLs hold search words and callback secrets.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout,
    connectionTimeout: Math.ceil(requestTimeout / 3),
    // Node derives its timeout for the headers from this `requestTimeout`.
    http: { requestTimeout, connectionsCheckingInterval: TIMEOUT_CHECK_INTERVAL_MS },
    // A request that arrives on an open connection during shutdown is served.
    return503OnClosing: false,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: handleError,
  });

  server.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    const result = schema.safeParse(input);
    return result.success
      ? { value: result.data }
      : { error: createValidationError(result.error.issues) };
  });
  // The serializer writes only the fields of the response schema, so private columns cannot leak.
  server.setSerializerCompiler<z.ZodType>(({ schema }) =>
    createSerializer(z.toJSONSchema(schema, { target: 'openapi-3.0' }) as Schema),
  );
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new AppError('not_found');
  });

  registerConnectionDraining(server);
  await registerResponseHeaders(server, settings);
  await server.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // A page of JSON is a few kilobytes, for which a stream or a larger window only costs time.
    syncThreshold: MAX_JSON_BYTES,
    zlibOptions: { level: 3, windowBits: 13, memLevel: 6, chunkSize: 2048 },
  });

  server.decorateRequest('viewer', null);
  server.addHook('onRequest', (request) => authorizeRequest(request, findViewer));
  await registerOpenApi(server);
  return server.withTypeProvider<ZodTypeProvider>();
}
