import { timingSafeEqual } from 'node:crypto';

import { computeKeyedHash } from '../../keyedHash';
import type { AppSettings } from '../../settings';

function computeCallbackSecret(settings: AppSettings, orderId: string): string {
  return computeKeyedHash(settings.SECRET_KEY, `payment_callback:${orderId}`);
}

export function buildCallbackUrl(settings: AppSettings, orderId: string): string {
  const secret = computeCallbackSecret(settings, orderId);
  return `${settings.PUBLIC_URL}/payment-callbacks/${orderId}/${secret}`;
}

export function isCallbackSecretValid(
  settings: AppSettings,
  orderId: string,
  secret: string,
): boolean {
  const expected = Buffer.from(computeCallbackSecret(settings, orderId));
  const actual = Buffer.from(secret);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
