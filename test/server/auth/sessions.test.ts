import { expect } from 'vitest';

import { signInByEmail } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { test } from '../../support/serverTest';

test('the count of other sessions excludes the current one', async ({ stack }) => {
  const { api, user } = await createAccount(stack);
  await signInByEmail(stack, user.email);
  expect((await api.get('/auth/other-sessions')).data).toEqual({ sessionCount: 1 });
});

test('signing out of other devices revokes only the other sessions of the user', async ({
  stack,
}) => {
  const [account, stranger] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const otherDevice = await signInByEmail(stack, account.user.email);
  await account.api.delete('/auth/other-sessions');
  expect(await getFailure(otherDevice.api.get('/me'))).toMatchObject({ status: 401 });
  expect((await account.api.get('/me')).status).toBe(200);
  expect((await stranger.api.get('/me')).status).toBe(200);
});
