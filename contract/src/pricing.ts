export const CREDIT_PRICE_XAF = 100;

export const PACK_IDS = ['pack_50', 'pack_120', 'pack_300'] as const;
export type PackId = (typeof PACK_IDS)[number];

export const PACK_CREDITS: Record<PackId, number> = { pack_50: 50, pack_120: 120, pack_300: 300 };

export function getPackPriceXaf(packId: PackId): number {
  return PACK_CREDITS[packId] * CREDIT_PRICE_XAF;
}

export const LISTING_LIFETIME_DAYS = 30;
export const FREE_PHOTO_LIMIT = 3;
export const EXTRA_PHOTO_LIMIT = 10;
export const PRIORITY_DAYS = 7;
export const EXTENSION_DAYS = 30;

export const PREMIUM_OPTIONS = [
  'priority',
  'extra_images',
  'extend_duration',
  'partner_reco',
] as const;
export type PremiumOption = (typeof PREMIUM_OPTIONS)[number];

export const PREMIUM_OPTION_CREDITS: Record<PremiumOption, number> = {
  priority: 10,
  extra_images: 5,
  extend_duration: 8,
  partner_reco: 5,
};

export const BANNER_CREDITS_PER_WEEK = 20;
