import { createPageSchema, okSchema, pageQuerySchema } from '@luumo/contract/common';
import {
  noticeReadingSchema,
  noticeSchema,
  pushDeviceSchema,
  unreadNoticeCountSchema,
} from '@luumo/contract/notices';

import type { AppContext } from '../../context';
import { getRequestLanguage, getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { countUnreadNotices, listNotices, markNoticesRead } from './noticeList';
import { savePushToken } from './pushTokens';

export function registerNoticeRoutes(server: HttpServer, context: AppContext): void {
  const { database } = context;

  server.get('/notices', {
    config: { access: 'user' },
    schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(noticeSchema) } },
    handler: (request) =>
      listNotices(
        database,
        getViewer(request).userId,
        getRequestLanguage(request),
        request.query.cursor,
      ),
  });

  server.get('/notices/unread-count', {
    config: { access: 'user' },
    schema: { response: { 200: unreadNoticeCountSchema } },
    handler: (request) => countUnreadNotices(database, getViewer(request).userId),
  });

  server.post('/notices/read', {
    config: { access: 'user' },
    schema: { body: noticeReadingSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await markNoticesRead(context, getViewer(request).userId, request.body.noticeId);
      return { ok: true };
    },
  });

  server.put('/me/push-token', {
    config: { access: 'user' },
    schema: { body: pushDeviceSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await savePushToken(database, getViewer(request), request.body, getRequestLanguage(request));
      return { ok: true };
    },
  });
}
