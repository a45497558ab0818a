import { z } from 'zod';

import { getRequestLanguage } from '../../http/access';
import type { ServerModule } from '../../serverModule';
import { findSharedListing, renderSharePage } from './sharePage';

export const sharingModule: ServerModule = {
  registerRoutes(server, context) {
    server.get('/l/:id', {
      config: { access: 'public' },
      schema: {
        description: 'The share page of a listing, as HTML.',
        // A truncated link must also get a page, so the handler validates the id.
        params: z.object({ id: z.string() }),
      },
      handler: async (request, reply) => {
        const listing = await findSharedListing(context, request.params.id);
        return reply
          .status(listing ? 200 : 404)
          .type('text/html; charset=utf-8')
          .headers({ 'cache-control': 'no-cache', vary: 'Accept-Language' })
          .send(renderSharePage(context, listing, getRequestLanguage(request)));
      },
    });
  },
};
