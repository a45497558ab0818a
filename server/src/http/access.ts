import { getLocaleLanguage, type Language } from '@luumo/contract/common';
import type { FastifyRequest } from 'fastify';

import { AppError } from '../errors';
import type { Viewer } from '../viewer';

/**
 * Who may call a route. A route that declares nothing is forbidden to everyone.
 * - `public`: anyone; the token is not read.
 * - `optionalUser`: anyone; a token that is sent must be valid.
 * - `user`: any signed-in user, suspended ones included.
 * - `activeUser`: a signed-in user who is not suspended.
 * - `moderator`: an active user with the moderator role.
 */
export type Access = 'public' | 'optionalUser' | 'user' | 'activeUser' | 'moderator';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export type ViewerLookup = (token: string) => Promise<Viewer | undefined>;

export async function authorizeRequest(
  request: FastifyRequest,
  findViewer: ViewerLookup,
): Promise<void> {
  const { access } = request.routeOptions.config;
  const { authorization } = request.headers;
  if (access === 'public' || request.is404) return;
  if (access === undefined) throw new AppError('forbidden');
  if (access === 'optionalUser' && authorization === undefined) return;

  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const viewer = token === undefined ? undefined : await findViewer(token);
  if (!viewer) throw new AppError('unauthenticated');
  if (access === 'moderator' && viewer.role !== 'moderator') throw new AppError('forbidden');
  if ((access === 'activeUser' || access === 'moderator') && viewer.status !== 'active') {
    throw new AppError('account_suspended');
  }
  request.viewer = viewer;
}

/** For routes whose access requires a signed-in user. */
export function getViewer(request: Pick<FastifyRequest, 'viewer'>): Viewer {
  if (!request.viewer) throw new AppError('unauthenticated');
  return request.viewer;
}

export function getRequestLanguage(request: Pick<FastifyRequest, 'headers'>): Language {
  return getLocaleLanguage(request.headers['accept-language']);
}
