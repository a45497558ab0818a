import type { FailureReason } from '@luumo/contract/orders';
import { foldText } from '@luumo/contract/text';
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
  MerchantRefusedError,
  PAYMENT_DESCRIPTION,
  type PaymentGateway,
  type PaymentResult,
} from './paymentGateway';

const MAX_ORDER_ID_LENGTH = 20;

// Orange spells it with two Ls; the correct spelling is accepted too.
const SUCCEEDED_STATUSES = ['SUCCESSFULL', 'SUCCESSFUL'];

const REASONS_BY_STATUS: Record<string, FailureReason> = {
  FAILED: 'unspecified',
  CANCELLED: 'declined',
  EXPIRED: 'approval_timeout',
};

/** Most of Orange's error codes are unpublished, so its French messages identify the reason. */
const REASONS_BY_MESSAGE: [RegExp, FailureReason][] = [
  [/\b60019\b|insuffisant/, 'insufficient_funds'],
  [/introuvable/, 'wallet_not_found'],
  [/bloque/, 'wallet_blocked'],
  [/montant maximum/, 'wallet_limit_reached'],
];

const initSchema = z.object({ data: z.object({ payToken: z.string().min(1) }) });
const refusalSchema = z.object({ message: optionalTextSchema }).catch({ message: '' });
const paymentSchema = z.object({
  data: z.object({
    status: optionalTextSchema,
    amount: optionalTextSchema,
    txnid: optionalTextSchema,
    inittxnmessage: optionalTextSchema,
    confirmtxnmessage: optionalTextSchema,
  }),
});

function findFailureReason(message: string): FailureReason | undefined {
  return REASONS_BY_MESSAGE.find(([pattern]) => pattern.test(foldText(message)))?.[1];
}

function parsePaymentResult(json: unknown): PaymentResult {
  const { status, amount, txnid, inittxnmessage, confirmtxnmessage } =
    paymentSchema.parse(json).data;
  if (SUCCEEDED_STATUSES.includes(status) && amount !== '') {
    return { status: 'succeeded', amountXaf: Number(amount), receiptId: txnid || null };
  }
  const statusReason = REASONS_BY_STATUS[status];
  if (statusReason) {
    // confirmtxnmessage can hold the payer's name and balance, so it goes no further than this.
    const reason = findFailureReason(`${inittxnmessage} ${confirmtxnmessage}`) ?? statusReason;
    return { status: 'failed', reason, code: status };
  }
  // INITIATED without an amount is read as an unused payToken. Repeating mp/pay is safe either way.
  return { status: status === 'INITIATED' && amount === '' ? 'not_requested' : 'pending' };
}

/** The merchant payment API of Orange Money Cameroon. */
export function createOrangeGateway(
  settings: NonNullable<AppSettings['orange']>,
  timeoutMs: number,
): PaymentGateway {
  const baseUrl = `${settings.ORANGE_API_URL}/mp`;
  const headers = { 'X-AUTH-TOKEN': settings.ORANGE_AUTH_TOKEN };
  const credentials = encodeBasicCredentials(
    settings.ORANGE_CONSUMER_KEY,
    settings.ORANGE_CONSUMER_SECRET,
  );
  const sendRequest = createOperatorClient({
    systemName: 'Orange',
    timeoutMs,
    tokenHeaderName: settings.ORANGE_BEARER_HEADER,
    tokenRequest: {
      url: settings.ORANGE_TOKEN_URL,
      method: 'POST',
      headers: { Authorization: `Basic ${credentials}` },
      body: new URLSearchParams({ grant_type: 'client_credentials' }),
    },
  });

  return {
    queue: new PQueue({ concurrency: MAX_CONCURRENT_CALLS }),

    async createReference() {
      const { status, json } = await sendRequest({
        url: `${baseUrl}/init`,
        method: 'POST',
        headers,
      });
      if (isRefusalStatus(status)) throw new MerchantRefusedError('Orange', status);
      if (status !== 200) throw new HttpStatusError('Orange', status);
      return initSchema.parse(json).data.payToken;
    },

    async requestPayment({ providerRef, orderId, payerPhone, amountXaf, callbackUrl }) {
      const { status, json } = await sendRequest({
        url: `${baseUrl}/pay`,
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'application/json' },
        body: JSON.stringify({
          subscriberMsisdn: payerPhone.replace('+237', ''),
          channelUserMsisdn: settings.ORANGE_MERCHANT_NUMBER,
          pin: settings.ORANGE_MERCHANT_PIN,
          amount: String(amountXaf),
          orderId: orderId.replaceAll('-', '').slice(0, MAX_ORDER_ID_LENGTH),
          description: PAYMENT_DESCRIPTION,
          payToken: providerRef,
          notifUrl: callbackUrl,
        }),
      });
      if (isRefusalStatus(status)) {
        const defaultReason = status === 417 ? 'unspecified' : 'operator_error';
        const reason = findFailureReason(refusalSchema.parse(json).message) ?? defaultReason;
        return { status: 'failed', reason, code: `HTTP ${status}` };
      }
      if (status !== 200) throw new HttpStatusError('Orange', status);

      const result = parsePaymentResult(json);
      if (result.status === 'succeeded' || result.status === 'failed') return result;
      if (settings.ORANGE_SEND_PUSH) {
        // A failed push is ignored: the payer can still approve by dialling the code.
        const url = `${baseUrl}/push/${encodeURIComponent(providerRef)}`;
        await sendRequest({ url, headers }).catch(() => undefined);
      }
      return { status: 'pending' };
    },

    async getPaymentResult(providerRef) {
      const url = `${baseUrl}/paymentstatus/${encodeURIComponent(providerRef)}`;
      const { status, json } = await sendRequest({ url, headers });
      if (status === 404) return { status: 'not_requested' };
      if (status !== 200) throw new HttpStatusError('Orange', status);
      return parsePaymentResult(json);
    },
  };
}
