import {
  bannerCreateSchema,
  bannerSchema,
  liveBannerSchema,
  liveBannersQuerySchema,
} from '@luumo/contract/banners';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { createBanner } from './createBanner';
import { listLiveBanners } from './liveBanners';
import { getBanner, listOwnBanners } from './ownBanners';
import { cancelBanner } from './review';

export function registerBannerRoutes(server: HttpServer, context: AppContext): void {
  server.get('/banners', {
    config: { access: 'public' },
    schema: {
      querystring: liveBannersQuerySchema,
      response: { 200: createPageSchema(liveBannerSchema) },
    },
    handler: async ({ query }) => ({
      items: await listLiveBanners(context, query),
      nextCursor: null,
    }),
  });

  server.post('/banners', {
    config: { access: 'activeUser' },
    schema: { body: bannerCreateSchema, response: { 201: bannerSchema } },
    handler: async (request, reply) => {
      const bannerId = await createBanner(context, getViewer(request).userId, request.body);
      return reply.status(201).send(await getBanner(context, bannerId));
    },
  });

  server.post('/banners/:id/cancellation', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: bannerSchema } },
    handler: async (request) => {
      await cancelBanner(context, getViewer(request).userId, request.params.id);
      return getBanner(context, request.params.id);
    },
  });

  server.get('/me/banners', {
    config: { access: 'user' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(bannerSchema) } },
    handler: (request) => listOwnBanners(context, getViewer(request).userId, request.query.cursor),
  });
}
