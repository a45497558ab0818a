import type { LedgerPage } from '@luumo/contract/credits';
import type { Operator, Order } from '@luumo/contract/orders';

import type { Account } from '../../dev/apiClient';
import { placeOrder, waitForOrderStatus } from '../../dev/payments';
import { createAccount } from './accounts';
import type { TestStack } from './testStack';

export {
  answerOrder,
  buyCreditPack as topUpCredits,
  getPayment,
  placeOrder,
  waitForOrderStatus,
} from '../../dev/payments';

export async function getLedger({ api }: Account) {
  return (await api.get<LedgerPage>('/credits')).data;
}

export async function getBalance(account: Account) {
  return (await getLedger(account)).balance;
}

export async function getOrder({ api }: Account, orderId: string) {
  return (await api.get<Order>(`/orders/${orderId}`)).data;
}

export async function createPendingOrder(stack: TestStack, operator: Operator = 'orange') {
  const account = await createAccount(stack);
  const { id } = await placeOrder(account, { operator });
  return { account, order: await waitForOrderStatus(account, id, 'pending') };
}

/** The payment requests that the stand-in operators received for a number. */
export function getPaymentsFrom({ standIns }: TestStack, payerPhone: string | null) {
  return standIns.payments.filter((payment) => payment.payerPhone === payerPhone);
}

/** Resolves once no order check is queued or running. */
export async function waitForChecks({ app }: TestStack) {
  const gateways = Object.values(app.context.paymentGateways);
  await Promise.all(gateways.map((gateway) => gateway?.queue.onIdle()));
}
