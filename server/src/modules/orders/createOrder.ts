import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@luumo/contract/common';
import { RATE_LIMITS } from '@luumo/contract/limits';
import type { Order, OrderCreate, OrderFields } from '@luumo/contract/orders';
import { getPackPriceXaf, PACK_CREDITS } from '@luumo/contract/pricing';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { AppError, createFieldError } from '../../errors';
import { subtractDuration } from '../../time';
import { lockActiveUser } from '../accounts/users';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { scheduleNextCheck } from './checkSchedule';
import { enqueueCheck, waitWithTimeout } from './orderChecks';
import { getOrderRow, getOwnOrder } from './orderQueries';

/** After this the response says `created`, and the request to the operator goes on. */
const OPERATOR_WAIT_MS = 5000;

/** Runs after the insert, so the numbers counted include that of the new order. */
async function enforcePayerNumberLimit(
  transaction: Transaction,
  userId: string,
  now: Timestamp,
): Promise<void> {
  const { maxCount, windowSeconds } = RATE_LIMITS.limit_payer_numbers;
  const windowStart = subtractDuration(now, { seconds: windowSeconds });
  const excessNumber = await transaction
    .selectFrom('orders')
    .select((eb) => eb.fn.max('createdAt').as('lastUsedAt'))
    .where('userId', '=', userId)
    .where('createdAt', '>', windowStart)
    .groupBy('payerPhone')
    .orderBy('lastUsedAt', 'desc')
    .offset(maxCount)
    .executeTakeFirst();
  if (!excessNumber) return;
  throw new AppError('limit_payer_numbers', {
    retryAfterSeconds: differenceInSeconds(excessNumber.lastUsedAt, windowStart, {
      roundingMethod: 'ceil',
    }),
  });
}

/** Returns false if the user already has an order with this id. */
function insertOrder(
  context: AppContext,
  userId: string,
  id: string,
  fields: OrderFields,
): Promise<boolean> {
  return context.database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const now = context.clock.now();
    const order = await transaction
      .insertInto('orders')
      .values({
        ...fields,
        id,
        userId,
        credits: PACK_CREDITS[fields.packId],
        amountXaf: getPackPriceXaf(fields.packId),
        status: 'created',
        createdAt: now,
        nextCheckAt: now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!order) {
      if ((await getOrderRow(transaction, id)).userId !== userId) throw new AppError('id_conflict');
      return false;
    }

    await enforcePayerNumberLimit(transaction, userId, now);
    await consumeRateLimit(context, transaction, 'limit_prompts_per_account', userId);
    await consumeRateLimit(context, transaction, 'limit_prompts_per_payer', fields.payerPhone);
    // If this process dies after the commit, the scheduled check sends the payment request.
    await scheduleNextCheck(transaction, order, now);
    return true;
  });
}

export async function createOrder(
  context: AppContext,
  userId: string,
  { id = randomUUID(), ...fields }: OrderCreate,
): Promise<Order> {
  const { operator } = fields;
  if (!context.paymentGateways[operator])
    throw createFieldError('operator', 'operator_not_offered');
  if (await insertOrder(context, userId, id, fields)) {
    await waitWithTimeout(enqueueCheck(context, { id, operator }, 'interactive'), OPERATOR_WAIT_MS);
  }
  return getOwnOrder(context, userId, id);
}
