import type { ServerModule } from '../../serverModule';

export const priceGuideModule: ServerModule = {};
