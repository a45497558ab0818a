import { expect, onTestFinished } from 'vitest';

import { getLatestCode, type Account } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { listNotices } from '../../support/notices';
import { generatePhone, verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';
import { startTestStack } from '../../support/testStack';

function requestCode({ api }: Account, phone = generatePhone(), language = 'fr') {
  return api.post('/me/phone/request', { phone }, { headers: { 'accept-language': language } });
}

test.for(['671234567', '6 71 23 45 67', '+237 671234567', '237671234567', '00237671234567'])(
  'the spelling "%s" is stored in E.164',
  async (phone, { stack }) => {
    const account = await createAccount(stack);
    await requestCode(account, phone);
    const code = getLatestCode(stack, '+237671234567');
    const { data } = await account.api.post('/me/phone/verify', { phone, code });
    expect(data.phone).toBe('+237671234567');
  },
);

test('the old eight digits get an error about the leading 6', async ({ stack }) => {
  const failure = await getFailure(requestCode(await createAccount(stack), '71234567'));
  expect(failure.fields).toEqual({ phone: 'phone_missing_leading_six' });
});

test.for(['fr', 'en'])('the SMS in "%s" fits one GSM-7 message', async (language, { stack }) => {
  await requestCode(await createAccount(stack), generatePhone(), language);
  // The stand-in, like Kannel, replaces other characters with "?" and truncates at 160.
  expect(stack.standIns.inbox[0].text).toMatch(/^\d{6} [^?]{1,150}\.$/);
});

test('a number is not stored before it is verified', async ({ stack }) => {
  const account = await createAccount(stack);
  await requestCode(account);
  expect((await account.api.get('/me')).data.phone).toBeNull();
});

test('a code does not work for another user', async ({ stack }) => {
  const phone = generatePhone();
  await requestCode(await createAccount(stack), phone);
  const { api } = await createAccount(stack);
  const verification = api.post('/me/phone/verify', { phone, code: getLatestCode(stack, phone) });
  expect(await getFailure(verification)).toMatchObject({ code: 'code_invalid' });
});

test('a code does not work for another number', async ({ stack }) => {
  const account = await createAccount(stack);
  const phone = generatePhone();
  await requestCode(account, phone);
  const body = { phone: generatePhone(), code: getLatestCode(stack, phone) };
  expect(await getFailure(account.api.post('/me/phone/verify', body))).toMatchObject({
    code: 'code_invalid',
  });
});

test('verifying a number removes it from its previous owner, who gets a notice', async ({
  stack,
}) => {
  const previousOwner = await createAccount(stack);
  const phone = await verifyPhone(stack, previousOwner);
  await verifyPhone(stack, await createAccount(stack), phone);
  expect((await previousOwner.api.get('/me')).data.phone).toBeNull();
  expect(await listNotices(previousOwner)).toMatchObject([{ kind: 'phone_reassigned' }]);
});

test('simultaneous verifications of one number leave one owner', async ({ stack }) => {
  const phone = generatePhone();
  const attempts = [];
  for (let count = 0; count < 3; count += 1) {
    const account = await createAccount(stack);
    await requestCode(account, phone);
    attempts.push({ api: account.api, code: getLatestCode(stack, phone) });
  }
  await Promise.all(attempts.map(({ api, code }) => api.post('/me/phone/verify', { phone, code })));
  const responses = await Promise.all(attempts.map(({ api }) => api.get('/me')));
  expect(responses.filter(({ data }) => data.phone === phone)).toHaveLength(1);
});

test('removing the number also ends the WhatsApp opt-in', async ({ stack }) => {
  const account = await createAccount(stack, { whatsappOptIn: true });
  await verifyPhone(stack, account);
  const { data } = await account.api.delete('/me/phone');
  expect(data).toMatchObject({ phone: null, profiles: [{ whatsappOptIn: false }] });
});

test('one account can request 10 SMS a day', async ({ stack }) => {
  const account = await createAccount(stack);
  for (let count = 0; count < 10; count += 1) await requestCode(account);
  expect(await getFailure(requestCode(account))).toMatchObject({
    status: 429,
    code: 'limit_sms_per_account',
  });
});

test('one number gets 5 codes an hour across accounts', async ({ stack }) => {
  const account = await createAccount(stack);
  const phone = generatePhone();
  for (let count = 0; count < 5; count += 1) await requestCode(account, phone);
  const failure = await getFailure(requestCode(await createAccount(stack), phone));
  expect(failure).toMatchObject({ status: 429, code: 'limit_codes_per_hour' });
});

test('SMS_DAILY_BUDGET caps the SMS of all accounts', async () => {
  const stack = await startTestStack({ SMS_DAILY_BUDGET: '1' });
  onTestFinished(() => stack.close());
  await requestCode(await createAccount(stack));
  const failure = await getFailure(requestCode(await createAccount(stack)));
  expect(failure).toMatchObject({ status: 429, code: 'limit_sms_budget' });
});

test('verification is not offered without an SMS gateway', async () => {
  const stack = await startTestStack({ SMS_URL: '', SMS_USERNAME: '', SMS_PASSWORD: '' });
  onTestFinished(() => stack.close());
  const account = await createAccount(stack);
  expect((await account.api.get('/app-config')).data.phoneVerification).toBe(false);
  expect(await getFailure(requestCode(account))).toMatchObject({
    code: 'phone_verification_unavailable',
  });
});
