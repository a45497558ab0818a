import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test as baseTest } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/databases';
import { startServerProcess } from '../../../dev/serverProcess';
import { startStandIns } from '../../../dev/standIns/startStandIns';

/** `startServer` runs the production entry point in a child process, on an empty `database`. */
export const test = baseTest.extend({
  database: async ({}, provide) => {
    const database = await createTemporaryDatabase();
    await provide(database);
    await database.drop();
  },

  startServer: async ({ database }, provide) => {
    const standIns = await startStandIns();
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'luumo-media-'));
    const servers = [];
    await provide(async (environment = {}) => {
      const server = await startServerProcess(
        process.execPath,
        ['--import', 'tsx', 'server/src/main.ts'],
        {
          ...standIns.environment,
          DATABASE_URL: database.url,
          MEDIA_DIR: mediaDirectory,
          ...environment,
        },
      );
      servers.push(server);
      return { ...server, standIns };
    });
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await standIns.close();
    await rm(mediaDirectory, { recursive: true });
  },
});
