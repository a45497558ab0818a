import { afterAll, beforeAll, expect, test } from 'vitest';

import { MTN_CREDENTIALS } from '../../../dev/standIns/mtn';
import { ORANGE_CREDENTIALS } from '../../../dev/standIns/orange';
import { createAccount } from '../../support/accounts';
import { answerOrder, createPendingOrder, getPayment, placeOrder } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { startTestStack, type TestStack } from '../../support/testStack';

let stack: TestStack;
let log = '';

beforeAll(async () => {
  const mtnVariables = ['MTN_URL', ...Object.keys(MTN_CREDENTIALS)];
  stack = await startTestStack(
    { LOG_LEVEL: 'debug', ...Object.fromEntries(mtnVariables.map((name) => [name, undefined])) },
    { write: (line) => (log += line) },
  );
});

afterAll(() => stack.close());

test('an operator without settings is not offered', async () => {
  const { api } = await createAccount(stack);
  expect((await api.get('/payment-operators')).data.items).toEqual([{ id: 'orange' }]);
});

test('an order for an operator without settings is refused', async () => {
  const failure = await getFailure(placeOrder(await createAccount(stack), { operator: 'mtn' }));
  expect(failure).toMatchObject({ status: 400, fields: { operator: 'operator_not_offered' } });
});

test('the log of a failed operator request holds no secret or payer number', async () => {
  const { order } = await createPendingOrder(stack);
  stack.standIns.servers.orange.isAvailable = false;
  await answerOrder(stack, order, 'succeeded');
  await expect.poll(() => log).toContain('Operator request failed');

  const secrets = [
    ...Object.values(ORANGE_CREDENTIALS),
    ...stack.standIns.accessTokens.orange,
    getPayment(stack, order).callbackUrl.split('/').at(-1),
    order.payerPhone.slice(-9),
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test.for([
  ['mtn', { MTN_API_KEY: 'wrong-key' }],
  ['orange', { ORANGE_AUTH_TOKEN: 'wrong-token' }],
])('an order fails when %s refuses %j', async ([operator, environment], { onTestFinished }) => {
  const misconfiguredStack = await startTestStack({ LOG_LEVEL: 'silent', ...environment });
  onTestFinished(() => misconfiguredStack.close());
  const order = await placeOrder(await createAccount(misconfiguredStack), { operator });
  expect(order).toMatchObject({ status: 'failed', failureReason: 'operator_error' });
});
