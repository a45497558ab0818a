import {
  createPageSchema,
  idParamsSchema,
  okSchema,
  pageQuerySchema,
} from '@luumo/contract/common';
import {
  OPERATORS,
  orderCreateSchema,
  orderSchema,
  paymentOperatorSchema,
} from '@luumo/contract/orders';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { isCallbackSecretValid } from './callbackUrls';
import { createOrder } from './createOrder';
import { enqueueCheck, stopChecks, waitWithTimeout } from './orderChecks';
import { getOrderRow, getOwnOrder, listOwnOrders } from './orderQueries';

/** MTN gives up on a callback after two seconds. */
const CALLBACK_WAIT_MS = 1000;

/** Callbacks are unsigned, so the body is never read: a callback only triggers a check. */
function registerCallbackRoute(server: HttpServer, context: AppContext): void {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  server.route({
    method: ['PUT', 'POST'],
    url: '/payment-callbacks/:id/:secret',
    config: { access: 'public' },
    schema: { params: idParamsSchema.extend({ secret: z.string() }), response: { 200: okSchema } },
    handler: async ({ params: { id, secret } }) => {
      if (!isCallbackSecretValid(context.settings, id, secret)) throw new AppError('not_found');
      const order = await getOrderRow(context.database, id);
      await waitWithTimeout(enqueueCheck(context, order, 'interactive'), CALLBACK_WAIT_MS);
      return { ok: true };
    },
  });
}

export function registerOrderRoutes(server: HttpServer, context: AppContext): void {
  server.addHook('onClose', () => stopChecks(context));

  // A plugin scope confines the body parser of the callback to that route.
  server.register((scope, _options, done) => {
    registerCallbackRoute(scope, context);
    done();
  });

  server.get('/payment-operators', {
    config: { access: 'public' },
    schema: { response: { 200: createPageSchema(paymentOperatorSchema) } },
    handler: () => ({
      items: OPERATORS.filter((id) => context.paymentGateways[id]).map((id) => ({ id })),
      nextCursor: null,
    }),
  });

  server.post('/orders', {
    config: { access: 'activeUser' },
    schema: { body: orderCreateSchema, response: { 201: orderSchema } },
    handler: async (request, reply) =>
      reply.status(201).send(await createOrder(context, getViewer(request).userId, request.body)),
  });

  server.get('/orders', {
    config: { access: 'user' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(orderSchema) } },
    handler: (request) => listOwnOrders(context, getViewer(request).userId, request.query.cursor),
  });

  server.get('/orders/:id', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: orderSchema } },
    handler: (request) => getOwnOrder(context, getViewer(request).userId, request.params.id),
  });
}
