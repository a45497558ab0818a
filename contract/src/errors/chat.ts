export const CHAT_ERRORS = {
  own_listing: [400, 'The listing belongs to this account.'],
} as const;
