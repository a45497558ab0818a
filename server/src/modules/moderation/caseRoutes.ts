import {
  createPageSchema,
  idParamsSchema,
  okSchema,
  pageQuerySchema,
} from '@luumo/contract/common';
import { IMAGE_VARIANTS, storageKeySchema } from '@luumo/contract/media';
import {
  caseDecisionSchema,
  caseReportSchema,
  historyQuerySchema,
  queueCountsSchema,
  reportCaseSchema,
  staffActionSchema,
  staffRequestSchema,
} from '@luumo/contract/moderation';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { getViewer } from '../../http/access';
import type { HttpServer } from '../../http/httpServer';
import { readImageFile } from '../media/imageFiles';
import { decideCase } from './caseDecisions';
import { listStaffActions } from './history';
import { getQueueCounts } from './queueCounts';
import { listCaseReports, listOpenCases } from './reportQueue';
import { assertPhotoReported } from './snapshots';
import { undoSanction } from './undo';

export function registerCaseRoutes(server: HttpServer, context: AppContext): void {
  const { database } = context;

  server.get('/moderation/counts', {
    config: { access: 'moderator' },
    schema: { response: { 200: queueCountsSchema } },
    handler: (request) => getQueueCounts(context, getViewer(request).userId),
  });

  server.get('/moderation/reports', {
    config: { access: 'moderator' },
    schema: {
      description: 'Lists open reports as one case for each target, oldest first.',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(reportCaseSchema) },
    },
    handler: (request) => listOpenCases(database, getViewer(request).userId, request.query.cursor),
  });

  server.get('/moderation/cases/:id/reports', {
    config: { access: 'moderator' },
    schema: {
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(caseReportSchema) },
    },
    handler: (request) =>
      listCaseReports(database, getViewer(request).userId, request.params.id, request.query.cursor),
  });

  server.post('/moderation/cases/:id/decision', {
    config: { access: 'moderator' },
    schema: { params: idParamsSchema, body: caseDecisionSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await decideCase(context, getViewer(request).userId, request.params.id, request.body);
      return { ok: true };
    },
  });

  server.get('/moderation/photos/:storageKey/:variant', {
    config: { access: 'moderator' },
    schema: { params: z.object({ storageKey: storageKeySchema, variant: z.enum(IMAGE_VARIANTS) }) },
    handler: async ({ params: { storageKey, variant } }, reply) => {
      await assertPhotoReported(database, storageKey);
      const { content, contentType } = await readImageFile(context, storageKey, variant);
      return reply.type(contentType).header('cache-control', 'private, no-store').send(content);
    },
  });

  server.get('/moderation/actions', {
    config: { access: 'moderator' },
    schema: {
      querystring: historyQuerySchema,
      response: { 200: createPageSchema(staffActionSchema) },
    },
    handler: (request) => listStaffActions(database, getViewer(request).userId, request.query),
  });

  server.post('/moderation/actions/:id/undo', {
    config: { access: 'moderator' },
    schema: { params: idParamsSchema, body: staffRequestSchema, response: { 200: okSchema } },
    handler: async (request) => {
      await undoSanction(context, getViewer(request).userId, request.params.id, request.body.id);
      return { ok: true };
    },
  });
}
