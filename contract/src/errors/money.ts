export const MONEY_ERRORS = {
  not_enough_credits: [402, 'Not enough credits'],
  pack_unknown: [400, 'packId must be pack_50, pack_120 or pack_300.'],
  operator_required: [400, 'operator must be mtn or orange.'],
  operator_not_offered: [400, 'The operator is not in GET /payment-operators.'],
  operator_unreachable: [503, 'The payment operator did not answer. Retry later.'],
  options_invalid: [
    400,
    'options must list one or more of priority, extra_images, extend_duration and partner_reco, each once.',
  ],
  boost_partner_required: [400, 'The option partner_reco requires partnerProfileId.'],
  boost_listing_closed: [409, 'A sold or hidden listing takes no option.'],
  boost_listing_unpublished: [409, 'An unpublished listing takes only extra_images.'],
  boost_listing_expired: [409, 'The listing is expired. Add extend_duration, or renew it first.'],
  extra_images_owned: [409, 'The listing already has extra_images.'],
} as const;
