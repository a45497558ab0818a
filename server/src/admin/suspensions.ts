import { acquireMultiUserLock } from '../modules/accounts/multiUserLock';
import { logStaffAction, type StaffContext } from '../modules/moderation/staffActions';
import { clearSuspendedAddress, liftSuspension } from '../modules/moderation/suspension';
import { CommandError } from './commandError';

/** Also lifts a suspension that outlasted its account. Returns the message for the operator. */
export async function liftAddressSuspension(
  { database, clock }: StaffContext,
  secretKey: string,
  email: string,
): Promise<string> {
  await database.transaction().execute(async (transaction) => {
    await acquireMultiUserLock(transaction);
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('authSubject', '=', email)
      .where('status', '=', 'suspended')
      .forNoKeyUpdate()
      .executeTakeFirst();
    const wasAddressSuspended = await clearSuspendedAddress(transaction, secretKey, email);
    if (!user && !wasAddressSuspended) {
      throw new CommandError(`${email} is not suspended, or SECRET_KEY is not the server's.`);
    }

    const now = clock.now();
    if (user) await liftSuspension(transaction, user.id, now);
    await logStaffAction(
      transaction,
      { kind: 'lift_suspension', affectedUserId: user?.id, targetId: user?.id },
      now,
    );
  });
  return `${email} is no longer suspended.`;
}
