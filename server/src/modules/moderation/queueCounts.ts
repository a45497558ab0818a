import type { QueueCounts } from '@luumo/contract/moderation';

import type { StaffContext } from './staffActions';

export function getQueueCounts(
  { database, clock }: StaffContext,
  moderatorId: string,
): Promise<QueueCounts> {
  const rowCount = database.fn.countAll<number>().as('count');
  const openCases = database
    .selectFrom('reportCases')
    .where('status', '=', 'open')
    .where('authorId', '<>', moderatorId);
  const pendingBanners = database
    .selectFrom('banners')
    .where('status', '=', 'pending_review')
    .where('reviewDeadline', '>', clock.now());
  const pendingApplications = database
    .selectFrom('partnerApplications')
    .where('status', '=', 'pending');
  return database
    .selectNoFrom([
      openCases.select(rowCount).$asScalar().as('reports'),
      pendingBanners.select(rowCount).$asScalar().as('banners'),
      pendingApplications.select(rowCount).$asScalar().as('partners'),
    ])
    .executeTakeFirstOrThrow();
}
