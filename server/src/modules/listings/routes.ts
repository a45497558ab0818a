import { categorySchema } from '@luumo/contract/categories';
import { createPageSchema, idParamsSchema, okSchema } from '@luumo/contract/common';
import {
  listingCreateSchema,
  listingDraftSchema,
  listingSchema,
  listingUpdateSchema,
  ownListingSchema,
  ownListingsQuerySchema,
} from '@luumo/contract/listings';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { getListing } from './detail';
import { findDraft, findOrCreateDraft } from './drafts';
import { deleteListing, editListing } from './edit';
import { renewListing } from './lifecycle';
import { listOwnListings } from './ownListings';
import { publishListing } from './publish';
import { createViewCounter } from './viewCounter';

export function registerListingRoutes(server: HttpServer, context: AppContext): void {
  const viewCounter = createViewCounter(context);
  server.addHook('preClose', () => viewCounter.close());

  server.get('/categories', {
    config: { access: 'public' },
    schema: { response: { 200: createPageSchema(categorySchema) } },
    handler: async () => ({
      items: await context.database
        .selectFrom('categories')
        .selectAll()
        .orderBy('sortOrder')
        .execute(),
      nextCursor: null,
    }),
  });

  server.post('/listings', {
    config: { access: 'activeUser' },
    schema: { body: listingCreateSchema, response: { 201: listingSchema } },
    handler: async (request, reply) => {
      const listingId = await publishListing(context, getViewer(request).userId, request.body);
      return reply.status(201).send(await getListing(context, listingId, request.viewer));
    },
  });

  server.get('/listings/:id', {
    config: { access: 'optionalUser' },
    schema: { params: idParamsSchema, response: { 200: listingSchema } },
    handler: async ({ params, viewer }) => {
      const listing = await getListing(context, params.id, viewer);
      if (listing.seller.userId !== viewer?.userId) viewCounter.countView(listing.id);
      return listing;
    },
  });

  server.patch('/listings/:id', {
    config: { access: 'activeUser' },
    schema: { params: idParamsSchema, body: listingUpdateSchema, response: { 200: listingSchema } },
    handler: async (request) => {
      await editListing(context, getViewer(request).userId, request.params.id, request.body);
      return getListing(context, request.params.id, request.viewer);
    },
  });

  server.delete('/listings/:id', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await deleteListing(context, getViewer(request).userId, request.params.id);
      return { ok: true };
    },
  });

  server.post('/listings/:id/renewal', {
    config: { access: 'activeUser' },
    schema: { params: idParamsSchema, response: { 200: listingSchema } },
    handler: async (request) => {
      await renewListing(context, getViewer(request).userId, request.params.id);
      return getListing(context, request.params.id, request.viewer);
    },
  });

  server.get('/me/listings', {
    config: { access: 'user' },
    schema: {
      querystring: ownListingsQuerySchema,
      response: { 200: createPageSchema(ownListingSchema) },
    },
    handler: (request) => listOwnListings(context, getViewer(request).userId, request.query),
  });

  server.get('/me/listing-draft', {
    config: { access: 'user' },
    schema: { response: { 200: listingDraftSchema.nullable() } },
    handler: async (request) =>
      (await findDraft(context.database, getViewer(request).userId)) ?? null,
  });

  server.put('/me/listing-draft', {
    config: { access: 'activeUser' },
    schema: { body: idParamsSchema, response: { 200: listingDraftSchema } },
    handler: (request) => findOrCreateDraft(context, getViewer(request).userId, request.body.id),
  });
}
