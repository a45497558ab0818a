import { z } from 'zod';

import { ACCOUNT_ERRORS } from './errors/accounts';
import { CHAT_ERRORS } from './errors/chat';
import { CORE_ERRORS } from './errors/core';
import { DISCOVERY_ERRORS } from './errors/discovery';
import { LISTING_ERRORS } from './errors/listings';
import { MODERATION_ERRORS } from './errors/moderation';
import { MONEY_ERRORS } from './errors/money';
import { RATE_LIMIT_ERRORS } from './errors/rateLimits';
import { TRUST_ERRORS } from './errors/trust';

/**
 * The closed list of error codes, each with its HTTP status and English message. A schema names a
 * code as its issue message, and the app translates codes.
 */
export const ERRORS = {
  ...CORE_ERRORS,
  ...RATE_LIMIT_ERRORS,
  ...ACCOUNT_ERRORS,
  ...LISTING_ERRORS,
  ...MONEY_ERRORS,
  ...CHAT_ERRORS,
  ...TRUST_ERRORS,
  ...MODERATION_ERRORS,
  ...DISCOVERY_ERRORS,
} satisfies Record<string, readonly [statusCode: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;
export type FieldErrors = Record<string, ErrorCode>;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERRORS, value);
}

const errorCodeSchema = z.enum(Object.keys(ERRORS).filter(isErrorCode));

export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), errorCodeSchema).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
