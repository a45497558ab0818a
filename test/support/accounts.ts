import { randomUUID } from 'node:crypto';

import type { UserUpdate } from '@luumo/contract/accounts';

import { signInByEmail, type Account, type ApiTarget } from '../../dev/apiClient';

export function generateEmail() {
  return `${randomUUID()}@luumo.example`;
}

/** Signs a new user in by emailed code and completes the first sign-in. */
export async function createAccount(target: ApiTarget, details: UserUpdate = {}): Promise<Account> {
  const account = await signInByEmail(target, generateEmail());
  const { data: user } = await account.api.patch('/me', {
    displayName: 'Test Farm',
    region: 'littoral',
    acceptTerms: true,
    ...details,
  });
  return { ...account, user };
}
