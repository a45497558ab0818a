import { createPageSchema, idParamsSchema, okSchema } from '@luumo/contract/common';
import { savedSearchCreateSchema, savedSearchSchema } from '@luumo/contract/savedSearches';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { createSavedSearch, deleteSavedSearch, listSavedSearches } from './savedSearches';

export function registerAlertRoutes(server: HttpServer, context: AppContext): void {
  server.get('/saved-searches', {
    config: { access: 'user' },
    schema: { response: { 200: createPageSchema(savedSearchSchema) } },
    handler: async (request) => ({
      items: await listSavedSearches(context.database, getViewer(request).userId),
      nextCursor: null,
    }),
  });

  server.post('/saved-searches', {
    config: { access: 'activeUser' },
    schema: { body: savedSearchCreateSchema, response: { 201: savedSearchSchema } },
    handler: async (request, reply) =>
      reply
        .status(201)
        .send(await createSavedSearch(context, getViewer(request).userId, request.body)),
  });

  server.delete('/saved-searches/:id', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await deleteSavedSearch(context.database, getViewer(request).userId, request.params.id);
      return { ok: true };
    },
  });
}
