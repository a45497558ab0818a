import { registerShutdown } from '@luumo/server/shutdown';

import { createConsoleServer } from './console/consoleServer';
import { DatabaseSetupError, ensureDatabase } from './databases';
import { loadSampleData } from './sampleData/loadSampleData';
import { startStack } from './stack';

const { DATABASE_URL, PORT = '4000', CONSOLE_PORT = '4001', MEDIA_DIR, SEED } = process.env;
const APP_URL = 'http://localhost:8081';

try {
  const stack = await startStack({
    DATABASE_URL: DATABASE_URL || (await ensureDatabase('luumo_dev')),
    // All interfaces, so that a phone on the same Wi-Fi reaches the API.
    HOST: '0.0.0.0',
    PORT,
    MEDIA_DIR,
    WEB_ORIGINS: APP_URL,
  });
  const consoleServer = createConsoleServer(stack);
  registerShutdown(stack.app.context.logger, async () => {
    await consoleServer.close();
    await stack.close();
  });
  const consoleUrl = await consoleServer.listen({ host: '127.0.0.1', port: Number(CONSOLE_PORT) });
  if (SEED !== '0') await loadSampleData(stack);

  console.log(`App      ${APP_URL} (started by npm run dev)`);
  console.log(`API      ${stack.url}`);
  console.log(`Console  ${consoleUrl} (sign-in codes, payments, sample accounts)`);
} catch (error) {
  console.error(error instanceof DatabaseSetupError ? error.message : error);
  process.exit(1);
}
