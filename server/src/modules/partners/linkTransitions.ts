import type { Timestamp } from '@luumo/contract/common';
import type { DeclineReason, PartnerLinkStatus, PartnerLinkUpdate } from '@luumo/contract/partners';

import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { enqueueJob } from '../../jobs/queue';
import { lockUser } from '../accounts/users';
import { refundCredits } from '../credits/ledger';
import { isPubliclyViewable } from '../listings/visibility';
import {
  notifyOfAcceptance,
  notifyOfDecline,
  notifyOfRevocation,
  type Revoker,
} from './linkNotices';
import { selectLinkDetails, selectReceivedLinks } from './linkQueries';
import { getAutomaticDeclineReason, LIVE_LINK_STATUSES, type LinkDetails } from './linkState';

/** The one status from which a link may reach each status. */
const SOURCE_STATUSES: Record<PartnerLinkUpdate['status'], PartnerLinkStatus> = {
  accepted: 'pending',
  declined: 'pending',
  revoked: 'accepted',
};

/** The seller's lock guards all of the seller's links. Returns the link as it is once locked. */
export async function lockLink(
  transaction: Transaction,
  { id, sellerUserId }: Pick<Row<'partnerLinks'>, 'id' | 'sellerUserId'>,
): Promise<LinkDetails | undefined> {
  await lockUser(transaction, sellerUserId);
  return selectLinkDetails(transaction).where('id', '=', id).executeTakeFirst();
}

/** Locks a partner's pending and accepted links. The caller holds the multi-user lock. */
export async function lockLiveLinks(
  transaction: Transaction,
  partnerUserId: string,
): Promise<LinkDetails[]> {
  const liveLinks = selectReceivedLinks(transaction, partnerUserId).where(
    'status',
    'in',
    LIVE_LINK_STATUSES,
  );
  const sellers = await liveLinks.clearSelect().select('sellerUserId').distinct().execute();
  for (const { sellerUserId } of sellers) await lockUser(transaction, sellerUserId);
  return liveLinks.execute();
}

async function setLinkStatus(
  transaction: Transaction,
  link: LinkDetails,
  status: PartnerLinkUpdate['status'],
  declineReason?: DeclineReason,
): Promise<void> {
  await transaction
    .updateTable('partnerLinks')
    .set({ status, declineReason })
    .where('id', '=', link.id)
    .where('status', '=', SOURCE_STATUSES[status])
    .returning('id')
    .executeTakeFirstOrThrow(() => new AppError('partner_link_state_conflict'));
}

/** A listing is recommended while it has an accepted link whose partner is not suspended. */
export async function refreshRecommendedFlag(
  transaction: Transaction,
  listingId: string,
): Promise<void> {
  const visibleLinks = transaction
    .selectFrom('partnerLinks')
    .innerJoin('profiles', 'profiles.id', 'partnerLinks.partnerProfileId')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .select('partnerLinks.id')
    .where('listingId', '=', listingId)
    .where('partnerLinks.status', '=', 'accepted')
    .where('users.status', '=', 'active');
  await transaction
    .updateTable('listings')
    .set((eb) => ({ isRecommended: eb.exists(visibleLinks).$castTo<boolean>() }))
    .where('id', '=', listingId)
    .execute();
}

export async function acceptLink(
  transaction: Transaction,
  link: LinkDetails,
  now: Timestamp,
): Promise<void> {
  const { listing } = link;
  // A partner cannot vouch for a listing that it cannot open.
  if (!listing || !isPubliclyViewable(listing)) throw new AppError('listing_state_conflict');
  await setLinkStatus(transaction, link, 'accepted');
  await refreshRecommendedFlag(transaction, listing.id);
  if (!listing.isRecommended) {
    await enqueueJob(transaction, 'match_saved_searches', { listingId: listing.id });
  }
  await notifyOfAcceptance(transaction, link, now);
}

export async function declineLink(
  transaction: Transaction,
  link: LinkDetails,
  reason: DeclineReason,
  now: Timestamp,
): Promise<void> {
  await setLinkStatus(transaction, link, 'declined', reason);
  await refundCredits(transaction, { item: 'partner_reco', refId: link.id }, now);
  await notifyOfDecline(transaction, link, reason, now);
}

export async function revokeLink(
  transaction: Transaction,
  link: LinkDetails,
  revoker: Revoker,
  now: Timestamp,
): Promise<void> {
  await setLinkStatus(transaction, link, 'revoked');
  if (link.listing) await refreshRecommendedFlag(transaction, link.listing.id);
  await notifyOfRevocation(transaction, link, revoker, now);
}

/** Refunds the pending requests that are past their deadline or have lost a party. */
export async function declineUnanswerableLinks({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  const candidates = await database
    .selectFrom('partnerLinks')
    .leftJoin('partnerDirectory', 'partnerDirectory.profileId', 'partnerLinks.partnerProfileId')
    .select(['id', 'sellerUserId'])
    .where('status', '=', 'pending')
    .where((eb) =>
      eb.or([
        eb('answerDeadline', '<=', now),
        eb('listingId', 'is', null),
        eb('partnerDirectory.profileId', 'is', null),
      ]),
    )
    .execute();

  for (const candidate of candidates) {
    await database.transaction().execute(async (transaction) => {
      const link = await lockLink(transaction, candidate);
      const reason = link && getAutomaticDeclineReason(link, now);
      if (reason) await declineLink(transaction, link, reason, now);
    });
  }
}
