import { profileSchema } from '@luumo/contract/accounts';
import { idParamsSchema } from '@luumo/contract/common';
import { profileCreateSchema, profileUpdateSchema } from '@luumo/contract/profiles';

import { getViewer } from '../../http/access';
import type { ServerModule } from '../../serverModule';
import { createBusinessProfile, updateBusinessProfile } from './businessProfile';

export const profilesModule: ServerModule = {
  registerRoutes(server, context) {
    server.post('/profiles', {
      config: { access: 'activeUser' },
      schema: { body: profileCreateSchema, response: { 201: profileSchema } },
      handler: async (request, reply) =>
        reply
          .status(201)
          .send(await createBusinessProfile(context, getViewer(request).userId, request.body)),
    });

    server.patch('/profiles/:id', {
      config: { access: 'activeUser' },
      schema: {
        params: idParamsSchema,
        body: profileUpdateSchema,
        response: { 200: profileSchema },
      },
      handler: (request) =>
        updateBusinessProfile(context, getViewer(request).userId, request.params.id, request.body),
    });
  },
};
