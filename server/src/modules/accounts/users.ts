import type { User, UserUpdate } from '@luumo/contract/accounts';
import type { Language } from '@luumo/contract/common';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { AppContext } from '../../context';
import type { Database, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { activateProfile, buildProfile } from './profiles';

export async function getUser(database: Database, userId: string): Promise<User> {
  const { authSubject, profiles, ...columns } = await database
    .selectFrom('users')
    .selectAll()
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('profiles')
          .selectAll()
          .whereRef('userId', '=', 'users.id')
          .orderBy('kind', 'desc'),
      ).as('profiles'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (authSubject === null) throw new AppError('account_deleted');
  return { ...columns, email: authSubject, profiles: profiles.map(buildProfile) };
}

/**
 * Serialises the user's writes, and orders them with a suspension or deletion. Take this lock
 * before any other, so that transactions cannot deadlock.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<User['status']> {
  const { status } = await transaction
    .selectFrom('users')
    .select('status')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return status;
}

export async function lockActiveUser(transaction: Transaction, userId: string): Promise<void> {
  const status = await lockUser(transaction, userId);
  if (status === 'deleted') throw new AppError('account_deleted');
  if (status === 'suspended') throw new AppError('account_suspended');
}

export function updateUser(
  { database, clock }: AppContext,
  userId: string,
  {
    displayName,
    region,
    language,
    mutedTopics,
    whatsappOptIn,
    activeProfileId,
    acceptTerms,
  }: UserUpdate,
  deviceLanguage: Language,
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set((eb) => ({
        displayName,
        language,
        deviceLanguage,
        mutedTopics,
        termsAcceptedAt: acceptTerms && eb.fn.coalesce('termsAcceptedAt', eb.val(clock.now())),
      }))
      .where('id', '=', userId)
      .execute();

    const ownProfiles = transaction.updateTable('profiles').where('userId', '=', userId);
    if (displayName !== undefined || region !== undefined) {
      await ownProfiles.set({ name: displayName, region }).where('kind', '=', 'personal').execute();
    }
    if (whatsappOptIn !== undefined) await ownProfiles.set({ whatsappOptIn }).execute();
    if (activeProfileId !== undefined) await activateProfile(transaction, userId, activeProfileId);
    return getUser(transaction, userId);
  });
}
