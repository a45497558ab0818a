import type { StaffActionKind } from '@luumo/contract/moderation';

/** The staff actions that a moderator confirms in a sheet, with the variant of their button. */
export const DECISION_VARIANTS = {
  hide_listing: 'danger',
  suspend_user: 'danger',
  dismiss: 'secondary',
  restore_listing: 'secondary',
  lift_suspension: 'secondary',
  approve_banner: 'primary',
  reject_banner: 'danger',
  grant_partner: 'primary',
  reject_partner: 'danger',
  revoke_partner: 'danger',
} as const satisfies Partial<Record<StaffActionKind, string>>;

export type DecisionAction = keyof typeof DECISION_VARIANTS;

/** A list holds this state, not its card, so that the sheet outlives the card's removal. */
export interface PendingDecision<Item, Action extends DecisionAction> {
  item: Item;
  action: Action;
}
