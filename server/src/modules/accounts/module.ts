import type { ServerModule } from '../../serverModule';
import { deleteExpiredSuspendedAddresses } from './registration';
import { registerAccountRoutes } from './routes';

export const accountsModule: ServerModule = {
  registerRoutes: registerAccountRoutes,
  sweeps: [deleteExpiredSuspendedAddresses],
};
