import { setTimeout } from 'node:timers/promises';

import { OPERATORS, type Operator, type Order } from '@luumo/contract/orders';

import type { PaymentGateway } from '../../adapters/payments/paymentGateway';
import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import type { JobPayloads } from '../../jobs/queue';
import { rescheduleCheck } from './checkSchedule';
import { applyPaymentResult } from './lifecycle';
import { getOrderRow } from './orderQueries';
import { resolvePayment } from './paymentRequests';

/** Higher values leave the queue of an operator first. */
const CHECK_PRIORITIES = { sweep: 0, job: 1, interactive: 2 };

const MAX_QUEUED_CHECKS = 600;
const SWEEP_WAIT_MS = 4000;
const RECHECK_WAIT_MS = 10_000;

/** Brings an order up to date with its operator. Returns false if the operator gave no result. */
async function checkOrder(
  context: AppContext,
  gateway: PaymentGateway,
  orderId: string,
): Promise<boolean> {
  const { database, clock, logger } = context;
  const startedAt = clock.now();
  const order = await getOrderRow(database, orderId);
  if (order.status === 'succeeded') return true;

  const result = await resolvePayment(context, gateway, order).catch((error: unknown) => {
    logger.warn({ err: error, orderId, operator: order.operator }, 'Operator request failed');
    return undefined;
  });
  if (result) await applyPaymentResult(context, order, result);
  await rescheduleCheck(database, orderId, result !== undefined, startedAt);
  return result !== undefined;
}

/**
 * Runs a check in the queue of the operator, and never rejects. Callers need not wait for it: a
 * check that fails or dies with the process leaves `nextCheckAt` due, and the sweep repeats it.
 */
export async function enqueueCheck(
  context: AppContext,
  { id: orderId, operator }: Pick<Order, 'id' | 'operator'>,
  source: keyof typeof CHECK_PRIORITIES,
): Promise<boolean> {
  const gateway = context.paymentGateways[operator];
  if (!gateway) return false;
  return gateway.queue
    .add(() => checkOrder(context, gateway, orderId), { priority: CHECK_PRIORITIES[source] })
    .catch((error: unknown) => {
      context.logger.error({ err: error, orderId }, 'Order check failed');
      return false;
    });
}

/** Resolves to undefined after `timeoutMs`, without cancelling `task`. */
export function waitWithTimeout<Result>(
  task: Promise<Result>,
  timeoutMs: number,
): Promise<Result | undefined> {
  return Promise.race([task, setTimeout(timeoutMs, undefined, { ref: false })]);
}

/** Returns without waiting for the operator, so that a stalled one holds no job worker. */
export async function handleCheckJob(
  context: AppContext,
  { orderId }: JobPayloads['check_order'],
): Promise<void> {
  const order = await getOrderRow(context.database, orderId);
  if (order.nextCheckAt !== null) void enqueueCheck(context, order, 'job');
}

async function checkDueOrdersOf(context: AppContext, operator: Operator): Promise<void> {
  const queue = context.paymentGateways[operator]?.queue;
  if (!queue || queue.size >= MAX_QUEUED_CHECKS) return;
  const orders = await context.database
    .selectFrom('orders')
    .select(['id', 'operator'])
    .where('operator', '=', operator)
    .where('nextCheckAt', '<=', context.clock.now())
    .orderBy('nextCheckAt')
    .limit(MAX_QUEUED_CHECKS - queue.size)
    .execute();
  await Promise.all(orders.map((order) => enqueueCheck(context, order, 'sweep')));
}

export async function checkDueOrders(context: AppContext): Promise<void> {
  const checks = OPERATORS.map((operator) => checkDueOrdersOf(context, operator));
  await waitWithTimeout(Promise.all(checks), SWEEP_WAIT_MS);
}

/** Asks the operator about an order of any age, and applies the result. */
export async function recheckOrder(context: AppContext, orderId: string): Promise<void> {
  const order = await getOrderRow(context.database, orderId);
  if (!(await waitWithTimeout(enqueueCheck(context, order, 'interactive'), RECHECK_WAIT_MS))) {
    throw new AppError('operator_unreachable');
  }
}

/** Lets the running checks finish. The next sweep, on any instance, repeats the queued ones. */
export async function stopChecks({ paymentGateways }: AppContext): Promise<void> {
  const queues = OPERATORS.flatMap((operator) => paymentGateways[operator]?.queue ?? []);
  for (const queue of queues) queue.pause();
  await Promise.all(queues.map((queue) => queue.onPendingZero()));
}
