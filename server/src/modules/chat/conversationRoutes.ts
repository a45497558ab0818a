import {
  conversationCreateSchema,
  conversationSchema,
  conversationsQuerySchema,
  readPositionSchema,
  unreadMessagesSchema,
} from '@luumo/contract/chat';
import { createPageSchema, idParamsSchema, okSchema } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { getConversation, listConversations } from './conversations';
import { countUnreadMessages, markConversationRead } from './readState';
import { startConversation } from './startConversation';

export function registerConversationRoutes(server: HttpServer, context: AppContext): void {
  server.post('/conversations', {
    config: { access: 'activeUser' },
    schema: { body: conversationCreateSchema, response: { 201: conversationSchema } },
    handler: async (request, reply) => {
      const { userId } = getViewer(request);
      const conversationId = await startConversation(context, userId, request.body);
      return reply.status(201).send(await getConversation(context, userId, conversationId));
    },
  });

  server.get('/conversations', {
    config: { access: 'user' },
    schema: {
      querystring: conversationsQuerySchema,
      response: { 200: createPageSchema(conversationSchema) },
    },
    handler: (request) => listConversations(context, getViewer(request).userId, request.query),
  });

  server.get('/conversations/unread-count', {
    config: { access: 'user' },
    schema: { response: { 200: unreadMessagesSchema } },
    handler: (request) => countUnreadMessages(context.database, getViewer(request).userId),
  });

  server.get('/conversations/:id', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: conversationSchema } },
    handler: (request) => getConversation(context, getViewer(request).userId, request.params.id),
  });

  server.post('/conversations/:id/read', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, body: readPositionSchema, response: { 200: okSchema } },
    handler: async (request) => {
      const { userId } = getViewer(request);
      await markConversationRead(context, userId, request.params.id, request.body.sequence);
      return { ok: true };
    },
  });
}
