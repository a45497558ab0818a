import { userSchema } from '@luumo/contract/accounts';
import { phoneRequestSchema, phoneVerificationSchema } from '@luumo/contract/auth';
import { okSchema } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { getRequestLanguage, getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { removePhone } from './ownership';
import { sendPhoneCode, verifyPhone } from './verification';

export function registerPhoneRoutes(server: HttpServer, context: AppContext): void {
  server.post('/me/phone/request', {
    config: { access: 'activeUser' },
    schema: { body: phoneRequestSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await sendPhoneCode(context, {
        userId: getViewer(request).userId,
        phone: request.body.phone,
        ip: request.ip,
        language: getRequestLanguage(request),
      });
      return { ok: true };
    },
  });

  server.post('/me/phone/verify', {
    config: { access: 'activeUser' },
    schema: { body: phoneVerificationSchema, response: { 200: userSchema } },
    handler: (request) => verifyPhone(context, getViewer(request).userId, request.body),
  });

  server.delete('/me/phone', {
    config: { access: 'user' },
    schema: { response: { 200: userSchema } },
    handler: (request) => removePhone(context, getViewer(request).userId),
  });
}
