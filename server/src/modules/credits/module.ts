import { pageQuerySchema } from '@luumo/contract/common';
import { balanceSchema, ledgerPageSchema } from '@luumo/contract/credits';

import { getViewer } from '../../http/access';
import type { ServerModule } from '../../serverModule';
import { getBalance } from './ledger';
import { getLedgerPage } from './ledgerPage';

export const creditsModule: ServerModule = {
  registerRoutes(server, { database }) {
    server.get('/credits', {
      config: { access: 'user' },
      schema: { querystring: pageQuerySchema, response: { 200: ledgerPageSchema } },
      handler: (request) =>
        getLedgerPage(database, getViewer(request).userId, request.query.cursor),
    });

    server.get('/credits/balance', {
      config: { access: 'user' },
      schema: { response: { 200: balanceSchema } },
      handler: async (request) => ({
        balance: await getBalance(database, getViewer(request).userId),
      }),
    });
  },
};
