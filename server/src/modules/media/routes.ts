import { randomUUID } from 'node:crypto';

import { idSchema } from '@luumo/contract/common';
import { IMAGE_VARIANTS, storageKeySchema, uploadSchema } from '@luumo/contract/media';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { AppError, createFieldError } from '../../errors';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { isUploadPublic } from './attachments';
import { readImageFile } from './imageFiles';
import { storeUpload } from './uploads';

async function readUploadForm(request: FastifyRequest): Promise<{ id: string; content: Buffer }> {
  let idField: unknown = randomUUID();
  let content: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') content = await part.toBuffer();
      else if (part.fieldname === 'id') idField = part.value;
    }
  } catch (cause) {
    const isTooLarge = cause instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new AppError(isTooLarge ? 'upload_too_large' : 'upload_missing_file', { cause });
  }
  const id = idSchema.safeParse(idField).data;
  if (!id) throw createFieldError('id', 'invalid_value');
  if (!content) throw new AppError('upload_missing_file');
  return { id, content };
}

export function registerMediaRoutes(server: HttpServer, context: AppContext): void {
  server.post('/media', {
    config: { access: 'activeUser' },
    schema: {
      description: 'Takes multipart form data: `file`, and an optional client-made `id`.',
      response: { 201: uploadSchema },
    },
    handler: async (request, reply) => {
      const { id, content } = await readUploadForm(request);
      return reply
        .status(201)
        .send(await storeUpload(context, getViewer(request).userId, id, content));
    },
  });

  server.get('/media/:storageKey/:variant', {
    config: { access: 'public' },
    schema: { params: z.object({ storageKey: storageKeySchema, variant: z.enum(IMAGE_VARIANTS) }) },
    handler: async ({ params: { storageKey, variant } }, reply) => {
      if (!(await isUploadPublic(context.database, storageKey))) throw new AppError('not_found');
      const { content, contentType } = await readImageFile(context, storageKey, variant);
      return reply
        .type(contentType)
        .header('cache-control', 'public, max-age=2592000, immutable')
        .send(content);
    },
  });
}
