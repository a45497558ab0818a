import type { LedgerPage } from '@luumo/contract/credits';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import { buildPage, decodeCursor, PAGE_ROW_LIMIT } from '../../database/pagination';
import { getBalance } from './ledger';

const cursorKeySchema = z.tuple([z.int32()]);

export async function getLedgerPage(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<LedgerPage> {
  let query = database
    .selectFrom('creditEntries')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('premiumPurchases')
        .innerJoin('listings', 'listings.id', 'premiumPurchases.listingId')
        .select('listings.title')
        .whereRef('premiumPurchases.id', '=', 'creditEntries.refId')
        .whereRef('premiumPurchases.option', '=', 'creditEntries.item')
        .where('listings.status', '<>', 'draft')
        .as('listingTitle'),
    )
    .where('userId', '=', userId)
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_ROW_LIMIT);
  if (cursor) query = query.where('sequenceNumber', '<', decodeCursor(cursor, cursorKeySchema)[0]);

  const entries = await query.execute();
  const balance = cursor ? await getBalance(database, userId) : (entries[0]?.balanceAfter ?? 0);
  return { ...buildPage(entries, ({ sequenceNumber }) => [sequenceNumber]), balance };
}
