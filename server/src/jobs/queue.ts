import { sql } from 'kysely';

import type { Database } from '../database/connection';

/** Payloads hold ids and numbers only, so that the queue stores no personal data. */
export interface JobPayloads {
  delete_upload_files: { storageKey: string };
  deliver_notice: { noticeId: string };
  retry_push: { noticeId: string; sessionId: string; failureCount: number };
  check_order: { orderId: string };
  match_saved_searches: { listingId: string };
  notify_price_drop: { listingId: string; previousPriceXaf: number };
  notify_partners_of_change: { listingId: string };
}

export type JobName = keyof JobPayloads;

interface JobOptions {
  delaySeconds?: number;
  /** A waiting job with the same key is replaced. */
  jobKey?: string;
}

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Name extends JobName>(
  database: Database,
  name: Name,
  payload: JobPayloads[Name],
  { delaySeconds = 0, jobKey }: JobOptions = {},
): Promise<void> {
  await sql`
    SELECT FROM graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySeconds}),
      job_key => ${jobKey ?? null}
    )
  `.execute(database);
}

/** Enqueues one job for each payload, in a single statement. */
export async function enqueueJobs<Name extends JobName>(
  database: Database,
  name: Name,
  payloads: JobPayloads[Name][],
): Promise<void> {
  await sql`
    SELECT count(graphile_worker.add_job(${name}, payload))
    FROM json_array_elements(${JSON.stringify(payloads)}::json) AS payload
  `.execute(database);
}
