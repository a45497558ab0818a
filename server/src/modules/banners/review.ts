import type { Banner, BannerRefundReason } from '@luumo/contract/banners';
import type { Timestamp } from '@luumo/contract/common';
import type { Updateable } from 'kysely';

import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { AppError } from '../../errors';
import { addDuration } from '../../time';
import { lockUser } from '../accounts/users';
import { refundCredits } from '../credits/ledger';
import { notifyOfApproval, notifyOfMissedReview, notifyOfRejection } from './notices';

function findBanner(
  transaction: Transaction,
  bannerId: string,
): Promise<Row<'banners'> | undefined> {
  return transaction
    .selectFrom('banners')
    .selectAll()
    .where('id', '=', bannerId)
    .executeTakeFirst();
}

/** The advertiser's lock guards all of their banners. Returns the banner as it is once locked. */
async function lockBanner(
  transaction: Transaction,
  bannerId: string,
): Promise<Row<'banners'> | undefined> {
  const banner = await findBanner(transaction, bannerId);
  if (!banner) return undefined;
  await lockUser(transaction, banner.userId);
  return findBanner(transaction, bannerId);
}

/** A decision past the deadline is refused even before the sweep refunds the banner. */
async function lockReviewableBanner(
  transaction: Transaction,
  bannerId: string,
  now: Timestamp,
): Promise<Row<'banners'>> {
  const banner = await lockBanner(transaction, bannerId);
  if (!banner) throw new AppError('not_found');
  if (banner.reviewDeadline <= now) throw new AppError('banner_review_closed');
  return banner;
}

/** Every transition out of `pending_review` goes through this conditional update. */
async function closeReview(
  transaction: Transaction,
  bannerId: string,
  outcome: Updateable<Tables['banners']>,
): Promise<void> {
  await transaction
    .updateTable('banners')
    .set(outcome)
    .where('id', '=', bannerId)
    .where('status', '=', 'pending_review')
    .returning('id')
    .executeTakeFirstOrThrow(() => new AppError('banner_review_closed'));
}

async function refundBanner(
  transaction: Transaction,
  bannerId: string,
  reasons: { refundReason: BannerRefundReason; rejectionReason?: Banner['rejectionReason'] },
  now: Timestamp,
): Promise<void> {
  const status = reasons.refundReason === 'rejected' ? 'rejected' : 'ended';
  await closeReview(transaction, bannerId, { ...reasons, status });
  await refundCredits(transaction, { item: 'banner', refId: bannerId }, now);
}

export async function approveBanner(
  transaction: Transaction,
  bannerId: string,
  now: Timestamp,
): Promise<void> {
  const banner = await lockReviewableBanner(transaction, bannerId, now);
  const endsAt = addDuration(now, { weeks: banner.weeks });
  await closeReview(transaction, bannerId, { status: 'live', startsAt: now, endsAt });
  await notifyOfApproval(transaction, banner, endsAt, now);
}

export async function rejectBanner(
  transaction: Transaction,
  bannerId: string,
  rejectionReason: Banner['rejectionReason'],
  now: Timestamp,
): Promise<void> {
  const banner = await lockReviewableBanner(transaction, bannerId, now);
  await refundBanner(transaction, bannerId, { refundReason: 'rejected', rejectionReason }, now);
  await notifyOfRejection(transaction, banner, now);
}

/** A repeat changes nothing. */
export async function cancelBanner(
  { database, clock }: AppContext,
  userId: string,
  bannerId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const banner = await lockBanner(transaction, bannerId);
    if (banner?.userId !== userId) throw new AppError('not_found');
    if (banner.refundReason === 'cancelled') return;
    await refundBanner(transaction, bannerId, { refundReason: 'cancelled' }, clock.now());
  });
}

export async function refundUnreviewedBanners({ database, clock }: AppContext): Promise<void> {
  const now = clock.now();
  const candidates = await database
    .selectFrom('banners')
    .select('id')
    .where('status', '=', 'pending_review')
    .where('reviewDeadline', '<=', now)
    .execute();

  for (const { id } of candidates) {
    await database.transaction().execute(async (transaction) => {
      const banner = await lockBanner(transaction, id);
      if (banner?.status !== 'pending_review') return;
      await refundBanner(transaction, id, { refundReason: 'unreviewed' }, now);
      await notifyOfMissedReview(transaction, banner, now);
    });
  }
}
