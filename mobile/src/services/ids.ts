import { getRandomBytes } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';

/** A client-made id, which makes a retried write idempotent. Hermes has no random source. */
export function generateId(): string {
  return createUuid({ random: getRandomBytes(16) });
}
