import { randomInt } from 'node:crypto';

import { z } from 'zod';

import {
  hasAccessToken,
  hasBasicCredentials,
  isLoopbackUrl,
  issueAccessToken,
  type OperatorState,
  type StandInPayment,
  type WalletFault,
} from './operator';
import { startHttpStandIn, type HttpStandIn } from './standIn';

export const MTN_CREDENTIALS = {
  MTN_SUBSCRIPTION_KEY: 'stand-in-subscription-key',
  MTN_API_USER: 'stand-in-api-user',
  MTN_API_KEY: 'stand-in-api-key',
};

const TOKEN_PATH = '/collection/token/';
const PAYMENTS_PATH = '/collection/v1_0/requesttopay';

const WALLET_FAULT_REASONS: Record<WalletFault, string> = {
  insufficient_funds: 'LOW_BALANCE_OR_PAYEE_LIMIT_REACHED_OR_NOT_ALLOWED',
  not_found: 'PAYER_NOT_FOUND',
  blocked: 'SENDER_ACCOUNT_NOT_ACTIVE',
  limit_reached: 'PAYER_LIMIT_REACHED',
};

const noteSchema = z.string().regex(/^[^'&!?()]{1,160}$/);
const requestSchema = z.object({
  headers: z.object({ 'x-reference-id': z.uuidv4(), 'x-callback-url': z.url().optional() }),
  body: z.object({
    amount: z.string().regex(/^[1-9]\d*$/),
    currency: z.string(),
    externalId: z.string(),
    payer: z.object({ partyIdType: z.literal('MSISDN'), partyId: z.string().regex(/^\d+$/) }),
    payerMessage: noteSchema,
    payeeNote: noteSchema,
  }),
});

export function buildMtnStatusBody(payment: StandInPayment): object {
  const { walletFault } = payment;
  const fieldsByStatus = {
    pending: { status: 'PENDING' },
    succeeded: { status: 'SUCCESSFUL', financialTransactionId: payment.receiptId },
    failed: {
      status: 'FAILED',
      reason: walletFault ? WALLET_FAULT_REASONS[walletFault] : 'APPROVAL_REJECTED',
    },
  };
  return {
    ...payment.echoedFields,
    amount: String(payment.amountXaf),
    payer: { partyIdType: 'MSISDN', partyId: payment.payerPhone.slice(1) },
    ...fieldsByStatus[payment.status],
    ...payment.responseOverrides,
  };
}

/** MTN MoMo Collection, as deployed in Cameroon. */
export function startMtnStandIn(state: OperatorState): Promise<HttpStandIn> {
  const { MTN_SUBSCRIPTION_KEY, MTN_API_USER, MTN_API_KEY } = MTN_CREDENTIALS;
  const findPayment = (referenceId: string): StandInPayment | undefined =>
    state.payments.find(({ id, operator }) => operator === 'mtn' && id === referenceId);

  return startHttpStandIn((server) => {
    server.addHook('preHandler', async ({ url, headers }, reply) => {
      if (headers['ocp-apim-subscription-key'] !== MTN_SUBSCRIPTION_KEY) {
        return reply.status(401).send({ message: 'Invalid subscription key' });
      }
      if (url === TOKEN_PATH) return;
      if (!hasAccessToken(headers.authorization, state.accessTokens.mtn)) {
        return reply.status(401).send();
      }
      if (headers['x-target-environment'] !== 'mtncameroon') {
        return reply.status(500).send({ code: 'NOT_ALLOWED_TARGET_ENVIRONMENT' });
      }
    });

    server.post(TOKEN_PATH, ({ headers }, reply) =>
      hasBasicCredentials(headers.authorization, MTN_API_USER, MTN_API_KEY)
        ? reply.send({ ...issueAccessToken(state.accessTokens.mtn), token_type: 'access_token' })
        : reply.status(401).send({ error: 'login_failed' }),
    );

    server.post(PAYMENTS_PATH, (request, reply) => {
      const { data } = requestSchema.safeParse(request);
      if (!data) return reply.status(400).send();
      const { 'x-reference-id': id, 'x-callback-url': callbackUrl } = data.headers;
      if (findPayment(id)) return reply.status(409).send({ code: 'RESOURCE_ALREADY_EXIST' });
      if (data.body.currency !== 'XAF') return reply.status(500).send({ code: 'INVALID_CURRENCY' });
      if (callbackUrl && !isLoopbackUrl(callbackUrl)) {
        return reply.status(500).send({ code: 'INVALID_CALLBACK_URL_HOST' });
      }

      const { amount, payer, ...echoedFields } = data.body;
      const payerPhone = `+${payer.partyId}`;
      const isCameroonian = /^\+2376\d{8}$/.test(payerPhone);
      const walletFault = isCameroonian ? state.walletFaults.get(payerPhone) : 'not_found';
      // MTN accepts the request of a wallet that cannot pay, and reports the failure in the status.
      state.payments.unshift({
        id,
        operator: 'mtn',
        payerPhone,
        amountXaf: Number(amount),
        status: walletFault ? 'failed' : 'pending',
        receiptId: String(randomInt(1e9, 1e10)),
        callbackUrl,
        echoedFields,
        walletFault,
      });
      return reply.status(202).send();
    });

    server.get<{ Params: { id: string } }>(`${PAYMENTS_PATH}/:id`, ({ params }, reply) => {
      const payment = findPayment(params.id);
      return payment
        ? reply.send(buildMtnStatusBody(payment))
        : reply.status(404).send({ code: 'RESOURCE_NOT_FOUND' });
    });
  });
}
