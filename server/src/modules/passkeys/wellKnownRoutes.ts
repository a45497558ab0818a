import { APPLICATION_ID } from '@luumo/contract/appConfig';
import type { RouteShorthandOptions } from 'fastify';

import type { HttpServer } from '../../http/httpServer';
import type { AppSettings } from '../../settings';

const ROUTE_OPTIONS: RouteShorthandOptions = {
  config: { access: 'public' },
  schema: { hide: true },
};

/** These files let the apps use this domain's passkeys and open its shared links. */
export function registerWellKnownRoutes(
  server: HttpServer,
  { ANDROID_CERT_FINGERPRINTS, APPLE_TEAM_ID }: AppSettings,
): void {
  server.get('/.well-known/assetlinks.json', ROUTE_OPTIONS, () =>
    ANDROID_CERT_FINGERPRINTS.map((fingerprint) => ({
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: [fingerprint.toUpperCase()],
      },
    })),
  );

  const appleAppIds = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APPLICATION_ID}`] : [];
  server.get('/.well-known/apple-app-site-association', ROUTE_OPTIONS, () => ({
    webcredentials: { apps: appleAppIds },
    applinks: { details: [{ appIDs: appleAppIds, components: [{ '/': '/l/*' }] }] },
  }));
}
