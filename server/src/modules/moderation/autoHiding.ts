import type { Timestamp } from '@luumo/contract/common';

import type { Transaction } from '../../database/connection';
import { hideListing, lockListing } from './hiding';

const AUTO_HIDE_REPORTER_COUNT = 3;

/** A reporter whose earlier report on the listing was decided does not count again. */
export async function applyAutoHiding(
  transaction: Transaction,
  ownerId: string,
  listingId: string,
  now: Timestamp,
): Promise<void> {
  const listing = await lockListing(transaction, ownerId, listingId);
  if (!listing || listing.status === 'hidden') return;
  const reporters = await transaction
    .selectFrom('reportCases')
    .innerJoin('reports', 'reports.caseId', 'reportCases.id')
    .select('reporterId')
    .where('authorId', '=', ownerId)
    .where('targetId', '=', listingId)
    .where('targetType', '=', 'listing')
    .groupBy('reporterId')
    .having((eb) => eb.fn.agg<boolean>('every', [eb('status', '=', 'open')]))
    .execute();
  if (reporters.length >= AUTO_HIDE_REPORTER_COUNT) {
    await hideListing(transaction, listing, 'pending_review', now);
  }
}
