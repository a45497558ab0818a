import { createHmac } from 'node:crypto';

/** HMAC-SHA-256, for values with too few possibilities to store under a plain hash. */
export function computeKeyedHash(secretKey: string, value: string): string {
  return createHmac('sha256', secretKey).update(value).digest('base64url');
}
