import { acquireMultiUserLock } from '../modules/accounts/multiUserLock';
import { lockUser } from '../modules/accounts/users';
import { logStaffAction, type StaffContext } from '../modules/moderation/staffActions';
import { grantPartnerFlag, withdrawPartnerFlag } from '../modules/partners/partnerFlag';
import { CommandError } from './commandError';

/** Returns the message for the operator. */
export async function setPartnerFlag(
  { database, clock }: StaffContext,
  profileId: string,
  isPartner: boolean,
): Promise<string> {
  const profile = await database
    .selectFrom('profiles')
    .select(['userId', 'kind', 'name'])
    .where('id', '=', profileId)
    .executeTakeFirst();
  if (!profile) throw new CommandError(`No profile has the id ${profileId}.`);
  if (profile.kind !== 'business') {
    throw new CommandError(`Profile ${profileId} is personal. A partner must be a business.`);
  }

  const state = isPartner ? 'a partner' : 'an ordinary business';
  return database.transaction().execute(async (transaction) => {
    await acquireMultiUserLock(transaction);
    await lockUser(transaction, profile.userId);
    const now = clock.now();
    const applyFlag = isPartner ? grantPartnerFlag : withdrawPartnerFlag;
    const hasChanged = await applyFlag(transaction, profileId, now);
    if (!hasChanged) return `${profile.name} is already ${state}. Nothing changed.`;

    const kind = isPartner ? 'grant_partner' : 'revoke_partner';
    await logStaffAction(
      transaction,
      { kind, affectedUserId: profile.userId, targetId: profileId },
      now,
    );
    return `${profile.name} is now ${state}.`;
  });
}
