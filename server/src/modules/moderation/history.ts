import type { Page } from '@luumo/contract/common';
import { SANCTION_KINDS, type HistoryQuery, type StaffAction } from '@luumo/contract/moderation';

import type { Database } from '../../database/connection';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { extendObject } from '../../extendObject';
import { isReporterOfCase } from './ownCase';

export async function listStaffActions(
  database: Database,
  moderatorId: string,
  { filter, cursor }: HistoryQuery,
): Promise<Page<StaffAction>> {
  const rows = await database
    .selectFrom('staffActions')
    .leftJoin('users as moderators', (join) =>
      join.onRef('moderators.id', '=', 'moderatorId').on('moderators.status', '<>', 'deleted'),
    )
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'affectedUserId').on('users.status', '<>', 'deleted'),
    )
    .leftJoin('listings', 'listings.id', 'staffActions.targetId')
    .leftJoin('profiles', 'profiles.id', 'staffActions.targetId')
    .selectAll('staffActions')
    .select((eb) => [
      'moderators.displayName as moderatorName',
      'users.displayName as affectedUserName',
      'users.status as userStatus',
      'listings.status as listingStatus',
      eb.fn.coalesce('listings.title', 'profiles.name').as('targetName'),
      isReporterOfCase(moderatorId, eb.ref('staffActions.caseId')).as('isReporter'),
    ])
    .$if(filter === 'in_force', (query) =>
      query.where('staffActions.kind', 'in', SANCTION_KINDS).where('undoneAt', 'is', null),
    )
    .$call(pageNewestFirst('staffActions.createdAt', 'staffActions.id', cursor))
    .execute();

  const actions = rows.map((row) => {
    const isTargetSanctioned =
      (row.kind === 'hide_listing' && row.listingStatus === 'hidden') ||
      (row.kind === 'suspend_user' && row.userStatus === 'suspended');
    const isOwnCase = row.isReporter || row.affectedUserId === moderatorId;
    return extendObject(row, {
      isAdminCommand: row.moderatorId === null,
      canUndo: row.undoneAt === null && isTargetSanctioned && !isOwnCase,
    });
  });
  return buildPage(actions, ({ createdAt, id }) => [createdAt, id]);
}
