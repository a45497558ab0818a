import type { Timestamp } from '@luumo/contract/common';

export interface Clock {
  now(): Timestamp;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
