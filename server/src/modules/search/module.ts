import { searchPageSchema, searchQuerySchema } from '@luumo/contract/search';

import type { ServerModule } from '../../serverModule';
import { registerCatalogueRoutes } from '../catalogue/routes';
import { reindexListings } from './reindex';
import { searchListings } from './searchListings';

export const searchModule: ServerModule = {
  registerRoutes(server, context) {
    server.get('/listings', {
      config: { access: 'public' },
      schema: { querystring: searchQuerySchema, response: { 200: searchPageSchema } },
      handler: ({ query }) => searchListings(context, query),
    });
    registerCatalogueRoutes(server);
  },
  sweeps: [reindexListings],
};
