import { OPERATORS } from '@luumo/contract/orders';
import { recheckOrder } from '@luumo/server/modules/orders/orderChecks';
import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import {
  answerOrder,
  createPendingOrder,
  getBalance,
  getOrder,
  getPaymentsFrom,
  placeOrder,
  waitForChecks,
  waitForOrderStatus,
} from '../../support/credits';
import { test } from '../../support/serverTest';

const PAYMENT_REQUEST_PATHS = /\/(requesttopay|mp\/pay)$/;

test('an order reads as expired after 10 minutes without a sweep', async ({ stack }) => {
  const { account, order } = await createPendingOrder(stack);
  stack.clock.advance({ minutes: 9 });
  expect((await getOrder(account, order.id)).status).toBe('pending');
  stack.clock.advance({ minutes: 1 });
  expect((await getOrder(account, order.id)).status).toBe('expired');
});

async function createExpiredOrder(stack, age = { minutes: 11 }) {
  const { account, order } = await createPendingOrder(stack);
  await stack.advanceTime(age);
  await waitForChecks(stack);
  await stack.app.context.pool.query('SELECT graphile_worker.remove_job($1)', [
    `check_order:${order.id}`,
  ]);
  return { account, order };
}

test('the sweep alone credits a payment made after 23 hours', async ({ stack }) => {
  const { account, order } = await createExpiredOrder(stack, { hours: 23 });
  await answerOrder(stack, order, 'succeeded', 0);
  await stack.advanceTime({ minutes: 10 });
  await expect.poll(() => getBalance(account)).toBe(50);
});

test('a failed order that is paid with no callback is credited', async ({ stack }) => {
  const { account, order } = await createPendingOrder(stack);
  await answerOrder(stack, order, 'failed');
  await waitForOrderStatus(account, order.id, 'failed');
  await waitForChecks(stack);

  await answerOrder(stack, order, 'succeeded', 0);
  await stack.advanceTime({ minutes: 10 });
  await expect.poll(() => getBalance(account)).toBe(50);
});

test('a payer who was charged late is told', async ({ stack }) => {
  const { account, order } = await createExpiredOrder(stack);
  await answerOrder(stack, order, 'succeeded', 3);
  await waitForOrderStatus(account, order.id, 'succeeded');
  expect((await account.api.get('/notices')).data.items).toMatchObject([
    { kind: 'late_payment_credited', subject: { type: 'order', id: order.id } },
  ]);
});

test('after a day only a recheck asks the operator', async ({ stack }) => {
  const { account, order } = await createExpiredOrder(stack, { hours: 25 });
  await answerOrder(stack, order, 'succeeded', 0);
  await stack.advanceTime({ hours: 1 });
  await waitForChecks(stack);
  expect(await getBalance(account)).toBe(0);

  await recheckOrder(stack.app.context, order.id);
  expect(await getBalance(account)).toBe(50);
});

test('a payment hidden by an outage of two days is credited afterwards', async ({ stack }) => {
  const { account, order } = await createExpiredOrder(stack);
  stack.standIns.servers.orange.isAvailable = false;
  await answerOrder(stack, order, 'succeeded', 0);
  await stack.advanceTime({ days: 2 });
  await waitForChecks(stack);

  stack.standIns.servers.orange.isAvailable = true;
  await stack.advanceTime({ minutes: 10 });
  await expect.poll(() => getBalance(account)).toBe(50);
});

test('a recheck reports an unreachable operator', async ({ stack, onTestFinished }) => {
  const { order } = await createPendingOrder(stack);
  stack.standIns.servers.orange.isAvailable = false;
  onTestFinished(() => (stack.standIns.servers.orange.isAvailable = true));
  await expect(recheckOrder(stack.app.context, order.id)).rejects.toMatchObject({
    code: 'operator_unreachable',
  });
});

test('an order stored without a providerRef prompts the payer later', async ({ stack }) => {
  const account = await createAccount(stack);
  stack.standIns.servers.orange.isAvailable = false;
  const order = await placeOrder(account);
  stack.standIns.servers.orange.isAvailable = true;
  expect(order).toMatchObject({ status: 'created', providerRef: null });

  await waitForOrderStatus(account, order.id, 'pending');
  expect(getPaymentsFrom(stack, order.payerPhone)).toHaveLength(1);
});

test.for(OPERATORS)(
  'a payment request that did not reach %s is repeated under the same providerRef',
  async (operator, { stack }) => {
    const account = await createAccount(stack);
    stack.standIns.servers[operator].droppedPaths = PAYMENT_REQUEST_PATHS;
    const order = await placeOrder(account, { operator });
    stack.standIns.servers[operator].droppedPaths = undefined;
    expect(order.status).toBe('created');

    await stack.advanceTime({ minutes: 1 });
    await waitForOrderStatus(account, order.id, 'pending');
    expect(getPaymentsFrom(stack, order.payerPhone)).toMatchObject([{ id: order.providerRef }]);
  },
);

test('an order that expired during an outage prompts no one', async ({ stack }) => {
  const account = await createAccount(stack);
  stack.standIns.servers.orange.isAvailable = false;
  const order = await placeOrder(account);
  stack.clock.advance({ minutes: 11 });
  stack.standIns.servers.orange.isAvailable = true;

  await recheckOrder(stack.app.context, order.id);
  expect(getPaymentsFrom(stack, order.payerPhone)).toEqual([]);
});

test('the order of a deleted account settles and credits no one', async ({ stack }) => {
  const { account, order } = await createPendingOrder(stack);
  await account.api.delete('/me');
  await answerOrder(stack, order, 'succeeded');
  await waitForChecks(stack);

  const { rows } = await stack.app.context.pool.query(
    `SELECT status, user_id, (SELECT count(*) FROM credit_entries WHERE ref_id = $1) AS entry_count
     FROM orders WHERE id = $1`,
    [order.id],
  );
  expect(rows).toEqual([{ status: 'succeeded', user_id: null, entry_count: 0 }]);
});

test('a stalled operator holds up no job, sweep or other operator', async ({
  stack,
  onTestFinished,
}) => {
  const account = await createAccount(stack);
  const { queue } = stack.app.context.paymentGateways.orange;
  for (const payer of [account, await createAccount(stack)]) {
    await Promise.all(Array.from({ length: 6 }, () => placeOrder(payer)));
  }
  stack.standIns.servers.orange.stalledPaths = /paymentstatus/;
  onTestFinished(() => (stack.standIns.servers.orange.stalledPaths = undefined));
  // More checks than there are job workers.
  await expect.poll(() => queue.pending).toBeGreaterThanOrEqual(12);

  await answerOrder(stack, await placeOrder(account, { operator: 'mtn' }), 'succeeded', 0);
  await stack.advanceTime({ minutes: 1 });
  await stack.waitForJobs();
  await expect.poll(() => getBalance(account)).toBe(50);
});
