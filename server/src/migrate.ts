import { readdir, readFile } from 'node:fs/promises';

import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import type { AppContext } from './context';
import { createWorkerLogger } from './jobs/worker';

// Resolves to the same directory from src/ and from the compiled dist/.
const MIGRATIONS_DIRECTORY = new URL('../migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (!fileName.endsWith('.sql')) continue;
    const statements = await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8');
    migrations[fileName] = {
      up: async (database) => {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Both migrators take a database lock, so several instances may start at once. */
export async function migrateDatabase({
  database,
  pool,
  logger,
}: Pick<AppContext, 'database' | 'pool' | 'logger'>): Promise<void> {
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations },
  }).migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
  await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
}
