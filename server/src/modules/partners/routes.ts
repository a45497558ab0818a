import { createPageSchema, idParamsSchema } from '@luumo/contract/common';
import { listingCardSchema } from '@luumo/contract/listings';
import {
  partnerApplicationCreateSchema,
  partnerApplicationSchema,
  partnerLinkCreateSchema,
  partnerLinkSchema,
  partnerLinksQuerySchema,
  partnerLinkUpdateSchema,
  partnerSchema,
  partnerSearchQuerySchema,
} from '@luumo/contract/partners';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { buildProfile } from '../accounts/profiles';
import { applyForPartnerFlag, findPartnerApplication } from './applications';
import { requestRecommendation } from './createPartnerLink';
import { findAvailablePartner, searchPartners } from './directory';
import { getPartnerLink, listPartnerLinks } from './linkQueries';
import { listNetworkListings } from './network';
import { updatePartnerLink } from './updatePartnerLink';

export function registerPartnerRoutes(server: HttpServer, context: AppContext): void {
  server.get('/me/partner-application', {
    config: { access: 'user' },
    schema: { response: { 200: partnerApplicationSchema.nullable() } },
    handler: async (request) =>
      (await findPartnerApplication(context.database, getViewer(request).userId)) ?? null,
  });

  server.put('/me/partner-application', {
    config: { access: 'activeUser' },
    schema: { body: partnerApplicationCreateSchema, response: { 200: partnerApplicationSchema } },
    handler: (request) => applyForPartnerFlag(context, getViewer(request).userId, request.body),
  });

  server.get('/partners', {
    config: { access: 'user' },
    schema: {
      querystring: partnerSearchQuerySchema,
      response: { 200: createPageSchema(partnerSchema) },
    },
    handler: (request) =>
      searchPartners(context.database, getViewer(request).userId, request.query),
  });

  server.get('/partners/:id', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: partnerSchema } },
    handler: async ({ params }) => {
      const partner = await findAvailablePartner(context.database, params.id);
      if (!partner) throw new AppError('not_found');
      return buildProfile(partner);
    },
  });

  server.post('/partner-links', {
    config: { access: 'activeUser' },
    schema: { body: partnerLinkCreateSchema, response: { 201: partnerLinkSchema } },
    handler: async (request, reply) => {
      const { userId } = getViewer(request);
      const linkId = await requestRecommendation(context, userId, request.body);
      return reply.status(201).send(await getPartnerLink(context, userId, linkId));
    },
  });

  server.get('/partner-links', {
    config: { access: 'user' },
    schema: {
      querystring: partnerLinksQuerySchema,
      response: { 200: createPageSchema(partnerLinkSchema) },
    },
    handler: (request) => listPartnerLinks(context, getViewer(request).userId, request.query),
  });

  server.patch('/partner-links/:id', {
    config: { access: 'activeUser' },
    schema: {
      params: idParamsSchema,
      body: partnerLinkUpdateSchema,
      response: { 200: partnerLinkSchema },
    },
    handler: async (request) => {
      const { userId } = getViewer(request);
      await updatePartnerLink(context, userId, request.params.id, request.body);
      return getPartnerLink(context, userId, request.params.id);
    },
  });

  server.get('/listings/:id/network', {
    config: { access: 'public' },
    schema: { params: idParamsSchema, response: { 200: createPageSchema(listingCardSchema) } },
    handler: async ({ params }) => ({
      items: await listNetworkListings(context, params.id),
      nextCursor: null,
    }),
  });
}
