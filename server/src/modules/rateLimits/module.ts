import type { ServerModule } from '../../serverModule';
import { deleteExpiredWindows } from './rateLimits';

export const rateLimitsModule: ServerModule = { sweeps: [deleteExpiredWindows] };
