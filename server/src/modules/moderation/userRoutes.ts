import { reportCreateSchema, reportSchema, suspensionSchema } from '@luumo/contract/reports';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { createReport } from './reports';
import { getSuspension } from './suspension';

export function registerUserRoutes(server: HttpServer, context: AppContext): void {
  server.post('/reports', {
    config: { access: 'activeUser' },
    schema: { body: reportCreateSchema, response: { 201: reportSchema } },
    handler: async (request, reply) =>
      reply.status(201).send(await createReport(context, getViewer(request).userId, request.body)),
  });

  server.get('/me/suspension', {
    config: { access: 'user' },
    schema: { response: { 200: suspensionSchema } },
    handler: (request) => getSuspension(context.database, getViewer(request).userId),
  });
}
