import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { AppError, convertToAppError } from '../errors';

function convertHttpError(error: FastifyError | AppError): AppError {
  if (error instanceof AppError) return error;
  if (error.statusCode === 413) return new AppError('body_too_large');
  if (error.statusCode !== undefined && error.statusCode < 500) return new AppError('bad_request');
  return convertToAppError(error);
}

export function handleError(
  error: FastifyError | AppError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const appError = convertHttpError(error);
  if (appError.statusCode >= 500) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'Request failed',
    );
  }
  if (appError.retryAfterSeconds !== undefined)
    reply.header('retry-after', appError.retryAfterSeconds);
  reply.status(appError.statusCode).type('application/json').send(appError.toResponse());
}
