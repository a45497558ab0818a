import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, vi } from 'vitest';

import { signInByEmail } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { addNotices, listNotices } from '../../support/notices';
import { getPushes, registerPushToken } from '../../support/pushes';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function createRecipient(stack: TestStack, details = {}) {
  const account = await createAccount(stack, details);
  return { account, token: await registerPushToken(account) };
}

/** Makes the gateway fail for `token`, and returns the spy that counts its calls. */
function failPushesTo(stack: TestStack, token: string) {
  const gateway = stack.app.context.pushGateway!;
  const { sendPush } = gateway;
  const spy = vi
    .spyOn(gateway, 'sendPush')
    .mockImplementation((message) =>
      message.token === token ? Promise.reject(new Error('Unavailable')) : sendPush(message),
    );
  onTestFinished(() => spy.mockRestore());
  return spy;
}

async function runScheduledRetries(stack: TestStack) {
  await stack.waitForJobs();
  await stack.app.context.pool.query(`
    SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
    FROM graphile_worker.jobs WHERE task_identifier = 'retry_push'
  `);
  await stack.waitForJobs();
}

test('an Android push names its channel and carries its subject as flat data', async ({
  stack,
}) => {
  const { account, token } = await createRecipient(stack);
  const subjectId = randomUUID();
  await addNotices(stack, account, { subject: { type: 'order', id: subjectId } });
  const [{ id: noticeId }] = await listNotices(account);
  expect(await getPushes(stack, token)).toMatchObject([
    {
      platform: 2,
      title: 'Paiement reçu',
      android: { priority: 'high', notification: { channel_id: 'notices', tag: noticeId } },
      data: { noticeId, noticeTopic: 'payments', subjectType: 'order', subjectId },
    },
  ]);
});

test('an iOS push names the bundle and nests its data under body', async ({ stack }) => {
  const account = await createAccount(stack);
  const token = await registerPushToken(account, { platform: 'ios' });
  await addNotices(stack, account);
  expect(await getPushes(stack, token)).toMatchObject([
    { platform: 1, topic: 'cm.luumo.app', data: { body: { subjectType: 'account' } } },
  ]);
});

test('a push follows the language setting', async ({ stack }) => {
  const { account, token } = await createRecipient(stack, { language: 'en' });
  await addNotices(stack, account);
  expect(await getPushes(stack, token)).toMatchObject([{ title: 'Payment received' }]);
});

test('a push follows the language of the device under the system setting', async ({ stack }) => {
  const account = await createAccount(stack);
  account.api.defaults.headers['accept-language'] = 'en';
  const token = await registerPushToken(account);
  await addNotices(stack, account);
  expect(await getPushes(stack, token)).toMatchObject([{ title: 'Payment received' }]);
});

test('a muted topic is listed but not pushed', async ({ stack }) => {
  const { account, token } = await createRecipient(stack, { mutedTopics: ['payments'] });
  await addNotices(stack, account, { topic: 'payments' });
  await addNotices(stack, account, { topic: 'alerts' });
  expect(await getPushes(stack, token)).toMatchObject([{ data: { noticeTopic: 'alerts' } }]);
  expect(await listNotices(account)).toHaveLength(2);
});

test('a signed-out device gets no push', async ({ stack }) => {
  const { account, token } = await createRecipient(stack);
  await account.api.delete('/auth/session');
  await addNotices(stack, account);
  expect(await getPushes(stack, token)).toEqual([]);
});

test('a device whose session expired gets no push', async ({ stack }) => {
  const { account, token } = await createRecipient(stack);
  stack.clock.advance({ days: 180 });
  await addNotices(stack, account);
  expect(await getPushes(stack, token)).toEqual([]);
});

test('a token moves to the next user who registers it', async ({ stack }) => {
  const { account: previousUser, token } = await createRecipient(stack);
  const nextUser = await createAccount(stack);
  await registerPushToken(nextUser, { token });
  await addNotices(stack, previousUser, { topic: 'payments' });
  await addNotices(stack, nextUser, { topic: 'alerts' });
  expect(await getPushes(stack, token)).toMatchObject([{ data: { noticeTopic: 'alerts' } }]);
});

test('simultaneous registrations of one token give one push', async ({ stack }) => {
  const { account, token } = await createRecipient(stack);
  await Promise.all(Array.from({ length: 5 }, () => registerPushToken(account, { token })));
  await addNotices(stack, account);
  expect(await getPushes(stack, token)).toHaveLength(1);
});

test('a malformed token is rejected', async ({ stack }) => {
  const registration = registerPushToken(await createAccount(stack), { token: 'a\u0000b' });
  expect(await getFailure(registration)).toMatchObject({ status: 400 });
});

test('a token that the gateway reports as unregistered is dropped', async ({ stack }) => {
  const { account, token } = await createRecipient(stack);
  stack.standIns.invalidPushTokens.add(token);
  await addNotices(stack, account);
  await stack.waitForJobs();
  await addNotices(stack, account);
  expect(await getPushes(stack, token)).toHaveLength(1);
});

test('a retry reaches the failed device without repeating the push to another', async ({
  stack,
}) => {
  const { account, token: failingToken } = await createRecipient(stack);
  const workingToken = await registerPushToken(await signInByEmail(stack, account.user.email));
  const spy = failPushesTo(stack, failingToken);
  await addNotices(stack, account);
  expect(await getPushes(stack, failingToken)).toHaveLength(0);

  spy.mockRestore();
  await runScheduledRetries(stack);
  expect(await getPushes(stack, failingToken)).toHaveLength(1);
  expect(await getPushes(stack, workingToken)).toHaveLength(1);
});

test('a failing push is attempted five times in all', async ({ stack }) => {
  const { account, token } = await createRecipient(stack);
  const spy = failPushesTo(stack, token);
  await addNotices(stack, account);
  for (let round = 0; round < 6; round += 1) await runScheduledRetries(stack);
  expect(spy).toHaveBeenCalledTimes(5);
});
