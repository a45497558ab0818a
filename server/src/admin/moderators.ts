import type { User } from '@luumo/contract/accounts';

import { notifyUser, ROLE_NOTICES } from '../modules/moderation/notices';
import { runStaffAction, type StaffContext } from '../modules/moderation/staffActions';
import { CommandError } from './commandError';

/** Returns the message for the operator. */
export async function setUserRole(
  context: StaffContext,
  email: string,
  role: User['role'],
): Promise<string> {
  const user = await context.database
    .selectFrom('users')
    .select(['id', 'role'])
    .where('authSubject', '=', email)
    .executeTakeFirst();
  if (!user) throw new CommandError(`No account has the address ${email}. It must sign in first.`);
  if (user.role === role) return `${email} already has the role ${role}. Nothing changed.`;

  const kind = role === 'moderator' ? 'grant_moderator' : 'revoke_moderator';
  await runStaffAction(
    context,
    { kind, moderatorId: null, affectedUserId: user.id, targetId: user.id },
    async (transaction, now) => {
      await transaction.updateTable('users').set({ role }).where('id', '=', user.id).execute();
      await notifyUser(transaction, user.id, ROLE_NOTICES[role], now);
    },
  );
  return `${email} now has the role ${role}.`;
}
