import type { AppContext } from './context';
import type { HttpServer } from './http/httpServer';
import type { JobName, JobPayloads } from './jobs/queue';

/** What one directory of modules/ contributes to the server. */
export interface ServerModule {
  registerRoutes?: (server: HttpServer, context: AppContext) => void;
  /** A job that rejects is retried, so handlers must be idempotent. */
  jobs?: { [Name in JobName]?: (context: AppContext, payload: JobPayloads[Name]) => Promise<void> };
  /** Run every minute on one instance. Each handles all that is due by `context.clock`. */
  sweeps?: ((context: AppContext) => Promise<void>)[];
}
