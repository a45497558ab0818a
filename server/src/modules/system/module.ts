import { appConfigSchema } from '@luumo/contract/appConfig';
import { okSchema } from '@luumo/contract/common';

import { AppError } from '../../errors';
import type { ServerModule } from '../../serverModule';

export const systemModule: ServerModule = {
  registerRoutes(server, { pool, settings, smsGateway }) {
    server.get(
      '/health',
      { config: { access: 'public' }, schema: { response: { 200: okSchema } } },
      async () => {
        await pool.query('SELECT 1').catch((cause: unknown) => {
          throw new AppError('service_unavailable', { cause });
        });
        return { ok: true };
      },
    );

    server.get(
      '/app-config',
      { config: { access: 'public' }, schema: { response: { 200: appConfigSchema } } },
      () => ({
        publicUrl: settings.PUBLIC_URL,
        supportEmail: settings.SUPPORT_EMAIL,
        phoneVerification: smsGateway !== undefined,
        sentryDsn: settings.SENTRY_DSN ?? null,
      }),
    );
  },
};
