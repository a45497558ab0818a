import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';

import { createAdapters } from './adapters/createAdapters';
import { buildApp } from './app';
import { createLogger } from './logger';
import { readSettings, SettingsError } from './settings';

const SHUTDOWN_TIMEOUT_MS = 30_000;
const DEFAULT_WEB_DIRECTORY = fileURLToPath(new URL('../../mobile/dist', import.meta.url));

try {
  const settings = { WEB_DIR: DEFAULT_WEB_DIRECTORY, ...readSettings() };
  const logger = createLogger(settings.LOG_LEVEL);
  const { server } = await buildApp(settings, createAdapters(settings), logger);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'Uncaught error');
    await server.close();
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
