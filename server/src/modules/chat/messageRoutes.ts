import {
  messageCreateSchema,
  messageSchema,
  messagesQuerySchema,
  offerAnswerSchema,
} from '@luumo/contract/chat';
import { createPageSchema, idParamsSchema } from '@luumo/contract/common';
import { IMAGE_VARIANTS } from '@luumo/contract/media';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { readImageFile } from '../media/imageFiles';
import { getViewablePhotoKey } from './messagePhotos';
import { listMessages } from './messages';
import { answerOffer } from './offers';
import { sendMessage } from './sendMessage';

export function registerMessageRoutes(server: HttpServer, context: AppContext): void {
  server.post('/messages', {
    config: { access: 'activeUser' },
    schema: { body: messageCreateSchema, response: { 201: messageSchema } },
    handler: async (request, reply) =>
      reply.status(201).send(await sendMessage(context, getViewer(request).userId, request.body)),
  });

  server.get('/conversations/:id/messages', {
    config: { access: 'user' },
    schema: {
      params: idParamsSchema,
      querystring: messagesQuerySchema,
      response: { 200: createPageSchema(messageSchema) },
    },
    handler: (request) =>
      listMessages(context.database, getViewer(request).userId, request.params.id, request.query),
  });

  server.post('/messages/:id/answer', {
    config: { access: 'activeUser' },
    schema: {
      description: 'Accepts or declines an offer, and returns the message that records the answer.',
      params: idParamsSchema,
      body: offerAnswerSchema,
      response: { 201: messageSchema },
    },
    handler: async (request, reply) => {
      const { userId } = getViewer(request);
      const answer = await answerOffer(context, userId, request.params.id, request.body.status);
      return reply.status(201).send(answer);
    },
  });

  server.get('/messages/:id/photo/:variant', {
    config: { access: 'user' },
    schema: { params: idParamsSchema.extend({ variant: z.enum(IMAGE_VARIANTS) }) },
    handler: async (request, reply) => {
      const { id, variant } = request.params;
      const storageKey = await getViewablePhotoKey(context.database, getViewer(request).userId, id);
      const { content, contentType } = await readImageFile(context, storageKey, variant);
      return reply
        .type(contentType)
        .headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' })
        .send(content);
    },
  });
}
