import type { ServerModule } from '../../serverModule';
import { endExpiredBanners } from './liveBanners';
import { refundUnreviewedBanners } from './review';
import { registerBannerRoutes } from './routes';

export const bannersModule: ServerModule = {
  registerRoutes: registerBannerRoutes,
  sweeps: [endExpiredBanners, refundUnreviewedBanners],
};
