import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import pg from 'pg';

// On Linux, TCP connections need a password while the Unix socket trusts the current user.
const LOCAL_HOST = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';
const LOCAL_SERVER_URL = `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(LOCAL_HOST)}/postgres`;
const SERVER_URL = process.env.DATABASE_URL || LOCAL_SERVER_URL;

export class DatabaseSetupError extends Error {}

async function runServerQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(SERVER_URL);
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (cause) {
    throw new DatabaseSetupError(
      `Cannot manage databases on PostgreSQL (${String(cause)}).\n` +
        'Start PostgreSQL and give your user a role with CREATEDB, or set DATABASE_URL, such as ' +
        'postgresql://user:password@localhost:5432/luumo',
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string, templateName?: string): Promise<string> {
  const { rowCount } = await runServerQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  const options = templateName
    ? `TEMPLATE ${pg.escapeIdentifier(templateName)} STRATEGY FILE_COPY`
    : '';
  if (rowCount === 0)
    await runServerQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)} ${options}`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runServerQuery(`DROP DATABASE ${pg.escapeIdentifier(name)}`);
}

export interface TemporaryDatabase {
  url: string;
  /** Ends every connection to this database, and refuses new ones until `allowConnections`. */
  cutConnections(): Promise<void>;
  allowConnections(): Promise<void>;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(templateName?: string): Promise<TemporaryDatabase> {
  const name = `luumo_temporary_${randomBytes(6).toString('hex')}`;
  return {
    url: await ensureDatabase(name, templateName),
    async cutConnections() {
      await runServerQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runServerQuery(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = $1 AND backend_type = 'client backend'`,
        [name],
      );
    },
    async allowConnections() {
      await runServerQuery(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    },
    drop: () => dropDatabase(name),
  };
}
