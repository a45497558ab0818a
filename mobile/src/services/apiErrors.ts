import {
  isErrorCode,
  type ErrorCode,
  type ErrorResponse,
  type FieldErrors,
} from '@luumo/contract/errors';
import { isAxiosError } from 'axios';

export type FailureCode = ErrorCode | 'network_failed';

function getErrorBody(error: unknown): ErrorResponse['error'] | undefined {
  return isAxiosError<Partial<ErrorResponse> | null>(error)
    ? error.response?.data?.error
    : undefined;
}

export function getFieldErrors(error: unknown): FieldErrors {
  return getErrorBody(error)?.fields ?? {};
}

/** The most specific code of a failure: that of its first field, else that of the response. */
export function getFailureCode(error: unknown): FailureCode {
  if (!isAxiosError(error)) return 'internal_error';
  if (!error.response) return 'network_failed';
  const code = Object.values(getFieldErrors(error))[0] ?? getErrorBody(error)?.code;
  return isErrorCode(code) ? code : 'service_unavailable';
}

export function isRetryable(error: unknown): boolean {
  return isAxiosError(error) && (!error.response || error.response.status >= 500);
}
