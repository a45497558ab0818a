import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Transaction } from '../../database/connection';
import { AppError } from '../../errors';

export function isReporterOfCase(
  userId: string,
  caseId: Expression<string | null> | string | null,
): RawBuilder<boolean> {
  return sql`EXISTS (SELECT FROM reports WHERE reporter_id = ${userId} AND reports.case_id = ${caseId})`;
}

export async function assertNotReporter(
  transaction: Transaction,
  moderatorId: string,
  caseId: string | null,
): Promise<void> {
  const { isReporter } = await transaction
    .selectNoFrom(isReporterOfCase(moderatorId, caseId).as('isReporter'))
    .executeTakeFirstOrThrow();
  if (isReporter) throw new AppError('own_case');
}
