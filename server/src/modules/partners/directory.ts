import type { Page } from '@luumo/contract/common';
import type { Partner, PartnerSearchQuery } from '@luumo/contract/partners';
import { foldText, singleLineTextSchema } from '@luumo/contract/text';
import { z } from 'zod';

import type { Database, Row, Transaction } from '../../database/connection';
import { buildPage, decodeCursor, PAGE_ROW_LIMIT } from '../../database/pagination';
import { buildProfile } from '../accounts/profiles';
import { LIVE_LINK_STATUSES } from './linkState';

const cursorKeySchema = z.tuple([singleLineTextSchema, z.uuid()]);

export async function saveDirectoryEntry(
  transaction: Transaction,
  profile: Row<'profiles'>,
): Promise<void> {
  const foldedName = foldText(profile.name);
  await transaction
    .insertInto('partnerDirectory')
    .values({ profileId: profile.id, foldedName })
    .onConflict((conflict) => conflict.column('profileId').doUpdateSet({ foldedName }))
    .execute();
}

/** Finds a profile that has the partner flag and whose user is not suspended. */
export function findAvailablePartner(
  database: Database,
  profileId: string,
): Promise<Row<'profiles'> | undefined> {
  return database
    .selectFrom('profiles')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .selectAll('profiles')
    .where('profiles.id', '=', profileId)
    .where('profiles.isPartner', '=', true)
    .where('users.status', '=', 'active')
    .executeTakeFirst();
}

/** Lists, by name, the partners that the user can ask for a recommendation. */
export async function searchPartners(
  database: Database,
  userId: string,
  { q = '', listingId, cursor }: PartnerSearchQuery,
): Promise<Page<Partner>> {
  // Folding removes the LIKE wildcards along with all other punctuation.
  const words = foldText(q).split(' ');
  let query = database
    .selectFrom('partnerDirectory')
    .innerJoin('profiles', 'profiles.id', 'partnerDirectory.profileId')
    .innerJoin('users', 'users.id', 'profiles.userId')
    .selectAll('profiles')
    .where('users.status', '=', 'active')
    .where('users.id', '<>', userId)
    .where((eb) => eb.and(words.map((word) => eb('foldedName', 'like', `%${word}%`))))
    .orderBy('foldedName')
    .orderBy('profileId')
    .limit(PAGE_ROW_LIMIT);

  if (listingId) {
    query = query.where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('partnerLinks')
            .select('partnerLinks.id')
            .whereRef('partnerProfileId', '=', 'profiles.id')
            .where('listingId', '=', listingId)
            .where('sellerUserId', '=', userId)
            .where('partnerLinks.status', 'in', LIVE_LINK_STATUSES),
        ),
      ),
    );
  }
  if (cursor) {
    const [foldedName, profileId] = decodeCursor(cursor, cursorKeySchema);
    query = query.where((eb) =>
      eb(eb.refTuple('foldedName', 'profileId'), '>', eb.tuple(foldedName, profileId)),
    );
  }

  const rows = await query.execute();
  return buildPage(rows.map(buildProfile), ({ name, id }) => [foldText(name), id]);
}
