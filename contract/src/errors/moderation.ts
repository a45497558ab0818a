export const MODERATION_ERRORS = {
  reason_required: [400, 'reason must be one of the listed reasons.'],
  report_own_content: [400, 'An account cannot report itself, its listings or its messages.'],
  already_reported: [409, 'This account already has an open report on the target.'],
  own_case: [403, 'A moderator cannot decide a case that involves their own account.'],
  case_already_decided: [409, 'The case has already been decided.'],
  no_listing_to_hide: [409, 'The target of the case is not an existing listing.'],
  action_already_undone: [409, 'The action has already been undone.'],
  action_not_undoable: [409, 'Only a hiding or suspension whose target exists can be undone.'],
} as const;
