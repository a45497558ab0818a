import { z } from 'zod';

import { idSchema, timestampSchema, type Timestamp } from './common';
import type { ErrorCode } from './errors';
import type { Listing } from './listings';
import {
  EXTENSION_DAYS,
  EXTRA_PHOTO_LIMIT,
  PREMIUM_OPTION_CREDITS,
  PREMIUM_OPTIONS,
  PRIORITY_DAYS,
  type PremiumOption,
} from './pricing';

const DAY_MS = 24 * 60 * 60 * 1000;

export const boostCreateSchema = z
  .object({
    id: idSchema.optional(),
    options: z
      .array(z.enum(PREMIUM_OPTIONS, 'options_invalid'), 'options_invalid')
      .min(1, 'options_invalid')
      .refine((options) => new Set(options).size === options.length, 'options_invalid'),
    partnerProfileId: idSchema.optional().describe('Required with the option partner_reco'),
  })
  .refine(
    ({ options, partnerProfileId }) => !options.includes('partner_reco') || partnerProfileId,
    {
      path: ['partnerProfileId'],
      error: 'boost_partner_required',
    },
  );
export type BoostCreate = z.infer<typeof boostCreateSchema>;

export const boostSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  options: z.array(z.enum(PREMIUM_OPTIONS)),
  credits: z.number(),
  createdAt: timestampSchema,
});
export type Boost = z.infer<typeof boostSchema>;

export function sumOptionCredits(options: readonly PremiumOption[]): number {
  return options.reduce((total, option) => total + PREMIUM_OPTION_CREDITS[option], 0);
}

/** Why `option` cannot be bought together with `options`, or undefined if it can. */
export function findOptionConflict(
  { status, photoLimit }: Pick<Listing, 'status' | 'photoLimit'>,
  option: PremiumOption,
  options: readonly PremiumOption[],
): ErrorCode | undefined {
  if (status === 'sold' || status === 'hidden') return 'boost_listing_closed';
  if (option === 'extra_images') {
    return photoLimit >= EXTRA_PHOTO_LIMIT ? 'extra_images_owned' : undefined;
  }
  if (status === 'draft') return 'boost_listing_unpublished';
  if (status === 'expired' && !options.includes('extend_duration')) return 'boost_listing_expired';
  return undefined;
}

export interface Period {
  startsAt: Timestamp;
  endsAt: Timestamp;
}

/** A period that starts at `currentEnd`, or at `now` if that has passed. */
function appendPeriod(currentEnd: Timestamp | null, days: number, now: Timestamp): Period {
  const startsAt = currentEnd !== null && currentEnd > now ? currentEnd : now;
  return { startsAt, endsAt: new Date(Date.parse(startsAt) + days * DAY_MS).toISOString() };
}

export interface BoostSchedule {
  priority: Period | undefined;
  extension: Period | undefined;
  expiresAt: Timestamp;
  isExpiryMovedByPriority: boolean;
}

/** The dates that `options` give a listing. The app previews them, and the server applies them. */
export function computeBoostSchedule(
  listing: Pick<Listing, 'expiresAt' | 'priorityUntil'>,
  options: readonly PremiumOption[],
  now: Timestamp,
): BoostSchedule {
  const priority = options.includes('priority')
    ? appendPeriod(listing.priorityUntil, PRIORITY_DAYS, now)
    : undefined;
  const extension = options.includes('extend_duration')
    ? appendPeriod(listing.expiresAt, EXTENSION_DAYS, now)
    : undefined;
  const expiresAt = extension?.endsAt ?? listing.expiresAt;
  return priority && priority.endsAt > expiresAt
    ? { priority, extension, expiresAt: priority.endsAt, isExpiryMovedByPriority: true }
    : { priority, extension, expiresAt, isExpiryMovedByPriority: false };
}
