import { createHash } from 'node:crypto';

import type { Row } from '../../database/connection';
import { LEXICON_ENTRIES } from '../catalogue/lexicon';
import { findPriceGroup } from '../priceGuide/priceGroup';
import { analyzeListing, type ListingText } from './listingTerms';
import { formatTsvector } from './terms';

/** Increase this after a code change that alters the result of buildSearchColumns. */
const ANALYZER_REVISION = 2;

/** Changes with any entry of the lexicon. A sweep reindexes listings of other versions. */
export const INDEX_VERSION = createHash('sha256')
  .update(JSON.stringify([ANALYZER_REVISION, LEXICON_ENTRIES]))
  .digest()
  .readInt32BE();

export type SearchColumns = Pick<
  Row<'listings'>,
  'searchTerms' | 'productIds' | 'priceGroup' | 'indexVersion'
>;

export function buildSearchColumns(listing: ListingText): SearchColumns {
  const { productIds, terms } = analyzeListing(listing);
  return {
    searchTerms: formatTsvector(terms),
    productIds,
    priceGroup: findPriceGroup(listing.title, listing.unit)?.key ?? null,
    indexVersion: INDEX_VERSION,
  };
}
