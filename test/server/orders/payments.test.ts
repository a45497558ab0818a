import { randomUUID } from 'node:crypto';

import { OPERATORS } from '@luumo/contract/orders';
import { recheckOrder } from '@luumo/server/modules/orders/orderChecks';
import { describe, expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import {
  answerOrder,
  createPendingOrder,
  getBalance,
  getLedger,
  getOrder,
  getPayment,
  getPaymentsFrom,
  placeOrder,
  waitForOrderStatus,
} from '../../support/credits';
import { test } from '../../support/serverTest';

describe.for(OPERATORS)('%s', (operator) => {
  test('an accepted request leaves the order pending and prompts the payer', async ({ stack }) => {
    const order = await placeOrder(await createAccount(stack), { operator });
    expect(order.status).toBe('pending');
    expect(getPayment(stack, order)).toMatchObject({
      operator,
      payerPhone: order.payerPhone,
      amountXaf: 5000,
    });
  });

  test('a paid order stores the receipt id and the settlement time', async ({ stack }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    await answerOrder(stack, order, 'succeeded');
    expect(await waitForOrderStatus(account, order.id, 'succeeded')).toMatchObject({
      receiptId: getPayment(stack, order).receiptId,
      settledAt: expect.any(String),
    });
  });

  test('a declined payment fails the order and adds no credits', async ({ stack }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    await answerOrder(stack, order, 'failed');
    expect((await waitForOrderStatus(account, order.id, 'failed')).failureReason).toBe('declined');
    expect(await getLedger(account)).toMatchObject({ balance: 0, items: [] });
  });

  test('ten success callbacks and a status check at once add one ledger row', async ({ stack }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    await Promise.all([
      answerOrder(stack, order, 'succeeded', 10),
      recheckOrder(stack.app.context, order.id),
    ]);
    expect(await getLedger(account)).toMatchObject({
      balance: 50,
      items: [{ delta: 50, reason: 'topup', item: 'pack_50', refId: order.id }],
    });
  });

  test('repeats of POST /orders give one order and one prompt', async ({ stack }) => {
    const account = await createAccount(stack);
    const fields = { id: randomUUID(), operator };
    await Promise.all([placeOrder(account, fields), placeOrder(account, fields)]);
    const order = await placeOrder(account, fields);

    expect((await account.api.get('/orders')).data.items).toEqual([order]);
    expect(getPaymentsFrom(stack, order.payerPhone)).toHaveLength(1);
  });

  test('a payment with no callback is credited by polling', async ({ stack }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    await answerOrder(stack, order, 'succeeded', 0);
    await waitForOrderStatus(account, order.id, 'succeeded');
    expect(await getLedger(account)).toMatchObject({ balance: 50, items: [{ delta: 50 }] });
  });

  test('a payment in minute 12 is credited once', async ({ stack }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    await stack.advanceTime({ minutes: 11 });
    expect((await getOrder(account, order.id)).status).toBe('expired');

    await answerOrder(stack, order, 'succeeded', 0);
    await stack.advanceTime({ minutes: 1 });
    await waitForOrderStatus(account, order.id, 'succeeded');
    await answerOrder(stack, order, 'succeeded');
    expect(await getLedger(account)).toMatchObject({ balance: 50, items: [{ delta: 50 }] });
  });

  test('success outlasts a failure notice and the expiry sweep', async ({ stack }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    await answerOrder(stack, order, 'succeeded');
    const settledOrder = await waitForOrderStatus(account, order.id, 'succeeded');

    await answerOrder(stack, order, 'failed');
    await stack.advanceTime({ minutes: 11 });
    expect(await getOrder(account, order.id)).toEqual(settledOrder);
    expect(await getBalance(account)).toBe(50);
  });

  test('a payment that the operator first reported as failed is credited', async ({ stack }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    await answerOrder(stack, order, 'failed');
    await waitForOrderStatus(account, order.id, 'failed');
    await answerOrder(stack, order, 'succeeded');
    await expect.poll(() => getBalance(account)).toBe(50);
  });

  test('a payment of another amount adds no credits', async ({ stack }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    getPayment(stack, order).amountXaf = 50;
    await answerOrder(stack, order, 'succeeded');
    const { failureReason } = await waitForOrderStatus(account, order.id, 'failed');
    expect(failureReason).toBe('amount_mismatch');
    expect(await getBalance(account)).toBe(0);
  });

  test.for([
    ['insufficient_funds', 'insufficient_funds'],
    ['not_found', 'wallet_not_found'],
    ['blocked', 'wallet_blocked'],
    ['limit_reached', 'wallet_limit_reached'],
  ] as const)('wallet fault %s fails the order with %s', async ([fault, reason], { stack }) => {
    const account = await createAccount(stack);
    const payerPhone = '+237671000001';
    stack.standIns.walletFaults.set(payerPhone, fault);
    const { id } = await placeOrder(account, { operator, payerPhone });
    await stack.advanceTime({ seconds: 3 });
    expect((await waitForOrderStatus(account, id, 'failed')).failureReason).toBe(reason);
  });
});
