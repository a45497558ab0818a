import type { ServerModule } from '../../serverModule';
import { expireOrders } from './lifecycle';
import { checkDueOrders, handleCheckJob } from './orderChecks';
import { registerOrderRoutes } from './routes';

export const ordersModule: ServerModule = {
  registerRoutes: registerOrderRoutes,
  jobs: { check_order: handleCheckJob },
  sweeps: [expireOrders, checkDueOrders],
};
