import { sellerContactSchema } from '@luumo/contract/chat';
import { idParamsSchema } from '@luumo/contract/common';

import { getViewer } from '../../http/access';
import type { ServerModule } from '../../serverModule';
import { revealSellerContact } from './revealSellerContact';

export const contactModule: ServerModule = {
  registerRoutes(server, context) {
    server.get('/listings/:id/contact', {
      config: { access: 'activeUser' },
      schema: { params: idParamsSchema, response: { 200: sellerContactSchema } },
      handler: (request, reply) => {
        reply.header('cache-control', 'no-store');
        return revealSellerContact(context, getViewer(request).userId, request.params.id);
      },
    });
  },
};
