import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@luumo/contract/common';
import type { Report, ReportCreate, ReportTarget } from '@luumo/contract/reports';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { acquireMultiUserLock } from '../accounts/multiUserLock';
import { lockActiveUser, lockUser } from '../accounts/users';
import { setAttachments } from '../media/attachments';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { applyAutoHiding } from './autoHiding';
import { findTargetAuthor } from './reportTargets';
import { captureSnapshot } from './snapshots';

function findReport(transaction: Transaction, id: string): Promise<Report | undefined> {
  return transaction
    .selectFrom('reports')
    .innerJoin('reportCases', 'reportCases.id', 'reports.caseId')
    .selectAll('reports')
    .select(['targetType', 'targetId', 'status'])
    .where('reports.id', '=', id)
    .executeTakeFirst();
}

async function findOrOpenCase(
  transaction: Transaction,
  target: ReportTarget,
  authorId: string,
  now: Timestamp,
): Promise<{ id: string }> {
  const openCase = await transaction
    .selectFrom('reportCases')
    .select('id')
    .where((eb) => eb.and({ ...target, authorId, status: 'open' }))
    .executeTakeFirst();
  return (
    openCase ??
    transaction
      .insertInto('reportCases')
      .values({ ...target, authorId, status: 'open', createdAt: now })
      .returning('id')
      .executeTakeFirstOrThrow()
  );
}

export function createReport(
  context: AppContext,
  reporterId: string,
  { id = randomUUID(), reason, note, ...target }: ReportCreate,
): Promise<Report> {
  return context.database.transaction().execute(async (transaction) => {
    await acquireMultiUserLock(transaction);
    const existing = await findReport(transaction, id);
    if (existing && existing.reporterId !== reporterId) throw new AppError('id_conflict');
    if (existing) return existing;

    const author = await findTargetAuthor(transaction, reporterId, target);
    if (!author) throw new AppError('not_found');
    if (author.id === reporterId) throw new AppError('report_own_content');
    await lockActiveUser(transaction, reporterId);
    if ((await lockUser(transaction, author.id)) === 'deleted') throw new AppError('not_found');

    const now = context.clock.now();
    const snapshot = await captureSnapshot(transaction, target.targetType, target.targetId);
    const { id: caseId } = await findOrOpenCase(transaction, target, author.id, now);
    const report = await transaction
      .insertInto('reports')
      .values({ id, caseId, reporterId, reason, note: note || null, snapshot, createdAt: now })
      .onConflict((conflict) => conflict.columns(['reporterId', 'caseId']).doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new AppError('already_reported'));
    await consumeRateLimit(context, transaction, 'limit_reports', reporterId);
    if (target.targetType === 'listing') {
      await applyAutoHiding(transaction, author.id, target.targetId, now);
    }
    await setAttachments(transaction, { targetType: 'report', targetId: id }, snapshot.photoKeys);
    return { ...report, ...target, status: 'open' };
  });
}
