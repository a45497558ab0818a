export const CREDIT_PRICE_XAF = 100;

export const LISTING_LIFETIME_DAYS = 30;
export const FREE_PHOTO_LIMIT = 3;
export const EXTRA_PHOTO_LIMIT = 10;
export const PRIORITY_DAYS = 7;
export const EXTENSION_DAYS = 30;

export const PREMIUM_OPTION_CREDITS = {
  priority: 10,
  extra_images: 5,
  extend_duration: 8,
  partner_reco: 5,
} as const;

export type PremiumOption = keyof typeof PREMIUM_OPTION_CREDITS;

export const BANNER_CREDITS_PER_WEEK = 20;
