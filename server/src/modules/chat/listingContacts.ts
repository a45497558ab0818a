import type { Timestamp } from '@luumo/contract/common';

import type { Database } from '../../database/connection';

/** Counts the buyer once among the listing's contacts. Does nothing for a deleted listing. */
export async function recordListingContact(
  database: Database,
  listingId: string,
  buyerUserId: string,
  createdAt: Timestamp,
): Promise<void> {
  await database
    .insertInto('listingContacts')
    .columns(['listingId', 'userId', 'createdAt'])
    .expression((eb) =>
      eb
        .selectFrom('listings')
        .select(['id', eb.val(buyerUserId).as('userId'), eb.val(createdAt).as('createdAt')])
        .where('id', '=', listingId)
        .forKeyShare(),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
