import type { ServerModule } from '../../serverModule';
import { deleteExpiredChallenges } from './challenges';
import { registerPasskeyRoutes } from './routes';
import { registerWellKnownRoutes } from './wellKnownRoutes';

export const passkeysModule: ServerModule = {
  registerRoutes(server, context) {
    registerPasskeyRoutes(server, context);
    registerWellKnownRoutes(server, context.settings);
  },
  sweeps: [deleteExpiredChallenges],
};
