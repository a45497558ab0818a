export const CHAT_ERRORS = {
  own_listing: [400, 'The listing belongs to this account.'],
  listing_closed: [409, 'The listing is sold or expired, and takes no new contact.'],
  message_empty: [400, 'The message body must not be empty.'],
  own_offer: [403, 'Only the other participant can answer an offer.'],
  offer_not_open: [409, 'The offer was already answered or replaced.'],
  chat_user_deleted: [409, 'The conversation is read-only: the other account is deleted.'],
  chat_listing_deleted: [409, 'The conversation is read-only: its listing is deleted.'],
  chat_listing_hidden: [409, 'The conversation is read-only: its listing is hidden.'],
  blocked_by_you: [403, 'This account has blocked the other user.'],
  blocked_by_user: [403, 'The other user does not accept contact from this account.'],
} as const;
