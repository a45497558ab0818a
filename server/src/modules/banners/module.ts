import type { ServerModule } from '../../serverModule';

export const bannersModule: ServerModule = {};
