import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import {
  answerOrder,
  getBalance,
  placeOrder,
  topUpCredits,
  waitForOrderStatus,
} from '../../support/credits';
import { getFailure } from '../../support/failures';
import { createModerator, getHistory } from '../../support/moderation';
import { verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';

function checkOrder({ api }, orderId) {
  return api.post(`/moderation/orders/${orderId}/check`, {});
}

test.for([
  ['its spaced national number', (order) => order.payerPhone.slice(4).replace(/(..)/g, '$1 ')],
  ['its id in upper case', (order) => ` ${order.id.toUpperCase()} `],
  ['its provider reference', (order) => order.providerRef],
  ['its receipt id in lower case', (order) => order.receiptId.toLowerCase()],
])('an order is found by %s', async ([, getSearchText], { stack }) => {
  const order = await topUpCredits(stack, await createAccount(stack));
  const { api } = await createModerator(stack);
  const { data } = await api.get('/moderation/orders', { params: { q: getSearchText(order) } });
  expect(data.items).toMatchObject([{ id: order.id, buyerName: 'Test Farm' }]);
});

test('checks credit a payment that the server no longer polls, once', async ({ stack }) => {
  const [buyer, moderator] = await Promise.all([createAccount(stack), createModerator(stack)]);
  const order = await waitForOrderStatus(buyer, (await placeOrder(buyer)).id, 'pending');
  await stack.advanceTime({ days: 2 });
  await answerOrder(stack, order, 'succeeded', 0);
  await Promise.all([checkOrder(moderator, order.id), checkOrder(moderator, order.id)]);
  expect(await getBalance(buyer)).toBe(50);
});

test('a check is logged', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const { id } = await placeOrder(await createAccount(stack));
  await checkOrder(moderator, id);
  expect(await getHistory(moderator, id)).toMatchObject([{ kind: 'check_order' }]);
});

test('a moderator cannot check their own order', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const { id } = await placeOrder(moderator);
  expect((await getFailure(checkOrder(moderator, id))).code).toBe('own_case');
});

test('a moderator cannot check an order that their number pays', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const payerPhone = await verifyPhone(stack, moderator);
  const { id } = await placeOrder(await createAccount(stack), { payerPhone });
  expect((await getFailure(checkOrder(moderator, id))).code).toBe('own_case');
});
