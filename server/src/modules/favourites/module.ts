import type { ServerModule } from '../../serverModule';
import { notifyPriceDrop } from './priceDrops';
import { registerFavouriteRoutes } from './routes';

export const favouritesModule: ServerModule = {
  registerRoutes: registerFavouriteRoutes,
  jobs: { notify_price_drop: notifyPriceDrop },
};
