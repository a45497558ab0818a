import type { ServerModule } from '../../serverModule';

export const creditsModule: ServerModule = {};
