import type { ServerModule } from '../../serverModule';
import { matchSavedSearches } from './matching';
import { registerAlertRoutes } from './routes';

export const alertsModule: ServerModule = {
  registerRoutes: registerAlertRoutes,
  jobs: { match_saved_searches: matchSavedSearches },
};
