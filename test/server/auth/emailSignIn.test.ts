import { expect } from 'vitest';

import { createApiClient, getLatestCode, signInByEmail } from '../../../dev/apiClient';
import { createAccount, generateEmail } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function requestCode(stack: TestStack, email: string) {
  await createApiClient(stack.url).post('/auth/otp/request', { email });
  return getLatestCode(stack, email);
}

function verifyCode(stack: TestStack, email: string, code: string) {
  return createApiClient(stack.url).post('/auth/otp/verify', { email, code });
}

test('a first sign-in creates a user with a neutral name and a personal profile', async ({
  stack,
}) => {
  const { user } = await signInByEmail(stack, generateEmail());
  expect(user).toMatchObject({
    displayName: 'Membre Luumo',
    termsAcceptedAt: null,
    profiles: [{ kind: 'personal', activeProfile: true }],
  });
});

test('an address is the same in any letter case and with surrounding spaces', async ({ stack }) => {
  const { user } = await createAccount(stack);
  const code = await requestCode(stack, user.email);
  const { data } = await verifyCode(stack, `  ${user.email.toUpperCase()} `, code);
  expect(data.user.id).toBe(user.id);
});

test('a code works once, even for simultaneous requests', async ({ stack }) => {
  const email = generateEmail();
  const code = await requestCode(stack, email);
  const results = await Promise.allSettled(
    Array.from({ length: 4 }, () => verifyCode(stack, email, code)),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

test('a code expires after 10 minutes', async ({ stack }) => {
  const email = generateEmail();
  const code = await requestCode(stack, email);
  stack.clock.advance({ minutes: 10 });
  expect(await getFailure(verifyCode(stack, email, code))).toMatchObject({
    status: 400,
    code: 'code_invalid',
  });
});

test('a second request leaves the first code valid', async ({ stack }) => {
  const email = generateEmail();
  const firstCode = await requestCode(stack, email);
  await requestCode(stack, email);
  expect((await verifyCode(stack, email, firstCode)).status).toBe(200);
});

test('five wrong attempts invalidate the code', async ({ stack }) => {
  const email = generateEmail();
  const code = await requestCode(stack, email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let attempt = 0; attempt < 5; attempt += 1)
    await getFailure(verifyCode(stack, email, wrongCode));
  expect(await getFailure(verifyCode(stack, email, code))).toMatchObject({ code: 'code_invalid' });
});

test('the sixth code request in an hour is rejected with Retry-After', async ({ stack }) => {
  const email = generateEmail();
  for (let count = 0; count < 5; count += 1) await requestCode(stack, email);
  expect(await getFailure(requestCode(stack, email))).toMatchObject({
    status: 429,
    code: 'limit_codes_per_hour',
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

test('the email is in the language of the request', async ({ stack }) => {
  const headers = { 'accept-language': 'en' };
  await createApiClient(stack.url).post(
    '/auth/otp/request',
    { email: generateEmail() },
    { headers },
  );
  expect(stack.standIns.inbox[0]?.text).toContain('Your Luumo sign-in code');
});

test('signing out revokes the token', async ({ stack }) => {
  const { api } = await createAccount(stack);
  await api.delete('/auth/session');
  expect(await getFailure(api.get('/me'))).toMatchObject({ status: 401 });
});

test('a session ends after 180 days', async ({ stack }) => {
  const { api } = await createAccount(stack);
  stack.clock.advance({ days: 180 });
  expect(await getFailure(api.get('/me'))).toMatchObject({ status: 401 });
});
