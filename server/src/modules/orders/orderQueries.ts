import type { Page, Timestamp } from '@luumo/contract/common';
import { isAwaitingResult, ORDER_LIFETIME_MINUTES, type Order } from '@luumo/contract/orders';

import type { AppContext } from '../../context';
import type { Database, Row } from '../../database/connection';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { AppError } from '../../errors';
import { subtractDuration } from '../../time';

/** Orders created at or before this instant are past their lifetime. */
export function getExpiryCutoff(now: Timestamp): Timestamp {
  return subtractDuration(now, { minutes: ORDER_LIFETIME_MINUTES });
}

/** An order is expired from the end of its lifetime, even before the sweep updates its row. */
export function buildOrder(row: Order, now: Timestamp): Order {
  const isExpired = isAwaitingResult(row) && row.createdAt <= getExpiryCutoff(now);
  return { ...row, status: isExpired ? 'expired' : row.status };
}

export function getOrderRow(database: Database, orderId: string): Promise<Row<'orders'>> {
  return database
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
}

export async function getOwnOrder(
  { database, clock }: AppContext,
  userId: string,
  orderId: string,
): Promise<Order> {
  const row = await getOrderRow(database, orderId);
  if (row.userId !== userId) throw new AppError('not_found');
  return buildOrder(row, clock.now());
}

export async function listOwnOrders(
  { database, clock }: AppContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Order>> {
  const rows = await database
    .selectFrom('orders')
    .selectAll()
    .where('userId', '=', userId)
    .$call(pageNewestFirst('createdAt', 'id', cursor))
    .execute();
  const now = clock.now();
  return buildPage(
    rows.map((row) => buildOrder(row, now)),
    ({ createdAt, id }) => [createdAt, id],
  );
}
