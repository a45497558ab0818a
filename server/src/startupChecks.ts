import { randomUUID } from 'node:crypto';

import type { Logger } from 'pino';

import type { MediaStore } from './adapters/media/mediaStore';
import { createPool } from './database/connection';
import { SettingsError, type AppSettings } from './settings';

function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // A host with several addresses, and fetch, both wrap the error that names the fault.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause === undefined ? error.message : describeFailure(cause);
}

/** Returns a rejection handler that blames the settings in `settingNames` for the failure. */
export function rejectSettings(settingNames: string, problem: string): (cause: unknown) => never {
  return (cause) => {
    throw new SettingsError([`${settingNames}: ${problem} (${describeFailure(cause)})`]);
  };
}

export async function checkDatabase(settings: AppSettings, logger: Logger): Promise<void> {
  const pool = createPool(settings.DATABASE_URL, 1, logger);
  await pool
    .query('SELECT 1')
    .catch(rejectSettings('DATABASE_URL', 'Cannot connect to PostgreSQL'))
    .finally(() => pool.end());
}

export async function checkMediaStore(settings: AppSettings, store: MediaStore): Promise<void> {
  const fileName = `${randomUUID()}-startup-check`;
  await store
    .writeFile(fileName, Buffer.from(fileName))
    .then(() => store.deleteFile(fileName))
    .catch(rejectSettings(settings.s3 ? 'S3_*' : 'MEDIA_DIR', 'Cannot write and delete a file'));
}
