import { createPageSchema, idParamsSchema, pageQuerySchema } from '@luumo/contract/common';
import { listingCardSchema } from '@luumo/contract/listings';
import {
  ownRatingSchema,
  ratingFieldsSchema,
  ratingSchema,
  sellerSchema,
} from '@luumo/contract/sellers';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { getOwnRating, rateSeller } from './ownRating';
import { getSeller, listSellerListings, listSellerRatings } from './sellerPage';

export function registerSellerRoutes(server: HttpServer, context: AppContext): void {
  server.get('/sellers/:id', {
    config: { access: 'public' },
    schema: {
      description: 'The public page of a profile.',
      params: idParamsSchema,
      response: { 200: sellerSchema },
    },
    handler: ({ params }) => getSeller(context, params.id),
  });

  server.get('/sellers/:id/listings', {
    config: { access: 'public' },
    schema: {
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(listingCardSchema) },
    },
    handler: ({ params, query }) => listSellerListings(context, params.id, query.cursor),
  });

  server.get('/sellers/:id/ratings', {
    config: { access: 'public' },
    schema: {
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(ratingSchema) },
    },
    handler: ({ params, query }) => listSellerRatings(context, params.id, query.cursor),
  });

  server.get('/conversations/:id/rating', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: ownRatingSchema } },
    handler: (request) => getOwnRating(context, getViewer(request).userId, request.params.id),
  });

  server.put('/conversations/:id/rating', {
    config: { access: 'activeUser' },
    schema: {
      description: 'Rates the seller, replacing the caller’s earlier rating of that seller.',
      params: idParamsSchema,
      body: ratingFieldsSchema,
      response: { 200: ownRatingSchema },
    },
    handler: (request) =>
      rateSeller(context, getViewer(request).userId, request.params.id, request.body),
  });
}
