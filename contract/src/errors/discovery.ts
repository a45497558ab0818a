export const DISCOVERY_ERRORS = {
  search_too_long: [400, 'q exceeds 100 characters.'],
  price_range_inverted: [400, 'priceMin exceeds priceMax.'],
  position_required: [400, 'sort=nearest requires lat and lng.'],
  saved_search_limit: [400, 'An account can have at most 20 saved searches.'],
  stars_required: [400, 'stars must be a whole number from 1 to 5.'],
  comment_too_long: [400, 'comment exceeds 500 characters.'],
  rating_requires_offer: [403, 'Only the buyer of an accepted offer can rate the seller.'],
  rating_requires_phone: [403, 'Rating a seller requires a verified phone number.'],
} as const;
