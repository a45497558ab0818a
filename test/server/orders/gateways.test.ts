import { randomUUID } from 'node:crypto';

import { OPERATORS } from '@luumo/contract/orders';
import { createAdapters } from '@luumo/server/adapters/createAdapters';
import { readSettings } from '@luumo/server/settings';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { startStandIns, type StandIns } from '../../../dev/standIns/startStandIns';

let standIns: StandIns;

beforeEach(async () => {
  standIns = await startStandIns();
});

afterEach(async () => {
  vi.useRealTimers();
  await standIns.close();
});

function createGateway(operator, environment = {}) {
  const settings = readSettings({
    DATABASE_URL: 'postgres://localhost/unused',
    PUBLIC_URL: 'http://localhost',
    ...standIns.environment,
    ...environment,
  });
  return createAdapters(settings).paymentGateways[operator];
}

async function requestPayment(gateway, providerRef?: string) {
  return gateway.requestPayment({
    providerRef: providerRef ?? (await gateway.createReference()),
    orderId: randomUUID(),
    payerPhone: '+237671234567',
    amountXaf: 5000,
    callbackUrl: 'http://localhost/unused',
  });
}

/** The result of a paid payment whose status response has the given fields replaced. */
async function getResultWith(operator, responseOverrides) {
  const gateway = createGateway(operator);
  await requestPayment(gateway);
  const payment = Object.assign(standIns.payments[0], { status: 'succeeded', responseOverrides });
  return gateway.getPaymentResult(payment.id);
}

function getRequestCount(operator, routePattern: RegExp) {
  const counts = [...standIns.servers[operator].requestCounts];
  return counts.find(([route]) => routePattern.test(route))?.[1] ?? 0;
}

describe.for(OPERATORS)('%s', (operator) => {
  test('simultaneous and later requests share one token', async () => {
    const gateway = createGateway(operator);
    await Promise.all([requestPayment(gateway), requestPayment(gateway)]);
    await requestPayment(gateway);
    expect(getRequestCount(operator, /\/token/)).toBe(1);
  });

  test('a token is renewed 10 minutes before it expires', async () => {
    const gateway = createGateway(operator);
    await requestPayment(gateway);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 50 * 60_000 });
    await requestPayment(gateway);
    expect(getRequestCount(operator, /\/token/)).toBe(2);
  });

  test('a revoked token is replaced within the request', async () => {
    const gateway = createGateway(operator);
    await requestPayment(gateway);
    standIns.accessTokens[operator].clear();
    expect(await requestPayment(gateway)).toEqual({ status: 'pending' });
  });

  test('a request that times out has an unknown outcome, which the status resolves', async () => {
    const gateway = createGateway(operator, { PAYMENT_TIMEOUT_MS: '1500' });
    const providerRef = await gateway.createReference();
    standIns.servers[operator].stalledPaths = /\/(requesttopay|mp\/pay)$/;
    await expect(requestPayment(gateway, providerRef)).rejects.toThrow(/timeout/);
    expect(await gateway.getPaymentResult(providerRef)).toEqual({ status: 'pending' });
  });

  test('an unused reference is not_requested', async () => {
    const gateway = createGateway(operator);
    const result = await gateway.getPaymentResult(await gateway.createReference());
    expect(result).toEqual({ status: 'not_requested' });
  });
});

test.for([
  [{ status: 'CREATED' }, { status: 'pending' }],
  [{ status: 'ONGOING' }, { status: 'pending' }],
  [{ amount: 5000 }, { status: 'succeeded', amountXaf: 5000 }],
  [{ amount: null }, { status: 'pending' }],
  [{ currency: 'EUR' }, { reason: 'amount_mismatch' }],
  [{ status: 'CANCELLED' }, { reason: 'declined' }],
  [{ status: 'FAILED', reason: 'EXPIRED' }, { reason: 'approval_timeout' }],
  [{ status: 'FAILED', reason: { code: 'NOT_ENOUGH_FUNDS' } }, { reason: 'insufficient_funds' }],
  [{ status: 'FAILED', reason: 'PAYEE_NOT_FOUND' }, { reason: 'operator_error' }],
  [{ status: 'FAILED', reason: 'INTERNAL_PROCESSING_ERROR' }, { reason: 'unspecified' }],
])('the MTN status %j is %j', async ([fields, expected]) => {
  expect(await getResultWith('mtn', fields)).toMatchObject(expected);
});

test.for([
  [{ status: 'INITIATED' }, { status: 'pending' }],
  [{ status: 'PROCESSING' }, { status: 'pending' }],
  [{ amount: '5000' }, { status: 'succeeded', amountXaf: 5000 }],
  [{ amount: null }, { status: 'pending' }],
  [{ status: 'EXPIRED', amount: null, txnid: null }, { reason: 'approval_timeout' }],
  [{ status: 'CANCELLED' }, { reason: 'declined' }],
  [{ status: 'FAILED', confirmtxnmessage: 'Utilisateur bloqué' }, { reason: 'wallet_blocked' }],
  [{ status: 'FAILED' }, { reason: 'unspecified' }],
])('the Orange status %j is %j', async ([fields, expected]) => {
  expect(await getResultWith('orange', fields)).toMatchObject(expected);
});

test('a repeated MTN request is pending and prompts once', async () => {
  const gateway = createGateway('mtn');
  const providerRef = await gateway.createReference();
  await requestPayment(gateway, providerRef);
  expect(await requestPayment(gateway, providerRef)).toEqual({ status: 'pending' });
  expect(standIns.payments).toHaveLength(1);
});

test.for([
  ['mtn', { MTN_TARGET_ENVIRONMENT: 'sandbox' }],
  ['orange', { ORANGE_MERCHANT_PIN: 'wrong-pin' }],
])('%s refuses a request made with %j', async ([operator, environment]) => {
  const result = await requestPayment(createGateway(operator, environment));
  expect(result).toMatchObject({ status: 'failed', reason: 'operator_error' });
});

test.for([
  ['true', 1],
  [undefined, 0],
])('ORANGE_SEND_PUSH=%s makes %i push calls', async ([value, expectedCount]) => {
  await requestPayment(createGateway('orange', { ORANGE_SEND_PUSH: value }));
  expect(getRequestCount('orange', /\/push\//)).toBe(expectedCount);
});

test('a failed Orange push leaves the payment pending', async () => {
  standIns.servers.orange.droppedPaths = /\/push\//;
  const result = await requestPayment(createGateway('orange', { ORANGE_SEND_PUSH: 'true' }));
  expect(result).toEqual({ status: 'pending' });
});

test('the sandbox currency is refused outside the sandbox', () => {
  expect(() => createGateway('mtn', { MTN_CURRENCY: 'EUR' })).toThrow(/MTN_CURRENCY/);
});
