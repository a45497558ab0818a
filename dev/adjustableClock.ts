import type { Clock } from '@luumo/server/adapters/clock';
import { milliseconds, type Duration } from 'date-fns';

export interface AdjustableClock extends Clock {
  /** A negative duration moves the clock back. */
  advance(duration: Duration): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    advance(duration) {
      offsetMs += milliseconds(duration);
    },
  };
}
