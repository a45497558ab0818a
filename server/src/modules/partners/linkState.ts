import type { Timestamp } from '@luumo/contract/common';
import type { DeclineReason } from '@luumo/contract/partners';

import type { Row } from '../../database/connection';

export const LIVE_LINK_STATUSES = ['pending', 'accepted'] as const;

/** A link with its parties. `listing` and `partner` are null once their rows are deleted. */
export interface LinkDetails extends Row<'partnerLinks'> {
  sellerName: string;
  partner:
    (Pick<Row<'profiles'>, 'userId' | 'name' | 'isPartner'> & Pick<Row<'users'>, 'status'>) | null;
  listing: Pick<
    Row<'listings'>,
    | 'id'
    | 'title'
    | 'priceXaf'
    | 'unit'
    | 'coverKey'
    | 'status'
    | 'ownerSuspended'
    | 'isRecommended'
  > | null;
}

/** Why a pending request can no longer be answered. It holds before the sweep updates the row. */
export function getAutomaticDeclineReason(
  link: LinkDetails,
  now: Timestamp,
): DeclineReason | undefined {
  if (link.status !== 'pending') return undefined;
  if (!link.listing) return 'listing_deleted';
  if (!link.partner?.isPartner) return 'partner_withdrawn';
  return link.answerDeadline <= now ? 'unanswered' : undefined;
}
