import { IMAGE_VARIANTS, storageKeySchema, uploadSchema } from '@luumo/contract/media';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { isUploadPublic } from './attachments';
import { readImageFile } from './imageFiles';
import { registerUploadParser, withUploadedFile } from './uploadForm';
import { storeUpload } from './uploads';

export function registerMediaRoutes(server: HttpServer, context: AppContext): void {
  // A plugin scope confines the multipart parser and its hooks to this route.
  server.register(async (scope) => {
    await registerUploadParser(scope);
    scope.post('/media', {
      config: { access: 'activeUser' },
      schema: {
        description: 'Takes multipart form data: `file`, and an optional client-made `id`.',
        response: { 201: uploadSchema },
      },
      handler: async (request, reply) => {
        const upload = await withUploadedFile(request, (id, filePath) =>
          storeUpload(context, getViewer(request).userId, id, filePath),
        );
        return reply.status(201).send(upload);
      },
    });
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
