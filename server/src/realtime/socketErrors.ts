import type { ErrorResponse } from '@luumo/contract/errors';
import type { Logger } from 'pino';

import { AppError, convertToAppError } from '../errors';

/** Returns the body that HTTP would give for the same failure, and logs an unexpected one. */
export function handleSocketError(logger: Logger, error: unknown): ErrorResponse {
  if (error instanceof AppError) return error.toResponse();
  logger.error({ err: error }, 'Socket request failed');
  return convertToAppError(error).toResponse();
}
