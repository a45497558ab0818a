import closeWithGrace from 'close-with-grace';
import type { Logger } from 'pino';

import { isDatabaseOutage } from './database/outages';

// Requests get up to 30 seconds, and running jobs and operator calls get the rest.
const SHUTDOWN_TIMEOUT_MS = 60_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Runs `close` and ends the process on a signal or an uncaught error. */
export function registerShutdown(logger: Logger, close: () => Promise<void>): void {
  const shutdown = closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, skip: [...STOP_SIGNALS, 'unhandledRejection'] },
    async ({ err }) => {
      if (err) logger.fatal({ err }, 'Uncaught error');
      await close();
    },
  );

  // A signal to the process group arrives twice, because npm forwards it. close-with-grace would
  // exit immediately on the second.
  let isStopping = false;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      if (!isStopping) shutdown.close();
      isStopping = true;
    });
  }

  // graphile-worker does not await the query that records the result of a job. When an outage
  // fails that query, the job stays locked until `unlockAbandonedJobs` releases it.
  process.on('unhandledRejection', (error) => {
    if (!isDatabaseOutage(error)) throw error;
    logger.error({ err: error }, 'Background query failed');
  });
}
