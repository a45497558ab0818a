import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { RouteShorthandOptions } from 'fastify';

import { AppError } from '../../errors';
import type { ServerModule } from '../../serverModule';

/** The paths of the app's screens. No API route may start with one of them. */
const SCREEN_PATHS = [
  '/',
  '/search',
  '/publish',
  '/chats',
  '/account',
  '/sign-in',
  '/staff',
  '/settings',
  '/settings/*',
  '/ad/*',
  '/chat/*',
  '/seller/*',
  '/my/*',
  '/legal/*',
];

/** The export names every file under these directories after a hash of its content. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** Excludes the source maps, which lie beside the bundles. */
const PUBLIC_FILE_PATTERN = /\.(js|css|ttf|otf|woff2?|png|jpe?g|webp|svg)$/;

const ROUTE_OPTIONS: RouteShorthandOptions = {
  config: { access: 'public' },
  schema: { hide: true },
};

export const webAppModule: ServerModule = {
  registerRoutes(server, { settings: { WEB_DIR } }) {
    if (!WEB_DIR) return;
    void server.register(fastifyStatic, {
      root: path.resolve(WEB_DIR),
      serve: false,
      preCompressed: true,
    });

    for (const screenPath of SCREEN_PATHS) {
      server.get(screenPath, ROUTE_OPTIONS, (_request, reply) => reply.sendFile('index.html'));
    }
    for (const directory of HASHED_DIRECTORIES) {
      server.get<{ Params: { '*': string } }>(
        `/${directory}/*`,
        ROUTE_OPTIONS,
        ({ params: { '*': filePath } }, reply) => {
          if (!PUBLIC_FILE_PATTERN.test(filePath)) throw new AppError('not_found');
          return reply.sendFile(`${directory}/${filePath}`, { maxAge: '1y', immutable: true });
        },
      );
    }
    server.get('/favicon.ico', ROUTE_OPTIONS, (_request, reply) =>
      reply.sendFile('favicon.ico', { maxAge: '1d' }),
    );
  },
};
