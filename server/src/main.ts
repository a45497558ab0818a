import { fileURLToPath } from 'node:url';

import { createAdapters } from './adapters/createAdapters';
import { buildApp } from './app';
import { createLogger } from './logger';
import { readSettings, SettingsError } from './settings';
import { registerShutdown } from './shutdown';
import { checkDatabase, checkMediaStore, rejectSettings } from './startupChecks';

const DEFAULT_WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  const settings = { WEB_DIR: DEFAULT_WEB_DIRECTORY, ...readSettings() };
  const logger = createLogger(settings.LOG_LEVEL);
  const adapters = createAdapters(settings);
  await checkDatabase(settings, logger);
  await checkMediaStore(settings, adapters.mediaStore);

  const { server } = await buildApp(settings, adapters, logger);
  registerShutdown(logger, () => server.close());
  await server.ready();
  await server
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch(rejectSettings('HOST, PORT', 'Cannot listen'));
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
