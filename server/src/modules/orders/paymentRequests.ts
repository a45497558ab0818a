import {
  MerchantRefusedError,
  type PaymentGateway,
  type PaymentResult,
} from '../../adapters/payments/paymentGateway';
import type { AppContext } from '../../context';
import type { Row } from '../../database/connection';
import { subtractDuration } from '../../time';
import { buildCallbackUrl } from './callbackUrls';
import { buildOrder } from './orderQueries';

/** How long a payment request may be in flight before it is presumed lost. */
const REQUEST_LEASE_SECONDS = 30;

/** Stores `providerRef`, then prompts the payer, unless a concurrent check holds the lease. */
async function sendPaymentRequest(
  { database, clock, settings }: AppContext,
  gateway: PaymentGateway,
  orderId: string,
  providerRef: string,
): Promise<PaymentResult> {
  const now = clock.now();
  const leaseCutoff = subtractDuration(now, { seconds: REQUEST_LEASE_SECONDS });
  const order = await database
    .updateTable('orders')
    .set({ providerRef, requestedAt: now })
    .where('id', '=', orderId)
    .where('status', '=', 'created')
    .where((eb) =>
      eb.or([
        eb('providerRef', 'is', null),
        eb('providerRef', '=', providerRef).and('requestedAt', '<=', leaseCutoff),
      ]),
    )
    .returning(['payerPhone', 'amountXaf'])
    .executeTakeFirst();
  if (!order?.payerPhone) return { status: 'not_requested' };
  return gateway.requestPayment({
    providerRef,
    orderId,
    payerPhone: order.payerPhone,
    amountXaf: order.amountXaf,
    callbackUrl: buildCallbackUrl(settings, orderId),
  });
}

async function startPayment(
  context: AppContext,
  gateway: PaymentGateway,
  orderId: string,
): Promise<PaymentResult> {
  try {
    return await sendPaymentRequest(context, gateway, orderId, await gateway.createReference());
  } catch (error) {
    if (!(error instanceof MerchantRefusedError)) throw error;
    return { status: 'failed', reason: 'operator_error', code: error.code };
  }
}

/**
 * Asks the operator for the result of an order, and sends the payment request if the operator has
 * none. An order keeps its first `providerRef`, so no repeat can charge the payer twice.
 */
export async function resolvePayment(
  context: AppContext,
  gateway: PaymentGateway,
  order: Row<'orders'>,
): Promise<PaymentResult> {
  const canPrompt =
    order.payerPhone !== null && buildOrder(order, context.clock.now()).status === 'created';
  if (order.providerRef === null) {
    return canPrompt ? startPayment(context, gateway, order.id) : { status: 'not_requested' };
  }

  const result = await gateway.getPaymentResult(order.providerRef);
  if (result.status !== 'not_requested' || !canPrompt) return result;
  const repeatResult = await sendPaymentRequest(context, gateway, order.id, order.providerRef);
  if (repeatResult.status !== 'failed') return repeatResult;
  // The repeat may have been refused only because the first request arrived late.
  const currentResult = await gateway.getPaymentResult(order.providerRef);
  return currentResult.status === 'not_requested' ? repeatResult : currentResult;
}
