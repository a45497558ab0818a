import { sql } from 'kysely';

import type { AppContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { buildSearchColumns, INDEX_VERSION } from '../indexing/searchColumns';

const BATCH_SIZE = 100;
/** Bounds one sweep, so that the other sweeps keep their schedule during a large reindex. */
const MAX_BATCHES_PER_SWEEP = 100;

/** Returns the number of listings that it reindexed. */
async function reindexBatch(transaction: Transaction): Promise<number> {
  const listings = await transaction
    .selectFrom('listings')
    .select(['id', 'title', 'description', 'categoryId', 'unit', 'town', 'region'])
    .where('status', '<>', 'draft')
    // Unlike <>, the two ranges can use the index.
    .where((eb) => eb('indexVersion', '<', INDEX_VERSION).or('indexVersion', '>', INDEX_VERSION))
    .limit(BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked()
    .execute();
  if (listings.length === 0) return 0;

  const rows = listings.map((listing) => ({ id: listing.id, ...buildSearchColumns(listing) }));
  await sql`
    UPDATE listings
    SET search_terms = "searchTerms", product_ids = "productIds",
      price_group = "priceGroup", index_version = "indexVersion"
    FROM json_to_recordset(${JSON.stringify(rows)}) AS batch (
      id uuid, "searchTerms" tsvector, "productIds" text[], "priceGroup" text, "indexVersion" integer
    )
    WHERE listings.id = batch.id
  `.execute(transaction);
  return listings.length;
}

export async function reindexListings({ database }: AppContext): Promise<void> {
  for (let batchCount = 0; batchCount < MAX_BATCHES_PER_SWEEP; batchCount++) {
    const listingCount = await database.transaction().execute(reindexBatch);
    if (listingCount < BATCH_SIZE) return;
  }
}
