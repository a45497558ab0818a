export const TRUST_ERRORS = {
  business_profile_exists: [409, 'The account already has a business profile.'],
} as const;
