export const MAX_JSON_BYTES = 64 * 1024;
export const MAX_UPLOAD_BYTES = 15 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 60_000_000;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 500_000;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_TEXT_LENGTH = 2000;

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Each key is also the error code of the 429 response. */
export const RATE_LIMITS = {
  limit_codes_per_hour: { maxCount: 5, windowSeconds: HOUR },
  limit_codes_per_day: { maxCount: 10, windowSeconds: DAY },
  limit_codes_per_ip: { maxCount: 600, windowSeconds: HOUR },
  limit_sms_budget: { maxCount: 1000, windowSeconds: DAY },
  limit_sms_per_account: { maxCount: 10, windowSeconds: DAY },
  limit_passkey_challenges: { maxCount: 600, windowSeconds: HOUR },
  limit_uploads: { maxCount: 500, windowSeconds: DAY },
  limit_listings: { maxCount: 50, windowSeconds: DAY },
  limit_messages: { maxCount: 60, windowSeconds: MINUTE },
  limit_reports: { maxCount: 20, windowSeconds: DAY },
  limit_contacts: { maxCount: 100, windowSeconds: DAY },
  limit_prompts_per_account: { maxCount: 10, windowSeconds: HOUR },
  limit_prompts_per_payer: { maxCount: 10, windowSeconds: HOUR },
  limit_payer_numbers: { maxCount: 3, windowSeconds: DAY },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
