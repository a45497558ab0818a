import { hash, randomBytes } from 'node:crypto';

import type { Session } from '@luumo/contract/auth';
import type { Timestamp } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { prepareQuery, type BindParameter } from '../../database/preparedQuery';
import { AppError } from '../../errors';
import { getSessionRoom } from '../../realtime/rooms';
import { addDuration } from '../../time';
import type { Viewer } from '../../viewer';
import { getUser, lockUser } from '../accounts/users';

const SESSION_LIFETIME_DAYS = 180;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function createSession({ database, clock }: AppContext, userId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const createdAt = clock.now();
  const expiresAt = addDuration(createdAt, { days: SESSION_LIFETIME_DAYS });
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction
      .insertInto('sessions')
      .values({ userId, tokenHash: hashToken(token), createdAt, expiresAt })
      .execute();
    return { token, user: await getUser(transaction, userId) };
  });
}

const selectViewer = prepareQuery(
  (database, bind: BindParameter<{ tokenHash: string; now: Timestamp }>) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.userId', 'sessions.id as sessionId', 'users.role', 'users.status'])
      .where('tokenHash', '=', bind('tokenHash', 'text'))
      .where('expiresAt', '>', bind('now', 'timestamptz'))
      .where('users.status', '<>', 'deleted'),
);

/** Throws `account_deleted` for the token of a deleted account. */
export async function findViewer(context: AppContext, token: string): Promise<Viewer | undefined> {
  const tokenHash = hashToken(token);
  const [viewer] = await selectViewer(context, { tokenHash, now: context.clock.now() });
  if (viewer) return viewer;

  const deletedToken = await context.database
    .selectFrom('deletedAccountTokens')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (deletedToken) throw new AppError('account_deleted');
  return undefined;
}

/** Call before the user's sessions are deleted. */
export async function recordDeletedAccountTokens(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction
    .insertInto('deletedAccountTokens')
    .columns(['tokenHash', 'expiresAt'])
    .expression((eb) =>
      eb.selectFrom('sessions').select(['tokenHash', 'expiresAt']).where('userId', '=', userId),
    )
    .execute();
}

/** Takes the user's lock, and keeps the session from being revoked until the transaction ends. */
export async function lockSession(
  transaction: Transaction,
  { userId, sessionId }: Viewer,
): Promise<void> {
  if ((await lockUser(transaction, userId)) === 'deleted') throw new AppError('account_deleted');
  await transaction
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forKeyShare()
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

export async function deleteExpiredAccountTokens({ database, clock }: AppContext): Promise<void> {
  await database.deleteFrom('deletedAccountTokens').where('expiresAt', '<=', clock.now()).execute();
}
