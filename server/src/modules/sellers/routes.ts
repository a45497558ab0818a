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
}
