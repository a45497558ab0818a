import { idSchema, type Page } from '@luumo/contract/common';
import { phoneSchema } from '@luumo/contract/phone';
import type { OrderLookupQuery, StaffOrder } from '@luumo/contract/staffReviews';
import { sql, type RawBuilder } from 'kysely';

import type { AppContext } from '../../context';
import { buildPage, pageNewestFirst } from '../../database/pagination';
import { AppError } from '../../errors';
import { recheckOrder } from '../orders/orderChecks';
import { buildOrder } from '../orders/orderQueries';
import { runStaffAction } from './staffActions';

/** An order is the moderator's own if they placed it or their number paid for it. */
function isOwnOrder(moderatorId: string): RawBuilder<boolean> {
  return sql`EXISTS (
    SELECT FROM users AS moderators
    WHERE moderators.id = ${moderatorId}
      AND (moderators.id = orders.user_id OR moderators.phone = orders.payer_phone)
  )`;
}

export async function findOrders(
  { database, clock }: AppContext,
  moderatorId: string,
  { q, cursor }: OrderLookupQuery,
): Promise<Page<StaffOrder>> {
  const orderId = idSchema.safeParse(q).data;
  const payerPhone = phoneSchema.safeParse(q).data;
  const references = [q, q.toLowerCase(), q.toUpperCase()];
  const rows = await database
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'orders.userId')
    .selectAll('orders')
    .select(['displayName as buyerName', isOwnOrder(moderatorId).as('isOwnCase')])
    .where((eb) => {
      const conditions = [eb('providerRef', 'in', references), eb('receiptId', 'in', references)];
      if (orderId) conditions.push(eb('orders.id', '=', orderId));
      if (payerPhone) conditions.push(eb('payerPhone', '=', payerPhone));
      return eb.or(conditions);
    })
    .$call(pageNewestFirst('orders.createdAt', 'orders.id', cursor))
    .execute();
  const now = clock.now();
  const orders = rows.map((row) => ({ ...row, ...buildOrder(row, now) }));
  return buildPage(orders, ({ createdAt, id }) => [createdAt, id]);
}

/** The entry is logged first, because no transaction stays open during a call to the operator. */
export async function requestOrderCheck(
  context: AppContext,
  moderatorId: string,
  orderId: string,
  actionId: string | undefined,
): Promise<void> {
  const { userId, isOwnCase } = await context.database
    .selectFrom('orders')
    .select(['userId', isOwnOrder(moderatorId).as('isOwnCase')])
    .where('id', '=', orderId)
    .executeTakeFirstOrThrow(() => new AppError('not_found'));
  if (isOwnCase) throw new AppError('own_case');
  await runStaffAction(context, {
    id: actionId,
    kind: 'check_order',
    moderatorId,
    affectedUserId: userId,
    targetId: orderId,
  });
  await recheckOrder(context, orderId);
}
