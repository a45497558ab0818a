import type { Page } from '@luumo/contract/common';
import type { CaseReport, ReportCase } from '@luumo/contract/moderation';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database, Row } from '../../database/connection';
import { buildPage, pageOldestFirst } from '../../database/pagination';
import { extendObject } from '../../extendObject';
import { isReporterOfCase } from './ownCase';
import { buildReportedContent } from './snapshots';

const PREVIEW_REPORT_COUNT = 3;

function getListingState(
  listingStatus: Row<'listings'>['status'] | null,
  hiddenReason: Row<'listings'>['hiddenReason'],
): ReportCase['listingState'] {
  if (listingStatus === null) return 'deleted';
  if (listingStatus !== 'hidden') return 'visible';
  return hiddenReason === 'pending_review' ? 'auto_hidden' : 'hidden';
}

/** Omits cases against the moderator, whose notes could reveal a reporter. */
export async function listOpenCases(
  database: Database,
  moderatorId: string,
  cursor: string | undefined,
): Promise<Page<ReportCase>> {
  const rows = await database
    .selectFrom('reportCases')
    .innerJoin('users', 'users.id', 'reportCases.authorId')
    .leftJoin('listings', (join) =>
      join
        .on('targetType', '=', 'listing')
        .onRef('listings.id', '=', 'targetId')
        .onRef('listings.userId', '=', 'authorId')
        .on('listings.status', '<>', 'draft'),
    )
    .select((eb) => {
      const caseReports = eb.selectFrom('reports').whereRef('caseId', '=', 'reportCases.id');
      const orderedReports = caseReports.orderBy('reports.createdAt').orderBy('reports.id');
      return [
        'reportCases.id',
        'reportCases.createdAt',
        'targetType',
        'targetId',
        'displayName as authorName',
        'users.status as authorStatus',
        'listings.status as listingStatus',
        'hiddenReason',
        isReporterOfCase(moderatorId, eb.ref('reportCases.id')).as('isOwnCase'),
        caseReports.select(eb.fn.countAll<number>().as('count')).$asScalar().as('reportCount'),
        orderedReports.select('snapshot').limit(1).as('snapshot'),
        jsonArrayFrom(
          orderedReports.select(['reports.id', 'reason', 'note']).limit(PREVIEW_REPORT_COUNT),
        ).as('reports'),
      ];
    })
    .where('reportCases.status', '=', 'open')
    .where('authorId', '<>', moderatorId)
    .$call(pageOldestFirst('reportCases.createdAt', 'reportCases.id', cursor))
    .execute();

  const cases = rows.map(({ snapshot, authorStatus, listingStatus, hiddenReason, ...row }) =>
    extendObject(row, {
      isAuthorSuspended: authorStatus === 'suspended',
      listingState:
        row.targetType === 'listing' ? getListingState(listingStatus, hiddenReason) : null,
      content: snapshot && buildReportedContent(snapshot),
    }),
  );
  return buildPage(cases, ({ createdAt, id }) => [createdAt, id]);
}

export async function listCaseReports(
  database: Database,
  moderatorId: string,
  caseId: string,
  cursor: string | undefined,
): Promise<Page<CaseReport>> {
  const rows = await database
    .selectFrom('reports')
    .innerJoin('reportCases', 'reportCases.id', 'reports.caseId')
    .select(['reports.id', 'reports.createdAt', 'reason', 'note', 'snapshot'])
    .where('caseId', '=', caseId)
    .where('authorId', '<>', moderatorId)
    .$call(pageOldestFirst('reports.createdAt', 'reports.id', cursor))
    .execute();
  const reports = rows.map(({ snapshot, ...row }) =>
    extendObject(row, {
      content: snapshot && buildReportedContent(snapshot),
    }),
  );
  return buildPage(reports, ({ createdAt, id }) => [createdAt, id]);
}
