import type { Timestamp } from '@luumo/contract/common';

import type { Transaction } from '../../database/connection';
import { notifyOfBadgeVisibility } from './linkNotices';
import { declineLink, lockLiveLinks, refreshRecommendedFlag } from './linkTransitions';

/**
 * Call this once the user is suspended or reinstated. A suspended partner's badges leave public
 * view until the suspension is lifted, and the requests that it cannot answer are refunded.
 */
export async function applyUserStatusToLinks(
  transaction: Transaction,
  partnerUserId: string,
  now: Timestamp,
): Promise<void> {
  for (const link of await lockLiveLinks(transaction, partnerUserId)) {
    if (link.status === 'pending' && link.partner?.status === 'suspended') {
      await declineLink(transaction, link, 'partner_withdrawn', now);
    }
    if (link.status === 'accepted' && link.listing) {
      await refreshRecommendedFlag(transaction, link.listing.id);
      await notifyOfBadgeVisibility(transaction, link, now);
    }
  }
}
