import type { ServerModule } from '../../serverModule';

export const favouritesModule: ServerModule = {};
