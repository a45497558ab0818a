import type { Timestamp } from '@luumo/contract/common';
import type { Duration } from 'date-fns';
import { milliseconds } from 'date-fns/milliseconds';

/** A day is always 24 hours here, whatever the time zone of the host. */
export function addDuration(timestamp: Timestamp, duration: Duration): Timestamp {
  return new Date(Date.parse(timestamp) + milliseconds(duration)).toISOString();
}

export function subtractDuration(timestamp: Timestamp, duration: Duration): Timestamp {
  return new Date(Date.parse(timestamp) - milliseconds(duration)).toISOString();
}
