import type { User } from '@luumo/contract/accounts';

import type { NoticeText } from '../database/tables/notices';
import { runStaffAction, type StaffContext } from '../modules/moderation/staffActions';
import { createNotice } from '../modules/notices/createNotice';
import { CommandError } from './commandError';

const ROLE_NOTICES: Record<User['role'], NoticeText> = {
  moderator: {
    fr: { title: 'Vous avez accès à la modération', body: 'Ouvrez-la depuis votre compte.' },
    en: { title: 'You are now a moderator', body: 'Open Moderation from your account.' },
  },
  user: {
    fr: { title: 'Votre accès à la modération a pris fin', body: 'Votre compte reste ouvert.' },
    en: { title: 'You are no longer a moderator', body: 'Your account stays open.' },
  },
};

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
      await createNotice(transaction, {
        userId: user.id,
        topic: 'account',
        kind: 'role_changed',
        subject: { type: 'account', id: null },
        text: ROLE_NOTICES[role],
        createdAt: now,
      });
    },
  );
  return `${email} now has the role ${role}.`;
}
