import type { PartnerLinkUpdate } from '@luumo/contract/partners';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { buildPartnerLink, getOwnLinkDetails } from './linkQueries';
import { acceptLink, declineLink, lockLink, revokeLink } from './linkTransitions';

/** The partner accepts or declines; either party revokes. A repeat changes nothing. */
export async function updatePartnerLink(
  { database, clock }: AppContext,
  userId: string,
  linkId: string,
  { status }: PartnerLinkUpdate,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const link = await lockLink(transaction, await getOwnLinkDetails(transaction, userId, linkId));
    if (!link) throw new AppError('not_found');
    const party = link.sellerUserId === userId ? 'seller' : 'partner';
    if (party === 'seller' && status !== 'revoked') throw new AppError('forbidden');

    const now = clock.now();
    const { status: currentStatus, declineReason } = buildPartnerLink(link, now);
    if (declineReason === 'unanswered') throw new AppError('partner_request_expired');
    if (currentStatus === status) return;
    if (currentStatus === 'declined') throw new AppError('partner_link_state_conflict');

    if (status === 'accepted') await acceptLink(transaction, link, now);
    else if (status === 'declined') await declineLink(transaction, link, 'partner_declined', now);
    else await revokeLink(transaction, link, party, now);
  });
}
