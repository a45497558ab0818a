import type { ServerModule } from '../../serverModule';
import { registerSellerRoutes } from './routes';

export const sellersModule: ServerModule = { registerRoutes: registerSellerRoutes };
