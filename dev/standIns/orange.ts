import { randomBytes, randomInt } from 'node:crypto';

import { z } from 'zod';

import {
  hasAccessToken,
  hasBasicCredentials,
  issueAccessToken,
  type OperatorState,
  type StandInPayment,
  type WalletFault,
} from './operator';
import { startHttpStandIn, type HttpStandIn } from './standIn';

export const ORANGE_CREDENTIALS = {
  ORANGE_CONSUMER_KEY: 'stand-in-consumer-key',
  ORANGE_CONSUMER_SECRET: 'stand-in-consumer-secret',
  ORANGE_BEARER_HEADER: 'WSO2-Authorization',
  ORANGE_AUTH_TOKEN: btoa('stand-in-username:stand-in-password'),
  ORANGE_MERCHANT_NUMBER: '699000000',
  ORANGE_MERCHANT_PIN: 'stand-in-pin',
};

export const ORANGE_TOKEN_PATH = '/oauth2/token';
export const ORANGE_API_PATH = '/omapi/1.0.2';

// Only the code 60019 is known; the others are arbitrary.
const WALLET_FAULT_ERRORS: Record<WalletFault, [code: string, text: string]> = {
  insufficient_funds: ['60019', 'Le solde du compte du payeur est insuffisant'],
  not_found: ['99001', 'Beneficiaire introuvable'],
  blocked: ['99002', 'Utilisateur bloque'],
  limit_reached: ['99003', 'Le montant maximum est atteint'],
};

const STATUSES = { pending: 'PENDING', succeeded: 'SUCCESSFULL', failed: 'CANCELLED' };

const paySchema = z.object({
  subscriberMsisdn: z.string().regex(/^6\d{8}$/),
  channelUserMsisdn: z.literal(ORANGE_CREDENTIALS.ORANGE_MERCHANT_NUMBER),
  pin: z.literal(ORANGE_CREDENTIALS.ORANGE_MERCHANT_PIN),
  amount: z.string().regex(/^[1-9]\d*$/),
  orderId: z.string().min(1).max(20),
  description: z.string().min(1).max(125),
  payToken: z.string(),
  notifUrl: z.url(),
});

export function buildOrangeStatusBody(payment: StandInPayment): object {
  const { walletFault } = payment;
  const [code, text] = walletFault ? WALLET_FAULT_ERRORS[walletFault] : ['200', 'Paiement initie'];
  return {
    message: `${code} :: ${text}`,
    data: {
      ...payment.echoedFields,
      payToken: payment.id,
      subscriberMsisdn: payment.payerPhone.replace('+237', ''),
      amount: payment.amountXaf,
      txnid: payment.receiptId,
      inittxnstatus: code,
      inittxnmessage: text,
      confirmtxnmessage: null,
      status: walletFault && payment.status === 'failed' ? 'FAILED' : STATUSES[payment.status],
      ...payment.responseOverrides,
    },
  };
}

/** The merchant payment API of Orange Money Cameroon. */
export function startOrangeStandIn(state: OperatorState): Promise<HttpStandIn> {
  const { ORANGE_CONSUMER_KEY, ORANGE_CONSUMER_SECRET, ORANGE_AUTH_TOKEN } = ORANGE_CREDENTIALS;
  const unusedPayTokens = new Set<string>();

  return startHttpStandIn((server) => {
    server.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, body),
    );

    server.addHook('preHandler', async ({ url, headers }, reply) => {
      const isAuthorized =
        url === ORANGE_TOKEN_PATH
          ? hasBasicCredentials(headers.authorization, ORANGE_CONSUMER_KEY, ORANGE_CONSUMER_SECRET)
          : hasAccessToken(headers['wso2-authorization'], state.accessTokens.orange) &&
            headers['x-auth-token'] === ORANGE_AUTH_TOKEN;
      if (!isAuthorized) {
        return reply.status(401).type('application/xml').send('<fault>Invalid Credentials</fault>');
      }
    });

    server.post(ORANGE_TOKEN_PATH, ({ body }, reply) =>
      body === 'grant_type=client_credentials'
        ? reply.send({ ...issueAccessToken(state.accessTokens.orange), token_type: 'Bearer' })
        : reply.status(400).send({ error: 'unsupported_grant_type' }),
    );

    server.post(`${ORANGE_API_PATH}/mp/init`, () => {
      const payToken = `MP${randomBytes(13).toString('hex').toUpperCase()}`;
      unusedPayTokens.add(payToken);
      return { message: 'Payment request successfully initiated', data: { payToken } };
    });

    server.post(`${ORANGE_API_PATH}/mp/pay`, (request, reply) => {
      const { data: body } = paySchema.safeParse(request.body);
      if (!body) return reply.status(400).send({ message: 'Invalid request' });
      if (!unusedPayTokens.delete(body.payToken)) {
        return reply.status(417).send({ message: '99004 :: payToken invalide' });
      }
      const { channelUserMsisdn, description, notifUrl } = body;
      const payerPhone = `+237${body.subscriberMsisdn}`;
      const walletFault = state.walletFaults.get(payerPhone);
      const payment: StandInPayment = {
        id: body.payToken,
        operator: 'orange',
        payerPhone,
        amountXaf: Number(body.amount),
        status: walletFault ? 'failed' : 'pending',
        receiptId: `MP${randomInt(1e5, 1e6)}.${randomInt(1e3, 1e4)}.A${randomInt(1e4, 1e5)}`,
        callbackUrl: notifUrl,
        echoedFields: { channelUserMsisdn, description, notifUrl },
        walletFault,
      };
      state.payments.unshift(payment);
      return reply.status(walletFault ? 417 : 200).send(buildOrangeStatusBody(payment));
    });

    for (const action of ['paymentstatus', 'push']) {
      server.get<{ Params: { payToken: string } }>(
        `${ORANGE_API_PATH}/mp/${action}/:payToken`,
        ({ params: { payToken } }, reply) => {
          const payment = state.payments.find(({ id }) => id === payToken);
          if (payment) return reply.send(buildOrangeStatusBody(payment));
          return unusedPayTokens.has(payToken)
            ? reply.send({ data: { payToken, amount: null, status: 'INITIATED' } })
            : reply.status(404).send({ message: 'Transaction not found' });
        },
      );
    }
  });
}
