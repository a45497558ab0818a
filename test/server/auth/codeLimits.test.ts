import { RATE_LIMITS, type RateLimitName } from '@luumo/contract/limits';
import { consumeRateLimit } from '@luumo/server/modules/rateLimits/rateLimits';
import { expect, onTestFinished, test } from 'vitest';

import { createApiClient, getLatestCode, type ApiTarget } from '../../../dev/apiClient';
import { startStack } from '../../../dev/stack';
import { generateEmail } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { startTestStack, type TestStack } from '../../support/testStack';

async function startIsolatedStack(environment = {}) {
  const stack = await startTestStack(environment);
  onTestFinished(() => stack.close());
  return stack;
}

async function startTwoInstances() {
  const first = await startIsolatedStack();
  const second = await startStack({
    DATABASE_URL: first.databaseUrl,
    MEDIA_DIR: first.mediaDirectory,
  });
  onTestFinished(() => second.close());
  return [first, second];
}

function exhaustLimit({ app: { context } }: TestStack, name: RateLimitName, ip: string) {
  return context.database.transaction().execute(async (transaction) => {
    for (let count = 0; count < RATE_LIMITS[name].maxCount; count += 1)
      await consumeRateLimit(context, transaction, name, ip);
  });
}

function requestCode({ url }: ApiTarget, { email = generateEmail(), forwardedFor = '' }) {
  const headers = { 'x-forwarded-for': forwardedFor };
  return createApiClient(url).post('/auth/otp/request', { email }, { headers });
}

test.for(['', '192.0.2.1'])(
  'X-Forwarded-For is ignored from a peer outside TRUSTED_PROXIES="%s"',
  async (TRUSTED_PROXIES) => {
    const stack = await startIsolatedStack({ TRUSTED_PROXIES });
    await exhaustLimit(stack, 'limit_codes_per_ip', '127.0.0.1');
    const failure = await getFailure(requestCode(stack, { forwardedFor: '203.0.113.1' }));
    expect(failure).toMatchObject({ status: 429, code: 'limit_codes_per_ip' });
  },
);

test('behind a trusted proxy, only the address that the proxy appended counts', async () => {
  const stack = await startIsolatedStack({ TRUSTED_PROXIES: '127.0.0.1' });
  await exhaustLimit(stack, 'limit_codes_per_ip', '203.0.113.1');
  const failure = await getFailure(
    requestCode(stack, { forwardedFor: '203.0.113.2, 203.0.113.1' }),
  );
  expect(failure.code).toBe('limit_codes_per_ip');
  expect((await requestCode(stack, { forwardedFor: '203.0.113.1, 203.0.113.2' })).status).toBe(200);
});

test('passkey challenges are limited per IP address', async () => {
  const stack = await startIsolatedStack();
  await exhaustLimit(stack, 'limit_passkey_challenges', '127.0.0.1');
  const failure = await getFailure(createApiClient(stack.url).post('/auth/passkey/options', {}));
  expect(failure).toMatchObject({ status: 429, code: 'limit_passkey_challenges' });
});

test('two instances together send 5 codes an hour to an address', async () => {
  const instances = await startTwoInstances();
  const email = generateEmail();
  await Promise.allSettled(
    Array.from({ length: 12 }, (_, index) => requestCode(instances[index % 2], { email })),
  );
  expect(instances.flatMap(({ standIns }) => standIns.inbox)).toHaveLength(5);
});

test('two instances together allow 5 wrong attempts', async () => {
  const [first, second] = await startTwoInstances();
  const email = generateEmail();
  await requestCode(first, { email });
  const code = getLatestCode(first, email) === '000000' ? '000001' : '000000';
  const errorCodes = [];
  for (const { url } of [first, second, first, second, first]) {
    const verification = createApiClient(url).post('/auth/otp/verify', { email, code });
    errorCodes.push((await getFailure(verification)).code);
  }
  expect(errorCodes).toEqual([...Array(4).fill('code_invalid'), 'code_attempts_exhausted']);
});

test('an address gets 10 codes a day', async () => {
  const stack = await startIsolatedStack();
  const email = generateEmail();
  for (let count = 0; count < 10; count += 1) {
    await requestCode(stack, { email });
    stack.clock.advance({ hours: 1 });
  }
  expect(await getFailure(requestCode(stack, { email }))).toMatchObject({
    code: 'limit_codes_per_day',
  });
});
