import type { ServerModule } from '../../serverModule';

export const partnersModule: ServerModule = {};
