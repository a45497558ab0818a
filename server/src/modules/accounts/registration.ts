import type { Language } from '@luumo/contract/common';

import type { AppContext } from '../../context';
import { computeKeyedHash } from '../../keyedHash';

const DEFAULT_NAMES = { fr: 'Membre Luumo', en: 'Luumo member' };

/** Returns the user id. A first sign-in creates the user and the personal profile. */
export function findOrCreateUser(
  { database, clock, settings }: AppContext,
  email: string,
  deviceLanguage: Language,
): Promise<string> {
  const name = DEFAULT_NAMES[deviceLanguage];
  return database.transaction().execute(async (transaction) => {
    const suspension = await transaction
      .selectFrom('suspendedAddresses')
      .select('emailHash')
      .where('emailHash', '=', computeKeyedHash(settings.SECRET_KEY, email))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst();
    const { id: userId } = await transaction
      .insertInto('users')
      .values({
        authSubject: email,
        displayName: name,
        deviceLanguage,
        status: suspension ? 'suspended' : 'active',
        createdAt: clock.now(),
      })
      .onConflict((conflict) => conflict.column('authSubject').doUpdateSet({ deviceLanguage }))
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction
      .insertInto('profiles')
      .values({ userId, kind: 'personal', name, region: 'centre', activeProfile: true })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return userId;
  });
}

export async function deleteExpiredSuspendedAddresses({
  database,
  clock,
}: AppContext): Promise<void> {
  await database.deleteFrom('suspendedAddresses').where('expiresAt', '<=', clock.now()).execute();
}
