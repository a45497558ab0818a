import type { ServerModule } from '../../serverModule';
import { registerCaseRoutes } from './caseRoutes';
import { registerReviewRoutes } from './reviewRoutes';
import { registerUserRoutes } from './userRoutes';

export const moderationModule: ServerModule = {
  registerRoutes(server, context) {
    registerUserRoutes(server, context);
    registerCaseRoutes(server, context);
    registerReviewRoutes(server, context);
  },
};
