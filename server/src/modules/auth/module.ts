import type { ServerModule } from '../../serverModule';
import { deleteExpiredCodes } from './codes';
import { registerAuthRoutes } from './routes';
import { deleteExpiredAccountTokens, deleteExpiredSessions } from './sessions';

export const authModule: ServerModule = {
  registerRoutes: registerAuthRoutes,
  sweeps: [deleteExpiredCodes, deleteExpiredSessions, deleteExpiredAccountTokens],
};
