import type { ServerModule } from '../../serverModule';

export const contactModule: ServerModule = {};
