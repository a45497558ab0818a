import type { Page } from '@luumo/contract/common';
import { getMediaPath } from '@luumo/contract/media';
import type { BannerDecision, PendingBanner } from '@luumo/contract/staffReviews';

import { buildPage, pageOldestFirst } from '../../database/pagination';
import { AppError } from '../../errors';
import { extendObject } from '../../extendObject';
import { approveBanner, rejectBanner } from '../banners/review';
import { runStaffAction, type StaffContext } from './staffActions';

export async function listPendingBanners(
  { database, clock }: StaffContext,
  moderatorId: string,
  cursor: string | undefined,
): Promise<Page<PendingBanner>> {
  const rows = await database
    .selectFrom('banners')
    .innerJoin('profiles', 'profiles.id', 'banners.profileId')
    .selectAll('banners')
    .select('profiles.name as advertiserName')
    .where('status', '=', 'pending_review')
    .where('reviewDeadline', '>', clock.now())
    .$call(pageOldestFirst('banners.createdAt', 'banners.id', cursor))
    .execute();
  const banners = rows.map((row) =>
    extendObject(row, {
      imageUrl: getMediaPath(row.imageKey, 'full.jpg'),
      isOwnCase: row.userId === moderatorId,
    }),
  );
  return buildPage(banners, ({ createdAt, id }) => [createdAt, id]);
}

export async function decideBanner(
  context: StaffContext,
  moderatorId: string,
  bannerId: string,
  decision: BannerDecision,
): Promise<void> {
  const { userId } = await context.database
    .selectFrom('banners')
    .select('userId')
    .where('id', '=', bannerId)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  const { id, action: kind } = decision;
  const reason = decision.action === 'reject_banner' ? decision.reason : null;
  await runStaffAction(
    context,
    { id, kind, moderatorId, affectedUserId: userId, targetId: bannerId, reason },
    (transaction, now) =>
      kind === 'approve_banner'
        ? approveBanner(transaction, bannerId, now)
        : rejectBanner(transaction, bannerId, reason, now),
  );
}
