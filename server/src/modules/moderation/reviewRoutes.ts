import {
  createPageSchema,
  idParamsSchema,
  okSchema,
  pageQuerySchema,
} from '@luumo/contract/common';
import { staffRequestSchema } from '@luumo/contract/moderation';
import {
  bannerDecisionSchema,
  businessesQuerySchema,
  orderLookupQuerySchema,
  partnerDecisionSchema,
  pendingBannerSchema,
  reviewedBusinessSchema,
  staffOrderSchema,
} from '@luumo/contract/staffReviews';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { decideBanner, listPendingBanners } from './bannerReviews';
import { decidePartner, listBusinesses } from './partnerReviews';
import { findOrders, requestOrderCheck } from './paymentLookup';

export function registerReviewRoutes(server: HttpServer, context: AppContext): void {
  server.get('/moderation/banners', {
    config: { access: 'moderator' },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(pendingBannerSchema) },
    },
    handler: (request) =>
      listPendingBanners(context, getViewer(request).userId, request.query.cursor),
  });

  server.post('/moderation/banners/:id/decision', {
    config: { access: 'moderator' },
    schema: { params: idParamsSchema, body: bannerDecisionSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await decideBanner(context, getViewer(request).userId, request.params.id, request.body);
      return { ok: true };
    },
  });

  server.get('/moderation/partners', {
    config: { access: 'moderator' },
    schema: {
      querystring: businessesQuerySchema,
      response: { 200: createPageSchema(reviewedBusinessSchema) },
    },
    handler: (request) =>
      listBusinesses(context.database, getViewer(request).userId, request.query),
  });

  server.post('/moderation/partners/:id/decision', {
    config: { access: 'moderator' },
    schema: { params: idParamsSchema, body: partnerDecisionSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await decidePartner(context, getViewer(request).userId, request.params.id, request.body);
      return { ok: true };
    },
  });

  server.get('/moderation/orders', {
    config: { access: 'moderator' },
    schema: {
      querystring: orderLookupQuerySchema,
      response: { 200: createPageSchema(staffOrderSchema) },
    },
    handler: (request) => findOrders(context, getViewer(request).userId, request.query),
  });

  server.post('/moderation/orders/:id/check', {
    config: { access: 'moderator' },
    schema: { params: idParamsSchema, body: staffRequestSchema, response: { 200: okSchema } },
    handler: async (request) => {
      const { userId } = getViewer(request);
      await requestOrderCheck(context, userId, request.params.id, request.body.id);
      return { ok: true };
    },
  });
}
