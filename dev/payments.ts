import { setTimeout } from 'node:timers/promises';

import type { Order, OrderCreate } from '@luumo/contract/orders';
import type { PackId } from '@luumo/contract/pricing';

import type { Account } from './apiClient';
import type { StandInPayment } from './standIns/operator';
import { sendCallbacks } from './standIns/paymentCallbacks';
import type { StandIns } from './standIns/startStandIns';

interface PaymentTarget {
  standIns: Pick<StandIns, 'payments'>;
}

const POLL_INTERVAL_MS = 50;
const POLL_TIMEOUT_MS = 30_000;

/** An Orange number that is constant for an account, which keeps it within the payment limits. */
function derivePayerPhone({ user }: Account): string {
  const subscriberNumber = parseInt(user.id.slice(0, 8), 16) % 1e7;
  return `+23769${String(subscriberNumber).padStart(7, '0')}`;
}

export async function placeOrder(
  account: Account,
  fields: Partial<OrderCreate> = {},
): Promise<Order> {
  const defaults = { packId: 'pack_50', operator: 'orange', payerPhone: derivePayerPhone(account) };
  return (await account.api.post<Order>('/orders', { ...defaults, ...fields })).data;
}

export async function waitForOrderStatus(
  { api }: Account,
  orderId: string,
  expectedStatus: Order['status'],
): Promise<Order> {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
  for (;;) {
    const { data: order } = await api.get<Order>(`/orders/${orderId}`);
    if (order.status === expectedStatus) return order;
    if (Date.now() > deadlineMs) {
      throw new Error(`Order ${orderId} has status ${order.status}, expected ${expectedStatus}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export function getPayment({ standIns }: PaymentTarget, order: Order): StandInPayment {
  const payment = standIns.payments.find(({ id }) => id === order.providerRef);
  if (!payment) throw new Error(`No stand-in operator holds a payment for order ${order.id}`);
  return payment;
}

/** Approves or declines as the payer would, then sends the callbacks of the operator. */
export async function answerOrder(
  target: PaymentTarget,
  order: Order,
  result: 'succeeded' | 'failed',
  callbackCount = 1,
): Promise<void> {
  const payment = getPayment(target, order);
  payment.status = result;
  await sendCallbacks(payment, callbackCount);
}

/** Orders a pack, approves the payment, and resolves once the credits are added. */
export async function buyCreditPack(
  target: PaymentTarget,
  account: Account,
  packId: PackId = 'pack_50',
): Promise<Order> {
  const { id } = await placeOrder(account, { packId });
  await answerOrder(target, await waitForOrderStatus(account, id, 'pending'), 'succeeded');
  return waitForOrderStatus(account, id, 'succeeded');
}
