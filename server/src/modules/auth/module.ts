import type { ServerModule } from '../../serverModule';
import { deleteExpiredCodes } from './codes';
import { registerAuthRoutes } from './routes';
import { deleteExpiredSessions } from './sessions';

export const authModule: ServerModule = {
  registerRoutes: registerAuthRoutes,
  sweeps: [deleteExpiredCodes, deleteExpiredSessions],
};
