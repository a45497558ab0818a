export const DISCOVERY_ERRORS = {
  search_too_long: [400, 'q exceeds 100 characters.'],
  price_range_inverted: [400, 'priceMin exceeds priceMax.'],
  position_required: [400, 'sort=nearest requires lat and lng.'],
} as const;
