import type { ServerModule } from '../../serverModule';

export const boostsModule: ServerModule = {};
