import {
  codeRequestSchema,
  codeVerificationSchema,
  otherSessionsSchema,
  sessionSchema,
} from '@luumo/contract/auth';
import { okSchema } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { getRequestLanguage, getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { sendSignInCode, signInWithCode } from './emailSignIn';
import { listOtherSessionIds, revokeSessions } from './sessions';

export function registerAuthRoutes(server: HttpServer, context: AppContext): void {
  server.post('/auth/otp/request', {
    config: { access: 'public' },
    schema: { body: codeRequestSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await sendSignInCode(context, request.body.email, request.ip, getRequestLanguage(request));
      return { ok: true };
    },
  });

  server.post('/auth/otp/verify', {
    config: { access: 'public' },
    schema: { body: codeVerificationSchema, response: { 200: sessionSchema } },
    handler: (request) => signInWithCode(context, request.body, getRequestLanguage(request)),
  });

  server.delete('/auth/session', {
    config: { access: 'user' },
    schema: { response: { 200: okSchema } },
    handler: async (request) => {
      await revokeSessions(context, [getViewer(request).sessionId]);
      return { ok: true };
    },
  });

  server.get('/auth/other-sessions', {
    config: { access: 'user' },
    schema: { response: { 200: otherSessionsSchema } },
    handler: async (request) => {
      const sessionIds = await listOtherSessionIds(context, getViewer(request));
      return { sessionCount: sessionIds.length };
    },
  });

  server.delete('/auth/other-sessions', {
    config: { access: 'user' },
    schema: { response: { 200: okSchema } },
    handler: async (request) => {
      await revokeSessions(context, await listOtherSessionIds(context, getViewer(request)));
      return { ok: true };
    },
  });
}
