import {
  ERRORS,
  isErrorCode,
  type ErrorCode,
  type ErrorResponse,
  type FieldErrors,
} from '@luumo/contract/errors';

import { isDatabaseOutage } from './database/outages';

interface AppErrorOptions extends ErrorOptions {
  fields?: FieldErrors;
  retryAfterSeconds?: number;
}

function formatMessage(code: ErrorCode, fields: FieldErrors | undefined): string {
  if (!fields) return ERRORS[code][1];
  return Object.entries(fields)
    .map(([field, fieldCode]) => `${field}: ${ERRORS[fieldCode][1]}`)
    .join(' ');
}

/** An expected failure, which the client receives with its code. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly fields: FieldErrors | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, options: AppErrorOptions = {}) {
    super(formatMessage(code, options.fields), options);
    this.code = code;
    this.statusCode = ERRORS[code][0];
    this.fields = options.fields;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }

  toResponse(): ErrorResponse {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  return new AppError(isDatabaseOutage(error) ? 'service_unavailable' : 'internal_error');
}

export function createFieldError(field: string, code: ErrorCode): AppError {
  return new AppError('validation_failed', { fields: { [field]: code } });
}

/** Keeps the first schema issue of each top-level field. */
export function createValidationError(
  issues: readonly { path: PropertyKey[]; message: string }[],
): AppError {
  const fields: FieldErrors = {};
  for (const { path, message } of issues) {
    fields[String(path[0] ?? 'body')] ??= isErrorCode(message) ? message : 'invalid_value';
  }
  return new AppError('validation_failed', { fields });
}
