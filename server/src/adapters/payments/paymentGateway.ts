import type { FailureReason } from '@luumo/contract/orders';
import type PQueue from 'p-queue';

import { HttpStatusError } from '../httpStatusError';

/** Both operators refuse some punctuation, so this holds only ASCII letters and spaces. */
export const PAYMENT_DESCRIPTION = 'Credits Luumo';

export const MAX_CONCURRENT_CALLS = 16;

export interface PaymentRequest {
  providerRef: string;
  orderId: string;
  /** E.164. */
  payerPhone: string;
  amountXaf: number;
  callbackUrl: string;
}

export type PaymentResult =
  /** The operator holds no payment request under the reference. */
  | { status: 'not_requested' }
  | { status: 'pending' }
  | { status: 'succeeded'; amountXaf: number; receiptId: string | null }
  /** `code` is the operator's own error code, for the log. */
  | { status: 'failed'; reason: FailureReason; code: string };

/** The operator refused a token or a reference, so the call prompted no one. */
export class MerchantRefusedError extends HttpStatusError {}

/** A mobile money operator. A method that rejects with any other error has an unknown outcome. */
export interface PaymentGateway {
  /** Calls go through this queue, so that a slow operator delays only its own orders. */
  queue: PQueue;
  /** Makes a `providerRef` without prompting anyone. */
  createReference(): Promise<string>;
  /** Prompts the payer. An operator accepts at most one request for each `providerRef`. */
  requestPayment(request: PaymentRequest): Promise<PaymentResult>;
  getPaymentResult(providerRef: string): Promise<PaymentResult>;
}
