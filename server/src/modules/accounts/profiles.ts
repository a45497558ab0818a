import type { Profile } from '@luumo/contract/accounts';
import { getMediaPath } from '@luumo/contract/media';

import type { Database, Row, Transaction } from '../../database/connection';
import { createFieldError } from '../../errors';

export function buildProfile({ logoKey, ...columns }: Row<'profiles'>): Profile {
  return { logoUrl: logoKey && getMediaPath(logoKey, 'preview.webp'), ...columns };
}

export function getActiveProfile(database: Database, userId: string): Promise<Row<'profiles'>> {
  return database
    .selectFrom('profiles')
    .selectAll()
    .where('userId', '=', userId)
    .where('activeProfile', '=', true)
    .executeTakeFirstOrThrow();
}

export async function activateProfile(
  transaction: Transaction,
  userId: string,
  profileId: string,
): Promise<void> {
  const profiles = await transaction
    .updateTable('profiles')
    .set((eb) => ({ activeProfile: eb('id', '=', profileId).$castTo<boolean>() }))
    .where('userId', '=', userId)
    .returning('activeProfile')
    .execute();
  if (!profiles.some(({ activeProfile }) => activeProfile))
    throw createFieldError('activeProfileId', 'not_found');
}
