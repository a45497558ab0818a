import {
  Logger as WorkerLogger,
  run,
  type Runner,
  type Task,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import type { Logger } from 'pino';

import type { AppContext } from '../context';
import type { ServerModule } from '../serverModule';

// Most jobs wait on a gateway and hold no connection meanwhile.
const WORKER_CONCURRENCY = 10;
const REFETCH_DELAY_MS = 50;
// Fetches jobs in batches. Otherwise every instance queries the queue for each new job.
const LOCAL_QUEUE = {
  size: WORKER_CONCURRENCY + 1,
  refetchDelay: { durationMs: REFETCH_DELAY_MS, threshold: WORKER_CONCURRENCY },
};

/** The library's messages quote the errors of failed jobs, so only the error itself is logged. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, _message, meta) => {
    if (String(level) === 'error') logger.error({ err: meta?.error }, 'Job queue error');
  });
}

/** graphile-worker would leave the jobs of a killed process locked for four hours. */
async function unlockAbandonedJobs({ database }: AppContext): Promise<void> {
  await sql`
    SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
    FROM graphile_worker.jobs
    WHERE locked_at < now() - interval '5 minutes'
  `.execute(database);
}

export async function runSweeps(context: AppContext, modules: ServerModule[]): Promise<void> {
  for (const sweep of [unlockAbandonedJobs, ...modules.flatMap(({ sweeps = [] }) => sweeps)]) {
    await sweep(context).catch((error: unknown) => {
      context.logger.error({ err: error, sweep: sweep.name }, 'Sweep failed');
    });
  }
}

export function startWorker(context: AppContext, modules: ServerModule[]): Promise<Runner> {
  const taskList: TaskList = { run_sweeps: () => runSweeps(context, modules) };
  for (const [name, handleJob] of modules.flatMap(({ jobs = {} }) => Object.entries(jobs))) {
    // enqueueJob is the only producer, and it ties each name to its payload type.
    const task: Task = (payload) => handleJob(context, payload as never);
    taskList[name] = task;
  }
  return run({
    pgPool: context.pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    crontab: '* * * * * run_sweeps ?max=1&jobKey=run_sweeps',
    taskList,
    // `completeJobBatchDelay` stays off: a batch that fails in an outage stops the worker for good.
    preset: { worker: { localQueue: LOCAL_QUEUE } },
  });
}
