import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { sql } from 'kysely';

import type { Deployment } from './deployment';

const runProgram = promisify(execFile);

async function computeTableChecksums({ database }: Deployment): Promise<Record<string, unknown>> {
  const checksums: Record<string, unknown> = {};
  const { rows: tables } = await sql<{ name: string }>`
    SELECT format('%I.%I', schemaname, relname) AS name FROM pg_stat_user_tables
  `.execute(database);
  for (const { name } of tables) {
    const { rows } = await sql`
      SELECT count(*), md5(string_agg(entry::text, ',' ORDER BY entry::text))
      FROM ${sql.raw(name)} AS entry
    `.execute(database);
    checksums[name] = rows[0];
  }
  return checksums;
}

/** Runs the commands of docs/operating.md, compares every table, and returns the table count. */
export async function restoreBackup(source: Deployment, target: Deployment): Promise<number> {
  const dumpPath = path.join(path.dirname(target.mediaDirectory), 'luumo.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    '--file',
    dumpPath,
    source.temporaryDatabase.url,
  ]);
  await cp(source.mediaDirectory, target.mediaDirectory, { recursive: true });
  await runProgram('pg_restore', [
    '--no-owner',
    '--single-transaction',
    `--dbname=${target.temporaryDatabase.url}`,
    dumpPath,
  ]);

  const checksums = await computeTableChecksums(source);
  assert.deepEqual(await computeTableChecksums(target), checksums);
  return Object.keys(checksums).length;
}
