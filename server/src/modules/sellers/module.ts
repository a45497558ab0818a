import type { ServerModule } from '../../serverModule';

export const sellersModule: ServerModule = {};
