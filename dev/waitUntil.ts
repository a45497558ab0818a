import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>,
  timeoutMs = 45_000,
): Promise<void> {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
