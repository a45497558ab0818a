import type { ServerModule } from '../../serverModule';
import { registerPhoneRoutes } from './routes';

export const phoneModule: ServerModule = { registerRoutes: registerPhoneRoutes };
