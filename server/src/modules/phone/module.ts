import type { ServerModule } from '../../serverModule';

export const phoneModule: ServerModule = {};
