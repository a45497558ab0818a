import type { Timestamp } from '@luumo/contract/common';
import { ORDER_LIFETIME_MINUTES, type OrderStatus } from '@luumo/contract/orders';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Database, Row } from '../../database/connection';
import { enqueueJob } from '../../jobs/queue';
import { addDuration } from '../../time';
import { getOrderRow } from './orderQueries';

const POLLING_DAYS = 1;
/** An outage at the end of the polling period must not hide a payment. */
const POLLING_DAYS_WITHOUT_RESPONSE = 7;

/** A failed order is polled too: a refusal can overtake an earlier request that prompts the payer. */
function getCheckDelaySeconds(status: OrderStatus, ageMinutes: number): number {
  if (status === 'failed' || ageMinutes >= 60) return 600;
  return ageMinutes < 2 ? 3 : 15;
}

/** Sets the time from which the sweep checks the order. While the payer waits, a job comes sooner. */
export async function scheduleNextCheck(
  database: Database,
  { id: orderId, status, createdAt }: Row<'orders'>,
  now: Timestamp,
): Promise<void> {
  const ageMinutes = differenceInMinutes(now, createdAt);
  const delaySeconds = getCheckDelaySeconds(status, ageMinutes);
  const scheduled = await database
    .updateTable('orders')
    .set({ nextCheckAt: addDuration(now, { seconds: delaySeconds }) })
    .where('id', '=', orderId)
    .where('nextCheckAt', 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (scheduled && ageMinutes < ORDER_LIFETIME_MINUTES) {
    const jobKey = `check_order:${orderId}`;
    await enqueueJob(database, 'check_order', { orderId }, { delaySeconds, jobKey });
  }
}

/** Schedules the check that follows a finished one, or ends the polling. */
export async function rescheduleCheck(
  database: Database,
  orderId: string,
  hasOperatorResponded: boolean,
  now: Timestamp,
): Promise<void> {
  const order = await getOrderRow(database, orderId);
  const days = hasOperatorResponded ? POLLING_DAYS : POLLING_DAYS_WITHOUT_RESPONSE;
  if (now < addDuration(order.createdAt, { days })) return scheduleNextCheck(database, order, now);
  await database
    .updateTable('orders')
    .set({ nextCheckAt: null })
    .where('id', '=', order.id)
    .execute();
}
