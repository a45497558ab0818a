import { expect, onTestFinished, test, vi } from 'vitest';

import { createApiClient, getLatestCode } from '../../../dev/apiClient';
import { KANNEL_CREDENTIALS } from '../../../dev/standIns/kannel';
import { createAccount } from '../../support/accounts';
import { sendMessage, startConversation } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { publishListing } from '../../support/listings';
import { addNotices } from '../../support/notices';
import { verifyPhone } from '../../support/phones';
import { registerPushToken } from '../../support/pushes';
import { startTestStack } from '../../support/testStack';

test('debug logs hold no token, code, phone number, email address or message text', async () => {
  const lines: string[] = [];
  const stack = await startTestStack({ LOG_LEVEL: 'debug' }, { write: (line) => lines.push(line) });
  onTestFinished(() => stack.close());
  const account = await createAccount(stack);
  const { email } = account.user;
  const phone = await verifyPhone(stack, account);
  const pushToken = await registerPushToken(account);
  const visitorApi = createApiClient(stack.url);
  const listing = await publishListing(await createAccount(stack));
  const conversation = await startConversation(account, listing.id);

  const message = await sendMessage(account, conversation.id, 'Private text');
  await getFailure(
    visitorApi.post('/auth/otp/verify', { email, code: getLatestCode(stack, email) }),
  );
  await getFailure(account.api.get(`/unknown/${email}`, { params: { phone } }));
  for (const server of Object.values(stack.standIns.servers)) server.isAvailable = false;
  await getFailure(visitorApi.post('/auth/otp/request', { email }));
  await getFailure(account.api.post('/me/phone/request', { phone }));
  await addNotices(stack, account);
  await stack.waitForJobs();
  // A mail server quotes the address that it rejects.
  vi.spyOn(stack.app.context.mailer, 'sendMail').mockRejectedValue(
    new Error(`550 <${email}>: unknown user`),
  );
  await getFailure(visitorApi.post('/auth/otp/request', { email }));

  const log = lines.join('').replace(/"(pid|hostname)":[^,]+/g, '');
  expect(log.match(/code_delivery_failed/g)).toHaveLength(3);
  expect(log).toContain('Push failed');
  for (const secret of [
    email,
    phone.slice(4),
    account.token,
    pushToken,
    message.body,
    KANNEL_CREDENTIALS.SMS_PASSWORD,
  ])
    expect(log).not.toContain(secret);
  expect(log).not.toMatch(/\b\d{6}\b/);
});
