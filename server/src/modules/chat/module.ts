import type { ServerModule } from '../../serverModule';

export const chatModule: ServerModule = {};
