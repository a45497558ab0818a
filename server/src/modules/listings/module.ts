import type { ServerModule } from '../../serverModule';
import { expireListings, warnOfExpiry } from './expiry';
import { registerListingRoutes } from './routes';

export const listingsModule: ServerModule = {
  registerRoutes: registerListingRoutes,
  sweeps: [expireListings, warnOfExpiry],
};
