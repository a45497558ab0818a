import type { ServerModule } from '../../serverModule';
import { notifyPartnersOfChange } from './linkNotices';
import { declineUnanswerableLinks } from './linkTransitions';
import { registerPartnerRoutes } from './routes';

export const partnersModule: ServerModule = {
  registerRoutes: registerPartnerRoutes,
  jobs: { notify_partners_of_change: notifyPartnersOfChange },
  sweeps: [declineUnanswerableLinks],
};
