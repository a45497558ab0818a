import { sessionSchema } from '@luumo/contract/auth';
import { createPageSchema, idParamsSchema, okSchema } from '@luumo/contract/common';
import {
  passkeyAssertionSchema,
  passkeyOptionsSchema,
  passkeyRegistrationSchema,
  passkeySchema,
} from '@luumo/contract/passkeys';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import {
  createRegistrationOptions,
  deletePasskey,
  listPasskeys,
  registerPasskey,
} from './registration';
import { createSignInOptions, signInWithPasskey } from './signIn';

export function registerPasskeyRoutes(server: HttpServer, context: AppContext): void {
  server.post('/auth/passkey/options', {
    config: { access: 'public' },
    schema: { response: { 200: passkeyOptionsSchema } },
    handler: (request) => createSignInOptions(context, request.ip),
  });

  server.post('/auth/passkey/verify', {
    config: { access: 'public' },
    schema: { body: passkeyAssertionSchema, response: { 200: sessionSchema } },
    handler: (request) => signInWithPasskey(context, request.body),
  });

  server.post('/me/passkeys/options', {
    config: { access: 'user' },
    schema: { response: { 200: passkeyOptionsSchema } },
    handler: (request) => createRegistrationOptions(context, getViewer(request), request.ip),
  });

  server.post('/me/passkeys', {
    config: { access: 'user' },
    schema: { body: passkeyRegistrationSchema, response: { 201: passkeySchema } },
    handler: async (request, reply) =>
      reply.status(201).send(await registerPasskey(context, getViewer(request), request.body)),
  });

  server.get('/me/passkeys', {
    config: { access: 'user' },
    schema: { response: { 200: createPageSchema(passkeySchema) } },
    handler: async (request) => ({
      items: await listPasskeys(context.database, getViewer(request).userId),
      nextCursor: null,
    }),
  });

  server.delete('/me/passkeys/:id', {
    config: { access: 'user' },
    schema: { params: idParamsSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await deletePasskey(context.database, getViewer(request).userId, request.params.id);
      return { ok: true };
    },
  });
}
