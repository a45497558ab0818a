import { priceGuideQuerySchema, priceGuideSchema } from '@luumo/contract/priceGuide';

import type { ServerModule } from '../../serverModule';
import { getPriceGuide } from './priceGuide';

export const priceGuideModule: ServerModule = {
  registerRoutes(server, context) {
    server.get('/price-guide', {
      config: { access: 'public' },
      schema: { querystring: priceGuideQuerySchema, response: { 200: priceGuideSchema } },
      handler: ({ query }) => getPriceGuide(context, query),
    });
  },
};
