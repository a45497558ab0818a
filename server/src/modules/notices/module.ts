import type { ServerModule } from '../../serverModule';
import { deliverNotice, retryPush } from './deliverNotice';
import { registerNoticeRoutes } from './routes';

export const noticesModule: ServerModule = {
  registerRoutes: registerNoticeRoutes,
  jobs: { deliver_notice: deliverNotice, retry_push: retryPush },
};
