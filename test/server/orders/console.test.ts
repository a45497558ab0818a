import { expect } from 'vitest';

import { createConsoleServer } from '../../../dev/console/consoleServer';
import { createPendingOrder, getBalance } from '../../support/credits';
import { test } from '../../support/serverTest';

test('the console lists payments newest first', async ({ stack }) => {
  await createPendingOrder(stack, 'orange');
  const { order } = await createPendingOrder(stack, 'mtn');
  const response = await createConsoleServer(stack).inject('/payments');
  expect(response.json()[0]).toEqual({
    id: order.providerRef,
    operator: 'mtn',
    payerPhone: order.payerPhone,
    amountXaf: 5000,
    status: 'pending',
  });
});

test('a payment approved in the console is credited', async ({ stack }) => {
  const { account, order } = await createPendingOrder(stack);
  await createConsoleServer(stack).inject({
    method: 'POST',
    url: `/payments/${order.providerRef}`,
    payload: { result: 'succeeded', callbacks: 2 },
  });
  await expect.poll(() => getBalance(account)).toBe(50);
});
