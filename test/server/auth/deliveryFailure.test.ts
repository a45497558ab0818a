import { expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import type { StandIn } from '../../../dev/standIns/standIn';
import { createAccount, generateEmail } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { generatePhone } from '../../support/phones';
import { startTestStack } from '../../support/testStack';

/** Makes more requests than any limit per account or recipient allows. */
async function retryDuringOutage(standIn: StandIn, requestCode: () => Promise<unknown>) {
  standIn.isAvailable = false;
  for (let count = 0; count < 11; count += 1)
    expect((await getFailure(requestCode())).code).toBe('code_delivery_failed');
  standIn.isAvailable = true;
}

test('a mail outage uses none of the code allowance', async () => {
  const stack = await startTestStack({ LOG_LEVEL: 'silent' });
  onTestFinished(() => stack.close());
  const email = generateEmail();
  const requestCode = () => createApiClient(stack.url).post('/auth/otp/request', { email });
  await retryDuringOutage(stack.standIns.servers.smtp, requestCode);
  expect((await requestCode()).status).toBe(200);
});

test('an SMS outage uses none of the code allowance or the daily budget', async () => {
  const stack = await startTestStack({ LOG_LEVEL: 'silent', SMS_DAILY_BUDGET: '1' });
  onTestFinished(() => stack.close());
  const { api } = await createAccount(stack);
  const phone = generatePhone();
  const requestCode = () => api.post('/me/phone/request', { phone });
  await retryDuringOutage(stack.standIns.servers.sms, requestCode);
  expect((await requestCode()).status).toBe(200);
});

test('an undelivered code that received a wrong attempt stays counted', async () => {
  const stack = await startTestStack({ LOG_LEVEL: 'silent' });
  onTestFinished(() => stack.close());
  const api = createApiClient(stack.url);
  const email = generateEmail();
  vi.spyOn(stack.app.context.mailer, 'sendMail').mockImplementation(async ({ text }) => {
    const code = text.includes('000000') ? '000001' : '000000';
    await getFailure(api.post('/auth/otp/verify', { email, code }));
    throw new Error('SMTP timeout');
  });
  const requestCode = () => getFailure(api.post('/auth/otp/request', { email }));
  for (let count = 0; count < 5; count += 1) await requestCode();
  expect((await requestCode()).code).toBe('limit_codes_per_hour');
});
