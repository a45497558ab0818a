import type { ServerModule } from '../../serverModule';
import { deliverNotice } from './deliverNotice';

export const noticesModule: ServerModule = { jobs: { deliver_notice: deliverNotice } };
