import { blockedUserSchema } from '@luumo/contract/chat';
import {
  createPageSchema,
  idParamsSchema,
  okSchema,
  pageQuerySchema,
} from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { blockCounterpart, listBlockedUsers, unblockUser } from './blocks';

export function registerBlockRoutes(server: HttpServer, context: AppContext): void {
  server.put('/conversations/:id/block', {
    config: { access: 'user' },
    schema: {
      description: 'Blocks the other participant.',
      params: idParamsSchema,
      response: { 200: okSchema },
    },
    handler: async (request) => {
      await blockCounterpart(context, getViewer(request).userId, request.params.id);
      return { ok: true };
    },
  });

  server.get('/me/blocks', {
    config: { access: 'user' },
    schema: {
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(blockedUserSchema) },
    },
    handler: (request) =>
      listBlockedUsers(context.database, getViewer(request).userId, request.query.cursor),
  });

  server.delete('/me/blocks/:id', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await unblockUser(context.database, getViewer(request).userId, request.params.id);
      return { ok: true };
    },
  });
}
