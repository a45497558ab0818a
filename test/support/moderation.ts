import { setUserRole } from '@luumo/server/admin/moderators';

import type { Account } from '../../dev/apiClient';
import type { Stack } from '../../dev/stack';
import { createAccount } from './accounts';

/** Signs a new user in and grants the role as the admin command does. */
export async function createModerator(stack: Stack): Promise<Account> {
  const account = await createAccount(stack, { displayName: 'Test Moderator' });
  await setUserRole(stack.app.context, account.user.email, 'moderator');
  return { ...account, user: (await account.api.get('/me')).data };
}
