import { expect, onTestFinished } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { addPasskey, createAuthenticator } from '../../support/passkeys';
import { test } from '../../support/serverTest';
import { startTestStack, type TestStack } from '../../support/testStack';

const INVALID_PASSKEY = { status: 400, code: 'passkey_invalid' };
const FINGERPRINT = Array.from({ length: 32 }, (_, index) => (0xe0 + index).toString(16)).join(':');

async function createAccountWithPasskey(stack: TestStack) {
  const account = await createAccount(stack);
  return { account, ...(await addPasskey(stack, account)) };
}

async function createAssertion(stack: TestStack, authenticator, overrides = {}) {
  const { data: options } = await createApiClient(stack.url).post('/auth/passkey/options', {});
  return authenticator.createAssertion({ ...options, ...overrides });
}

function verifyAssertion(stack: TestStack, assertion) {
  return createApiClient(stack.url).post('/auth/passkey/verify', assertion);
}

test('a passkey gives a working session for its account', async ({ stack }) => {
  const { account, authenticator } = await createAccountWithPasskey(stack);
  const { data } = await verifyAssertion(stack, await createAssertion(stack, authenticator));
  expect((await createApiClient(stack.url, data.token).get('/me')).data.id).toBe(account.user.id);
});

test('the list gives the last use and no key material', async ({ stack }) => {
  const { account, authenticator, passkey } = await createAccountWithPasskey(stack);
  await verifyAssertion(stack, await createAssertion(stack, authenticator));
  expect((await account.api.get('/me/passkeys')).data.items).toEqual([
    {
      id: passkey.id,
      platform: 'android',
      createdAt: passkey.createdAt,
      lastUsedAt: expect.any(String),
    },
  ]);
});

test('an assertion works once, even for simultaneous requests', async ({ stack }) => {
  const { authenticator } = await createAccountWithPasskey(stack);
  const assertion = await createAssertion(stack, authenticator);
  const results = await Promise.allSettled([1, 2, 3].map(() => verifyAssertion(stack, assertion)));
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected', 'rejected']);
});

test('a challenge expires after 5 minutes', async ({ stack }) => {
  const { authenticator } = await createAccountWithPasskey(stack);
  const assertion = await createAssertion(stack, authenticator);
  stack.clock.advance({ minutes: 5 });
  expect(await getFailure(verifyAssertion(stack, assertion))).toMatchObject(INVALID_PASSKEY);
});

test.for([
  { origin: 'https://other.example' },
  { rpId: 'other.example' },
  { challenge: 'never-issued' },
  { challenge: null },
  { isUserVerified: false },
])('an assertion with %j is rejected', async (overrides, { stack }) => {
  const { authenticator } = await createAccountWithPasskey(stack);
  const assertion = await createAssertion(stack, authenticator, overrides);
  expect(await getFailure(verifyAssertion(stack, assertion))).toMatchObject(INVALID_PASSKEY);
});

test('an assertion signed by another key is rejected', async ({ stack }) => {
  const { authenticator } = await createAccountWithPasskey(stack);
  const { response } = await createAssertion(stack, createAuthenticator(stack.url));
  const assertion = { ...(await createAssertion(stack, authenticator)), response };
  expect(await getFailure(verifyAssertion(stack, assertion))).toMatchObject(INVALID_PASSKEY);
});

test('a removed passkey gives no session', async ({ stack }) => {
  const { account, authenticator, passkey } = await createAccountWithPasskey(stack);
  await account.api.delete(`/me/passkeys/${passkey.id}`);
  const assertion = await createAssertion(stack, authenticator);
  expect(await getFailure(verifyAssertion(stack, assertion))).toMatchObject({
    code: 'passkey_unknown',
  });
});

test('a user cannot remove the passkey of another', async ({ stack }) => {
  const { account, passkey } = await createAccountWithPasskey(stack);
  await (await createAccount(stack)).api.delete(`/me/passkeys/${passkey.id}`);
  expect((await account.api.get('/me/passkeys')).data.items).toHaveLength(1);
});

test('a registered credential cannot be added to a second account', async ({ stack }) => {
  const { authenticator } = await createAccountWithPasskey(stack);
  const registration = addPasskey(stack, await createAccount(stack), authenticator);
  expect(await getFailure(registration)).toMatchObject(INVALID_PASSKEY);
});

test('a registration challenge works only in the session that requested it', async ({ stack }) => {
  const [account, stranger] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const { data: options } = await account.api.post('/me/passkeys/options', {});
  const credential = createAuthenticator(stack.url).createCredential(options);
  const registration = stranger.api.post('/me/passkeys', { credential, platform: 'web' });
  expect(await getFailure(registration)).toMatchObject(INVALID_PASSKEY);
});

test('a malformed attestation is rejected', async ({ stack }) => {
  const { api } = await createAccount(stack);
  const response = { clientDataJSON: 'abcd', attestationObject: 'abcd' };
  const credential = { id: 'abcd', rawId: 'abcd', type: 'public-key', response };
  const registration = api.post('/me/passkeys', { credential, platform: 'web' });
  expect(await getFailure(registration)).toMatchObject(INVALID_PASSKEY);
});

test('an account can have 10 passkeys', async ({ stack }) => {
  const account = await createAccount(stack);
  for (let count = 0; count < 10; count += 1) await addPasskey(stack, account);
  expect(await getFailure(addPasskey(stack, account))).toMatchObject({
    code: 'passkey_limit_reached',
  });
});

test('ANDROID_CERT_FINGERPRINTS gives both the asset links and the allowed origin', async () => {
  const stack = await startTestStack({ ANDROID_CERT_FINGERPRINTS: FINGERPRINT });
  onTestFinished(() => stack.close());
  const { authenticator } = await createAccountWithPasskey(stack);
  const origin = 'android:apk-key-hash:4OHi4-Tl5ufo6err7O3u7_Dx8vP09fb3-Pn6-_z9_v8';
  const assertion = await createAssertion(stack, authenticator, { origin });

  expect((await verifyAssertion(stack, assertion)).status).toBe(200);
  expect((await createApiClient(stack.url).get('/.well-known/assetlinks.json')).data).toEqual([
    {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'cm.luumo.app',
        sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()],
      },
    },
  ]);
});

test('APPLE_TEAM_ID associates the iOS app with passkeys and shared links', async () => {
  const stack = await startTestStack({ APPLE_TEAM_ID: 'TEAMID1234' });
  onTestFinished(() => stack.close());
  const { headers, data } = await createApiClient(stack.url).get(
    '/.well-known/apple-app-site-association',
  );
  const appIds = ['TEAMID1234.cm.luumo.app'];
  expect(headers['content-type']).toMatch(/^application\/json/);
  expect(data).toEqual({
    webcredentials: { apps: appIds },
    applinks: { details: [{ appIDs: appIds, components: [{ '/': '/l/*' }] }] },
  });
});
