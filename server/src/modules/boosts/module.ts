import { boostCreateSchema, boostSchema } from '@luumo/contract/boosts';
import { idParamsSchema } from '@luumo/contract/common';

import { getViewer } from '../../http/access';
import type { ServerModule } from '../../serverModule';
import { buyBoost } from './buyBoost';

export const boostsModule: ServerModule = {
  registerRoutes(server, context) {
    server.post('/listings/:id/boosts', {
      config: { access: 'activeUser' },
      schema: { params: idParamsSchema, body: boostCreateSchema, response: { 201: boostSchema } },
      handler: async (request, reply) => {
        const { userId } = getViewer(request);
        const boost = await buyBoost(context, userId, request.params.id, request.body);
        return reply.status(201).send(boost);
      },
    });
  },
};
