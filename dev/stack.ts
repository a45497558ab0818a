import { createAdapters } from '@luumo/server/adapters/createAdapters';
import { buildApp, type App } from '@luumo/server/app';
import { createLogger } from '@luumo/server/logger';
import { readSettings, type Environment } from '@luumo/server/settings';
import type { Duration } from 'date-fns';
import type { DestinationStream } from 'pino';

import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import { findFreePort } from './ports';
import { startStandIns, type StandIns } from './standIns/startStandIns';

/** The real server with its real adapters, connected to stand-ins and an adjustable clock. */
export interface Stack {
  url: string;
  app: App;
  standIns: StandIns;
  clock: AdjustableClock;
  /** Moves the clock, then runs the scheduled sweeps. */
  advanceTime(duration: Duration): Promise<void>;
  close(): Promise<void>;
}

export async function startStack(
  environment: Environment,
  logDestination?: DestinationStream,
): Promise<Stack> {
  const standIns = await startStandIns();
  const port = Number(environment.PORT) || (await findFreePort());
  const url = `http://localhost:${port}`;
  const settings = readSettings({
    HOST: '127.0.0.1',
    PUBLIC_URL: url,
    LOG_LEVEL: 'warn',
    ...standIns.environment,
    ...environment,
    PORT: String(port),
  });
  const clock = createAdjustableClock();
  const logger = createLogger(settings.LOG_LEVEL, logDestination);
  const app = await buildApp(settings, { ...createAdapters(settings), clock }, logger);
  await app.server.listen({ host: settings.HOST, port });

  return {
    url,
    app,
    standIns,
    clock,
    async advanceTime(duration) {
      clock.advance(duration);
      await app.runSweeps();
    },
    async close() {
      await app.server.close();
      await standIns.close();
    },
  };
}
