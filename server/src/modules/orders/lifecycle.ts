import type { OrderStatus } from '@luumo/contract/orders';
import type { Updateable } from 'kysely';

import type { PaymentResult } from '../../adapters/payments/paymentGateway';
import type { AppContext } from '../../context';
import type { Database, Row } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { lockUser } from '../accounts/users';
import { creditOrder } from '../credits/ledger';
import { notifyOfPayment } from './orderNotices';
import { getExpiryCutoff } from './orderQueries';

/** The statuses from which an order may reach each status. A late payment overrides any other. */
const TRANSITIONS = {
  pending: ['created'],
  expired: ['created', 'pending'],
  failed: ['created', 'pending', 'expired'],
  succeeded: ['created', 'pending', 'expired', 'failed'],
} satisfies Partial<Record<OrderStatus, OrderStatus[]>>;

/** Returns the updated order, or undefined if its current status does not allow the transition. */
function transitionOrder(
  database: Database,
  orderId: string,
  status: keyof typeof TRANSITIONS,
  changes: Updateable<Tables['orders']> = {},
): Promise<Row<'orders'> | undefined> {
  return database
    .updateTable('orders')
    .set({ ...changes, status })
    .where('id', '=', orderId)
    .where('status', 'in', TRANSITIONS[status])
    .returningAll()
    .executeTakeFirst();
}

/** The order of a deleted account is settled for the accounts, and credits no one. */
async function settleOrder(
  { database, clock }: AppContext,
  order: Row<'orders'>,
  receiptId: string | null,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    if (order.userId !== null) await lockUser(transaction, order.userId);
    const now = clock.now();
    const settled = await transitionOrder(transaction, order.id, 'succeeded', {
      receiptId,
      settledAt: now,
      failureReason: null,
      nextCheckAt: null,
    });
    if (!settled?.userId) return;
    if (await creditOrder(transaction, settled.userId, settled, now)) {
      await notifyOfPayment(transaction, settled.userId, settled, now);
    }
  });
}

async function failOrder(
  { database, logger }: AppContext,
  { id: orderId, operator, failureReason }: Row<'orders'>,
  { reason, code }: Omit<Extract<PaymentResult, { status: 'failed' }>, 'status'>,
): Promise<void> {
  await transitionOrder(database, orderId, 'failed', { failureReason: reason });
  // The payer cannot resolve these two. Later checks that find the same reason do not log it again.
  if (reason !== failureReason && (reason === 'operator_error' || reason === 'amount_mismatch')) {
    logger.error({ orderId, operator, reason, code }, 'Payment failed');
  }
}

export async function applyPaymentResult(
  context: AppContext,
  order: Row<'orders'>,
  result: PaymentResult,
): Promise<void> {
  switch (result.status) {
    case 'not_requested':
      return;
    case 'pending':
      await transitionOrder(context.database, order.id, 'pending');
      return;
    case 'failed':
      return failOrder(context, order, result);
    case 'succeeded':
      return result.amountXaf === order.amountXaf
        ? settleOrder(context, order, result.receiptId)
        : failOrder(context, order, { reason: 'amount_mismatch', code: `${result.amountXaf} XAF` });
  }
}

export async function expireOrders({ database, clock }: AppContext): Promise<void> {
  await database
    .updateTable('orders')
    .set({ status: 'expired' })
    .where('status', 'in', TRANSITIONS.expired)
    .where('createdAt', '<=', getExpiryCutoff(clock.now()))
    .execute();
}
