import { readFile } from 'node:fs/promises';

import { fastify, type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { SAMPLE_ACCOUNTS } from '../sampleData/accounts';
import type { Stack } from '../stack';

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
