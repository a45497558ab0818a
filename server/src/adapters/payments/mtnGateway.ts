import { randomUUID } from 'node:crypto';

import type { FailureReason } from '@luumo/contract/orders';
import PQueue from 'p-queue';
import { z } from 'zod';

import type { AppSettings } from '../../settings';
import { HttpStatusError } from '../httpStatusError';
import {
  createOperatorClient,
  encodeBasicCredentials,
  isRefusalStatus,
  optionalTextSchema,
} from './operatorClient';
import {
  MAX_CONCURRENT_CALLS,
  PAYMENT_DESCRIPTION,
  type PaymentGateway,
  type PaymentResult,
} from './paymentGateway';

const MAX_CALLS_PER_SECOND = 10;

const REASONS_BY_STATUS: Record<string, FailureReason> = {
  FAILED: 'unspecified',
  CANCELLED: 'declined',
};

const REASONS_BY_CODE: Record<string, FailureReason> = {
  NOT_ENOUGH_FUNDS: 'insufficient_funds',
  LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED: 'insufficient_funds',
  COULD_NOT_PERFORM_TRANSACTION: 'approval_timeout',
  EXPIRED: 'approval_timeout',
  APPROVAL_REJECTED: 'declined',
  PAYMENT_NOT_APPROVED: 'declined',
  TRANSACTION_CANCELED: 'declined',
  PAYER_NOT_FOUND: 'wallet_not_found',
  PAYER_LIMIT_REACHED: 'wallet_limit_reached',
  SENDER_ACCOUNT_NOT_ACTIVE: 'wallet_blocked',
  NOT_ALLOWED: 'operator_error',
  PAYEE_NOT_FOUND: 'operator_error',
  PAYEE_NOT_ALLOWED_TO_RECEIVE: 'operator_error',
  SERVICE_UNAVAILABLE: 'operator_error',
};

/** MTN sends these definite refusals with HTTP 500. */
const configurationErrorSchema = z.object({
  code: z.enum([
    'INVALID_CALLBACK_URL_HOST',
    'INVALID_CURRENCY',
    'NOT_ALLOWED_TARGET_ENVIRONMENT',
    'NOT_ALLOWED',
  ]),
});

const paymentSchema = z.object({
  status: optionalTextSchema,
  amount: optionalTextSchema,
  currency: optionalTextSchema,
  financialTransactionId: optionalTextSchema,
  reason: z
    .object({ code: z.string() })
    .transform(({ code }) => code)
    .or(z.string())
    .catch(''),
});

function parsePaymentResult(json: unknown, expectedCurrency: string): PaymentResult {
  const { status, amount, currency, financialTransactionId, reason } = paymentSchema.parse(json);
  const statusReason = REASONS_BY_STATUS[status];
  if (statusReason) {
    return { status: 'failed', reason: REASONS_BY_CODE[reason] ?? statusReason, code: reason };
  }
  // A success without an amount cannot be compared with the order, so polling continues.
  if (status !== 'SUCCESSFUL' || amount === '') return { status: 'pending' };
  if (currency !== expectedCurrency) {
    return { status: 'failed', reason: 'amount_mismatch', code: currency };
  }
  return {
    status: 'succeeded',
    amountXaf: Number(amount),
    receiptId: financialTransactionId || null,
  };
}

/** MTN MoMo Collection. */
export function createMtnGateway(
  settings: NonNullable<AppSettings['mtn']>,
  timeoutMs: number,
): PaymentGateway {
  const paymentsUrl = `${settings.MTN_URL}/collection/v1_0/requesttopay`;
  const subscriptionHeader = { 'Ocp-Apim-Subscription-Key': settings.MTN_SUBSCRIPTION_KEY };
  const headers = {
    ...subscriptionHeader,
    'X-Target-Environment': settings.MTN_TARGET_ENVIRONMENT,
  };
  const credentials = encodeBasicCredentials(settings.MTN_API_USER, settings.MTN_API_KEY);
  const sendRequest = createOperatorClient({
    systemName: 'MTN',
    timeoutMs,
    tokenHeaderName: 'Authorization',
    tokenRequest: {
      url: `${settings.MTN_URL}/collection/token/`,
      method: 'POST',
      headers: { ...subscriptionHeader, Authorization: `Basic ${credentials}` },
    },
  });

  return {
    queue: new PQueue({
      concurrency: MAX_CONCURRENT_CALLS,
      intervalCap: MAX_CALLS_PER_SECOND,
      interval: 1000,
      strict: true,
    }),

    createReference: () => Promise.resolve(randomUUID()),

    async requestPayment({ providerRef, orderId, payerPhone, amountXaf, callbackUrl }) {
      const { status, json } = await sendRequest({
        url: paymentsUrl,
        method: 'POST',
        headers: {
          ...headers,
          'Content-Type': 'application/json',
          'X-Reference-Id': providerRef,
          'X-Callback-Url': callbackUrl,
        },
        body: JSON.stringify({
          amount: String(amountXaf),
          currency: settings.MTN_CURRENCY,
          externalId: orderId,
          payer: { partyIdType: 'MSISDN', partyId: payerPhone.replace('+', '') },
          payerMessage: PAYMENT_DESCRIPTION,
          payeeNote: PAYMENT_DESCRIPTION,
        }),
      });
      // 409 means that an earlier request with this reference arrived.
      if (status === 202 || status === 409) return { status: 'pending' };
      const errorCode = configurationErrorSchema.safeParse(json).data?.code;
      if (!errorCode && !isRefusalStatus(status)) throw new HttpStatusError('MTN', status);
      return { status: 'failed', reason: 'operator_error', code: errorCode ?? `HTTP ${status}` };
    },

    async getPaymentResult(providerRef) {
      const { status, json } = await sendRequest({ url: `${paymentsUrl}/${providerRef}`, headers });
      if (status === 404) return { status: 'not_requested' };
      if (status !== 200) throw new HttpStatusError('MTN', status);
      return parsePaymentResult(json, settings.MTN_CURRENCY);
    },
  };
}
