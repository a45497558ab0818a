import { randomUUID } from 'node:crypto';

import type { Profile } from '@luumo/contract/accounts';
import type { ProfileCreate, ProfileUpdate } from '@luumo/contract/profiles';

import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import { AppError } from '../../errors';
import { activateProfile, buildProfile } from '../accounts/profiles';
import { lockActiveUser } from '../accounts/users';
import { assertOwnUploads, setAttachments } from '../media/attachments';
import { saveDirectoryEntry } from '../partners/directory';

async function attachLogo(
  transaction: Transaction,
  { id, userId, logoKey }: Row<'profiles'>,
): Promise<void> {
  const storageKeys = logoKey ? [logoKey] : [];
  if (logoKey) await assertOwnUploads(transaction, userId, storageKeys, 'logoKey');
  await setAttachments(transaction, { targetType: 'logo', targetId: id }, storageKeys);
}

function listOwnProfiles(transaction: Transaction, userId: string): Promise<Row<'profiles'>[]> {
  return transaction.selectFrom('profiles').selectAll().where('userId', '=', userId).execute();
}

/** The new profile becomes the active one. A repeat with the same id changes nothing. */
export function createBusinessProfile(
  { database }: AppContext,
  userId: string,
  { id = randomUUID(), ...fields }: ProfileCreate,
): Promise<Profile> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const ownProfiles = await listOwnProfiles(transaction, userId);
    const existingProfile = ownProfiles.find(({ kind }) => kind === 'business');
    if (existingProfile?.id === id) return buildProfile(existingProfile);
    if (existingProfile) throw new AppError('business_profile_exists');

    const profile = await transaction
      .insertInto('profiles')
      .values({
        ...fields,
        id,
        userId,
        activeProfile: true,
        whatsappOptIn: ownProfiles.some(({ whatsappOptIn }) => whatsappOptIn),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new AppError('id_conflict'));
    await activateProfile(transaction, userId, id);
    await attachLogo(transaction, profile);
    return buildProfile(profile);
  });
}

export function updateBusinessProfile(
  { database }: AppContext,
  userId: string,
  profileId: string,
  changes: ProfileUpdate,
): Promise<Profile> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, userId);
    const ownProfiles = await listOwnProfiles(transaction, userId);
    const previousProfile = ownProfiles.find(({ id }) => id === profileId);
    if (!previousProfile) throw new AppError('not_found');
    if (previousProfile.kind !== 'business') throw new AppError('business_profile_required');
    if (Object.keys(changes).length === 0) return buildProfile(previousProfile);

    const profile = await transaction
      .updateTable('profiles')
      .set(changes)
      .where('id', '=', profileId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (changes.logoKey !== undefined) await attachLogo(transaction, profile);
    if (profile.isPartner) await saveDirectoryEntry(transaction, profile);
    return buildProfile(profile);
  });
}
