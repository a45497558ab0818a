import { hash, randomBytes } from 'node:crypto';

import type { Session } from '@luumo/contract/auth';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { getSessionRoom } from '../../realtime/rooms';
import { addDuration } from '../../time';
import type { Viewer } from '../../viewer';
import { getUser } from '../accounts/users';

const SESSION_LIFETIME_DAYS = 180;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function createSession(
  { database, clock }: AppContext,
  userId: string,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const createdAt = clock.now();
  const expiresAt = addDuration(createdAt, { days: SESSION_LIFETIME_DAYS });
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), createdAt, expiresAt })
    .execute();
  return { token, user: await getUser(database, userId) };
}

export function findViewer(
  { database, clock }: AppContext,
  token: string,
): Promise<Viewer | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.userId', 'sessions.id as sessionId', 'users.role', 'users.status'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', clock.now())
    .where('users.status', '<>', 'deleted')
    .executeTakeFirst();
}

/** Serialises the writes that refer to a session, and orders them with its revocation. */
export async function lockSession(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new AppError('unauthenticated'));
}

export async function listOtherSessionIds(
  { database, clock }: AppContext,
  { userId, sessionId }: Viewer,
): Promise<string[]> {
  const sessions = await database
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '<>', sessionId)
    .where('expiresAt', '>', clock.now())
    .execute();
  return sessions.map(({ id }) => id);
}

export async function revokeSessions(
  { database, io }: AppContext,
  sessionIds: string[],
): Promise<void> {
  // An empty room list would address every socket.
  if (sessionIds.length === 0) return;
  await database.deleteFrom('sessions').where('id', 'in', sessionIds).execute();
  io.in(sessionIds.map(getSessionRoom)).disconnectSockets(true);
}

export async function deleteExpiredSessions(context: AppContext): Promise<void> {
  const sessions = await context.database
    .selectFrom('sessions')
    .select('id')
    .where('expiresAt', '<=', context.clock.now())
    .limit(1000)
    .execute();
  await revokeSessions(
    context,
    sessions.map(({ id }) => id),
  );
}
