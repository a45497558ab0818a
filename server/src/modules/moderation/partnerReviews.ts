import type { Page, Timestamp } from '@luumo/contract/common';
import type {
  BusinessesQuery,
  PartnerDecision,
  ReviewedBusiness,
} from '@luumo/contract/staffReviews';

import type { Database, Transaction } from '../../database/connection';
import { buildPage, pageOldestFirst } from '../../database/pagination';
import { AppError } from '../../errors';
import { extendObject } from '../../extendObject';
import { buildProfile } from '../accounts/profiles';
import {
  approvePartnerApplication,
  rejectPartnerApplication,
  withdrawPartnerFlag,
} from '../partners/partnerFlag';
import { runStaffAction, type StaffContext } from './staffActions';

/** Applicants are ordered by their application, and current partners by their registration. */
export async function listBusinesses(
  database: Database,
  moderatorId: string,
  { group, cursor }: BusinessesQuery,
): Promise<Page<ReviewedBusiness>> {
  const sortColumn = group === 'applicants' ? 'partnerApplications.createdAt' : 'users.createdAt';
  const rows = await database
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .leftJoin('partnerApplications', 'partnerApplications.profileId', 'profiles.id')
    .selectAll('profiles')
    .select((eb) => [
      'note as applicationNote',
      'users.createdAt as memberSince',
      'users.phone',
      'users.status',
      eb.ref(sortColumn).as('sortKey'),
    ])
    .where((eb) =>
      group === 'applicants'
        ? eb('partnerApplications.status', '=', 'pending')
        : eb('profiles.id', 'in', eb.selectFrom('partnerDirectory').select('profileId')),
    )
    .$call(pageOldestFirst(sortColumn, 'profiles.id', cursor))
    .execute();
  const businesses = rows.map(({ phone, status, ...row }) =>
    extendObject(row, {
      ...buildProfile(row),
      isPhoneVerified: phone !== null,
      isSuspended: status === 'suspended',
      isOwnCase: row.userId === moderatorId,
    }),
  );
  return buildPage(businesses, ({ sortKey, id }) => [sortKey, id]);
}

async function revokePartner(
  transaction: Transaction,
  profileId: string,
  now: Timestamp,
): Promise<void> {
  const wasPartner = await withdrawPartnerFlag(transaction, profileId, now);
  if (!wasPartner) throw new AppError('case_already_decided');
}

const DECISION_HANDLERS = {
  grant_partner: approvePartnerApplication,
  reject_partner: rejectPartnerApplication,
  revoke_partner: revokePartner,
};

export async function decidePartner(
  context: StaffContext,
  moderatorId: string,
  profileId: string,
  { id, action: kind }: PartnerDecision,
): Promise<void> {
  const { userId } = await context.database
    .selectFrom('profiles')
    .select('userId')
    .where('id', '=', profileId)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  await runStaffAction(
    context,
    { id, kind, moderatorId, affectedUserId: userId, targetId: profileId },
    (transaction, now) => DECISION_HANDLERS[kind](transaction, profileId, now),
  );
}
