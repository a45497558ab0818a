import { okSchema } from '@luumo/contract/common';
import { dataExportSchema, deletionSummarySchema } from '@luumo/contract/privacy';

import { getViewer } from '../../http/access';
import type { ServerModule } from '../../serverModule';
import { exportUserData } from './dataExport';
import { deleteAccount, getDeletionSummary } from './deletion';

export const privacyModule: ServerModule = {
  registerRoutes(server, context) {
    server.get('/me/export', {
      config: { access: 'user' },
      schema: { response: { 200: dataExportSchema } },
      handler: (request) => exportUserData(context, getViewer(request).userId),
    });

    server.get('/me/deletion-summary', {
      config: { access: 'user' },
      schema: { response: { 200: deletionSummarySchema } },
      handler: (request) => getDeletionSummary(context, getViewer(request).userId),
    });

    server.delete('/me', {
      config: { access: 'user' },
      schema: { response: { 200: okSchema } },
      handler: async (request) => {
        await deleteAccount(context, getViewer(request).userId);
        return { ok: true };
      },
    });
  },
};
