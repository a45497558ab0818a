import { createPageSchema, idParamsSchema, pageQuerySchema } from '@luumo/contract/common';
import { favouriteListingSchema, favouriteStateSchema } from '@luumo/contract/favourites';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { addFavourite, getFavouriteState, listFavourites, removeFavourite } from './favourites';

const STATE_ROUTE_SCHEMA = { params: idParamsSchema, response: { 200: favouriteStateSchema } };

export function registerFavouriteRoutes(server: HttpServer, context: AppContext): void {
  server.get('/me/favourites', {
    config: { access: 'user' },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(favouriteListingSchema) },
    },
    handler: (request) => listFavourites(context, getViewer(request).userId, request.query.cursor),
  });

  server.get('/me/favourites/:id', {
    config: { access: 'user' },
    schema: STATE_ROUTE_SCHEMA,
    handler: (request) => getFavouriteState(context, getViewer(request).userId, request.params.id),
  });

  server.put('/me/favourites/:id', {
    config: { access: 'activeUser' },
    schema: STATE_ROUTE_SCHEMA,
    handler: (request) => addFavourite(context, getViewer(request).userId, request.params.id),
  });

  server.delete('/me/favourites/:id', {
    config: { access: 'user' },
    schema: STATE_ROUTE_SCHEMA,
    handler: (request) => removeFavourite(context, getViewer(request).userId, request.params.id),
  });
}
