import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { sendCallbacks } from '../../../dev/standIns/paymentCallbacks';
import { createAccount } from '../../support/accounts';
import {
  createPendingOrder,
  getBalance,
  getOrder,
  getPayment,
  placeOrder,
  topUpCredits,
} from '../../support/credits';
import { getFailure } from '../../support/failures';
import { test } from '../../support/serverTest';

test.for([
  ['pack_50', 5000, 50],
  ['pack_120', 12_000, 120],
  ['pack_300', 30_000, 300],
] as const)('%s costs %i XAF and adds %i credits', async ([packId, xaf, credits], { stack }) => {
  const account = await createAccount(stack);
  const order = await topUpCredits(stack, account, packId);
  expect(getPayment(stack, order).amountXaf).toBe(xaf);
  expect(await getBalance(account)).toBe(credits);
});

test.for([
  [{ payerPhone: '+33612345678' }, { payerPhone: 'phone_foreign' }],
  [{ payerPhone: '222123456' }, { payerPhone: 'phone_fixed_line' }],
  [{ payerPhone: '71234567' }, { payerPhone: 'phone_missing_leading_six' }],
  [{ packId: 'pack_1' }, { packId: 'pack_unknown' }],
  [{ operator: 'nexttel' }, { operator: 'operator_required' }],
])('rejects %j with %j', async ([fields, expectedErrors], { stack }) => {
  const account = await createAccount(stack);
  const failure = await getFailure(placeOrder(account, fields));
  expect(failure).toMatchObject({ status: 400, fields: expectedErrors });
  expect((await account.api.get('/orders')).data.items).toEqual([]);
});

test('a number with the prefix of the other operator can pay', async ({ stack }) => {
  const fields = { operator: 'mtn', payerPhone: '6 91 23 45 67' };
  expect(await placeOrder(await createAccount(stack), fields)).toMatchObject({
    status: 'pending',
    payerPhone: '+237691234567',
  });
});

test('another user’s order id is a conflict', async ({ stack }) => {
  const { order } = await createPendingOrder(stack);
  const failure = await getFailure(placeOrder(await createAccount(stack), { id: order.id }));
  expect(failure).toMatchObject({ status: 409, code: 'id_conflict' });
});

test('another user’s order cannot be read', async ({ stack }) => {
  const { order } = await createPendingOrder(stack);
  expect((await getFailure(getOrder(await createAccount(stack), order.id))).status).toBe(404);
});

test('a callback with the secret of another order is refused', async ({ stack }) => {
  const { account, order } = await createPendingOrder(stack);
  const otherOrder = await placeOrder(account);
  const url = getPayment(stack, otherOrder).callbackUrl.replace(otherOrder.id, order.id);
  const failure = await getFailure(createApiClient(stack.url).post(url, { status: 'SUCCESSFULL' }));
  expect(failure.status).toBe(404);
});

test('a callback that claims a success the operator does not confirm adds nothing', async ({
  stack,
}) => {
  const { account, order } = await createPendingOrder(stack);
  await sendCallbacks({ ...getPayment(stack, order), status: 'succeeded' }, 1);
  expect((await getOrder(account, order.id)).status).toBe('pending');
  expect(await getBalance(account)).toBe(0);
});

test.for([
  ['PUT', 'application/json', '{}'],
  ['POST', 'application/json', ''],
  ['POST', 'application/x-www-form-urlencoded', 'status=SUCCESSFULL'],
])(
  'a %s callback of type %s with body "%s" is accepted',
  async ([method, type, body], { stack }) => {
    const { order } = await createPendingOrder(stack);
    const headers = { 'content-type': type };
    const response = await fetch(getPayment(stack, order).callbackUrl, { method, headers, body });
    expect(await response.json()).toEqual({ ok: true });
  },
);

test('the eleventh prompt of an account in an hour is refused', async ({ stack }) => {
  const account = await createAccount(stack);
  await Promise.all(Array.from({ length: 10 }, () => placeOrder(account)));
  const failure = await getFailure(placeOrder(account, { payerPhone: '691000001' }));
  expect(failure).toMatchObject({ status: 429, code: 'limit_prompts_per_account' });
});

test('the eleventh prompt to a number in an hour is refused for any account', async ({ stack }) => {
  const account = await createAccount(stack);
  const fields = { payerPhone: '691000002' };
  await Promise.all(Array.from({ length: 10 }, () => placeOrder(account, fields)));
  const failure = await getFailure(placeOrder(await createAccount(stack), fields));
  expect(failure).toMatchObject({ status: 429, code: 'limit_prompts_per_payer' });
});

async function createAccountWithThreePayers(stack) {
  const account = await createAccount(stack);
  for (const payerPhone of ['691000011', '691000012', '691000013']) {
    await placeOrder(account, { payerPhone });
  }
  return account;
}

test('a fourth payer number is refused until its Retry-After', async ({ stack }) => {
  const account = await createAccountWithThreePayers(stack);
  const failure = await getFailure(placeOrder(account, { payerPhone: '691000014' }));
  expect(failure).toMatchObject({ status: 429, code: 'limit_payer_numbers' });

  stack.clock.advance({ seconds: Number(failure.headers['retry-after']) });
  expect((await placeOrder(account, { payerPhone: '691000014' })).status).toBe('pending');
});

test('one of three payer numbers can be used again', async ({ stack }) => {
  const account = await createAccountWithThreePayers(stack);
  expect((await placeOrder(account, { payerPhone: '691000011' })).status).toBe('pending');
});
