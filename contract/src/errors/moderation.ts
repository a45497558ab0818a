export const MODERATION_ERRORS = {
  own_case: [403, 'A moderator cannot decide a case that involves their own account.'],
} as const;
