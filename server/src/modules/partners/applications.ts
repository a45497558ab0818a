import type { PartnerApplication, PartnerApplicationCreate } from '@luumo/contract/partners';

import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { AppError } from '../../errors';
import { lockActiveUser } from '../accounts/users';

export function findPartnerApplication(
  database: Database,
  userId: string,
): Promise<PartnerApplication | undefined> {
  return database
    .selectFrom('partnerApplications')
    .innerJoin('profiles', 'profiles.id', 'partnerApplications.profileId')
    .selectAll('partnerApplications')
    .where('profiles.userId', '=', userId)
    .executeTakeFirst();
}

/** A repeat returns the pending application, which keeps its position in the queue. */
export function applyForPartnerFlag(
  { database, clock }: AppContext,
  userId: string,
  { note }: PartnerApplicationCreate,
): Promise<PartnerApplication> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const profile = await transaction
      .selectFrom('profiles')
      .select(['id', 'isPartner'])
      .where('userId', '=', userId)
      .where('kind', '=', 'business')
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new AppError('business_profile_required'));
    if (profile.isPartner) throw new AppError('partner_flag_exists');
    const previousApplication = await findPartnerApplication(transaction, userId);
    if (previousApplication?.status === 'pending') return previousApplication;

    const application = { status: 'pending', note, createdAt: clock.now() } as const;
    await transaction
      .insertInto('partnerApplications')
      .values({ ...application, profileId: profile.id })
      .onConflict((conflict) => conflict.column('profileId').doUpdateSet(application))
      .execute();
    return application;
  });
}
