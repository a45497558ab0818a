import type { ServerModule } from '../../serverModule';

export const sharingModule: ServerModule = {};
