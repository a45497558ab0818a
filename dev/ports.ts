import { randomInt } from 'node:crypto';

import getPort from 'get-port';

/** Stays below the ephemeral range, from which an outgoing connection could take the port first. */
export function findFreePort(): Promise<number> {
  return getPort({ port: randomInt(11_000, 32_000) });
}
