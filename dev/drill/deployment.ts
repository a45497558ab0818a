import { mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase, createPool, type Database } from '@luumo/server/database/connection';
import { createLogger } from '@luumo/server/logger';
import type { Environment } from '@luumo/server/settings';

import rootPackage from '../../package.json' with { type: 'json' };
import { createTemporaryDatabase, type TemporaryDatabase } from '../databases';
import { startServerProcess, type ServerProcess } from '../serverProcess';
import type { StandIns } from '../standIns/startStandIns';

/** An empty database and media directory, and the compiled servers that run on them. */
export interface Deployment {
  standIns: StandIns;
  temporaryDatabase: TemporaryDatabase;
  database: Database;
  mediaDirectory: string;
  instances: ServerProcess[];
  startInstance(index: number, environment?: Environment): Promise<ServerProcess>;
}

const LOG_TAIL_LENGTH = 3000;

/** Removes the deployment afterwards. A failure prints the end of each instance's log. */
export async function withDeployment(
  standIns: StandIns,
  runDrill: (deployment: Deployment) => Promise<void>,
  templateName?: string,
): Promise<void> {
  const temporaryDatabase = await createTemporaryDatabase(templateName);
  const directory = await mkdtemp(path.join(tmpdir(), 'luumo-drill-'));
  const mediaDirectory = path.join(directory, 'media');
  const mediaLink = path.join(directory, 'media-link');
  await mkdir(mediaDirectory);
  await symlink(mediaDirectory, mediaLink);
  const pool = createPool(temporaryDatabase.url, 2, createLogger('silent'));
  const instances: ServerProcess[] = [];

  const deployment: Deployment = {
    standIns,
    temporaryDatabase,
    database: createDatabase(pool),
    mediaDirectory,
    instances,
    async startInstance(index, environment) {
      // The command of `npm start`, without npm, which cannot forward a SIGKILL.
      instances[index] = await startServerProcess('sh', ['-c', rootPackage.scripts.start], {
        ...standIns.environment,
        DATABASE_URL: temporaryDatabase.url,
        MEDIA_DIR: mediaLink,
        ...environment,
      });
      return instances[index];
    },
  };
  try {
    await runDrill(deployment);
  } catch (error) {
    for (const instance of instances) {
      console.error(`Log of ${instance.url}:\n${instance.getOutput().slice(-LOG_TAIL_LENGTH)}`);
    }
    throw error;
  } finally {
    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    await pool.end();
    await temporaryDatabase.drop();
    await rm(directory, { recursive: true });
  }
}

/** `index` wraps around. */
export function getInstance({ instances }: Deployment, index: number): ServerProcess {
  const instance = instances[index % instances.length];
  if (!instance) throw new Error('The deployment has no instance');
  return instance;
}
