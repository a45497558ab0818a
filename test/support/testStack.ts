import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { Environment } from '@luumo/server/settings';
import type { DestinationStream } from 'pino';

import { createTemporaryDatabase } from '../../dev/databases';
import { startStack } from '../../dev/stack';

/** A stack with a database and a media directory of its own, both removed on close. */
export async function startTestStack(
  environment: Environment = {},
  logDestination?: DestinationStream,
) {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'luumo-media-'));
  const stack = await startStack(
    { DATABASE_URL: database.url, MEDIA_DIR: mediaDirectory, LOG_LEVEL: 'error', ...environment },
    logDestination,
  );
  const { pool } = stack.app.context;

  return {
    ...stack,
    databaseUrl: database.url,
    mediaDirectory,
    /** Resolves once no job is running or due. */
    async waitForJobs() {
      const query =
        'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts = 0)';
      while ((await pool.query(query)).rowCount) await setTimeout(20);
    },
    async close() {
      await stack.close();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
