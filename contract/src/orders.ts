import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import { phoneSchema } from './phone';
import { PACK_IDS } from './pricing';

export const ORDER_LIFETIME_MINUTES = 10;

export const OPERATORS = ['mtn', 'orange'] as const;
export type Operator = (typeof OPERATORS)[number];

export const OPERATOR_NAMES: Record<Operator, string> = {
  mtn: 'MTN Mobile Money',
  orange: 'Orange Money',
};

/** What a payer dials to approve a payment whose prompt did not appear. */
export const APPROVAL_CODES: Record<Operator, string> = { mtn: '*126#', orange: '#150*50#' };

const PREFIX_PATTERNS: Record<Operator, RegExp> = {
  mtn: /^\+2376(5[0-4]|7|8[0-3])/,
  orange: /^\+2376(4[0-2]|5[5-9]|8[6-9]|9)/,
};

/** Numbers are portable between operators, so the result is a suggestion and never a check. */
export function suggestOperator(phone: string): Operator | undefined {
  const { data: e164Phone = '' } = phoneSchema.safeParse(phone);
  return OPERATORS.find((operator) => PREFIX_PATTERNS[operator].test(e164Phone));
}

export const paymentOperatorSchema = z.object({ id: z.enum(OPERATORS) });
export type PaymentOperator = z.infer<typeof paymentOperatorSchema>;

export const orderFieldsSchema = z.object({
  packId: z.enum(PACK_IDS, 'pack_unknown'),
  operator: z.enum(OPERATORS, 'operator_required'),
  payerPhone: phoneSchema,
});
export type OrderFields = z.infer<typeof orderFieldsSchema>;

export const orderCreateSchema = orderFieldsSchema.extend({ id: idSchema.optional() });
export type OrderCreate = z.infer<typeof orderCreateSchema>;

const failureReasonSchema = z.enum([
  'insufficient_funds',
  'declined',
  'approval_timeout',
  'wallet_not_found',
  'wallet_blocked',
  'wallet_limit_reached',
  'operator_error',
  'amount_mismatch',
  'unspecified',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

export const orderSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  packId: z.enum(PACK_IDS),
  credits: z.number(),
  amountXaf: z.number(),
  operator: z.enum(OPERATORS),
  payerPhone: z.string().nullable(),
  providerRef: z.string().nullable(),
  receiptId: z.string().nullable().describe('The transaction id on the receipt of the operator'),
  status: z.enum(['created', 'pending', 'succeeded', 'failed', 'expired']),
  failureReason: failureReasonSchema.nullable(),
  createdAt: timestampSchema,
  settledAt: timestampSchema.nullable().describe('When the server confirmed the payment'),
});
export type Order = z.infer<typeof orderSchema>;
export type OrderStatus = Order['status'];

export function isAwaitingResult({ status }: Pick<Order, 'status'>): boolean {
  return status === 'created' || status === 'pending';
}
