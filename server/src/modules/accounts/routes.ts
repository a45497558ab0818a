import { userSchema, userUpdateSchema } from '@luumo/contract/accounts';

import type { AppContext } from '../../context';
import { getRequestLanguage, getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { getUser, updateUser } from './users';

export function registerAccountRoutes(server: HttpServer, context: AppContext): void {
  server.get('/me', {
    config: { access: 'user' },
    schema: { response: { 200: userSchema } },
    handler: (request) => getUser(context.database, getViewer(request).userId),
  });

  server.patch('/me', {
    config: { access: 'user' },
    schema: { body: userUpdateSchema, response: { 200: userSchema } },
    handler: (request) =>
      updateUser(context, getViewer(request).userId, request.body, getRequestLanguage(request)),
  });
}
