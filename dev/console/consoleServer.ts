import { readFile } from 'node:fs/promises';

import { fastify, type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { SAMPLE_ACCOUNTS } from '../sampleData/accounts';
import type { Stack } from '../stack';
import type { StandInPayment } from '../standIns/operator';
import { sendCallbacks } from '../standIns/paymentCallbacks';

const paymentAnswerSchema = z.object({
  result: z.enum(['succeeded', 'failed']),
  callbacks: z.int().min(0).max(1000).default(1),
});

function summarizePayment({ id, operator, payerPhone, amountXaf, status }: StandInPayment): object {
  return { id, operator, payerPhone, amountXaf, status };
}

export function createConsoleServer(stack: Stack): FastifyInstance {
  const server = fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);

  server.get('/', async (_request, reply) =>
    reply.type('text/html').send(await readFile(new URL('index.html', import.meta.url))),
  );

  server.get(
    '/inbox',
    { schema: { querystring: z.object({ to: z.string().optional() }) } },
    ({ query }) => {
      // An unencoded + in a query string arrives as a space.
      const recipient = query.to?.replace(/ /g, '+').toLowerCase();
      return stack.standIns.inbox.filter(({ to }) => !recipient || to === recipient);
    },
  );

  server.get('/pushes', () => stack.standIns.pushes);
  server.get('/accounts', () => Object.values(SAMPLE_ACCOUNTS));

  server.get('/payments', () => stack.standIns.payments.map(summarizePayment));

  server.post(
    '/payments/:id',
    { schema: { params: z.object({ id: z.string() }), body: paymentAnswerSchema } },
    async ({ params, body }, reply) => {
      const payment = stack.standIns.payments.find(({ id }) => id === params.id);
      if (!payment) return reply.status(404).send({ message: 'No payment has this id' });
      payment.status = body.result;
      await sendCallbacks(payment, body.callbacks);
      return summarizePayment(payment);
    },
  );

  server.post(
    '/clock',
    { schema: { body: z.object({ advanceSeconds: z.number().min(0) }) } },
    async ({ body }) => {
      await stack.advanceTime({ seconds: body.advanceSeconds });
      return { now: stack.clock.now() };
    },
  );

  return server;
}
