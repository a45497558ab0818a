import { randomUUID } from 'node:crypto';

import {
  findSavedSearch,
  MAX_SAVED_SEARCHES,
  normalizeFilters,
  type SavedSearch,
  type SavedSearchCreate,
} from '@luumo/contract/savedSearches';

import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { AppError } from '../../errors';
import { lockActiveUser } from '../accounts/users';

export function listSavedSearches(database: Database, userId: string): Promise<SavedSearch[]> {
  return database
    .selectFrom('savedSearches')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** A repeat of the id or of the filters returns the existing saved search. */
export function createSavedSearch(
  { database, clock }: AppContext,
  userId: string,
  { id = randomUUID(), ...filters }: SavedSearchCreate,
): Promise<SavedSearch> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const ownSearches = await listSavedSearches(transaction, userId);
    const existingSearch =
      ownSearches.find((search) => search.id === id) ?? findSavedSearch(ownSearches, filters);
    if (existingSearch) return existingSearch;
    if (ownSearches.length >= MAX_SAVED_SEARCHES) throw new AppError('saved_search_limit');

    return transaction
      .insertInto('savedSearches')
      .values({ ...normalizeFilters(filters), id, userId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new AppError('id_conflict'));
  });
}

export async function deleteSavedSearch(
  database: Database,
  userId: string,
  id: string,
): Promise<void> {
  await database
    .deleteFrom('savedSearches')
    .where((eb) => eb.and({ id, userId }))
    .execute();
}
