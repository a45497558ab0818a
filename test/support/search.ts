import { readFileSync } from 'node:fs';

import type { ListingCard } from '@luumo/contract/listings';
import type { SearchPage } from '@luumo/contract/search';
import { findTown } from '@luumo/contract/towns';
import { parse } from 'csv-parse/sync';

import { createApiClient } from '../../dev/apiClient';
import { createAccount } from './accounts';
import { LISTING_FIELDS, publishListing } from './listings';
import type { TestStack } from './testStack';

const LISTINGS_PER_SELLER = 40;

/** `path` is relative to the repository root. */
export function readListingRows(path: string) {
  const content = readFileSync(new URL(`../../${path}`, import.meta.url));
  return parse<Record<string, string>>(content, {
    columns: true,
    delimiter: ';',
    comment: '#',
    comment_no_infix: true,
  });
}

/** Publishes in order, changing seller before the daily limit. The region follows from the town. */
export async function publishListings(stack: TestStack, fieldSets: Record<string, unknown>[]) {
  const listings = [];
  let seller = await createAccount(stack);
  for (const [index, fields] of fieldSets.entries()) {
    if (index > 0 && index % LISTINGS_PER_SELLER === 0) seller = await createAccount(stack);
    const region = findTown(String(fields.town ?? LISTING_FIELDS.town))?.region;
    listings.push(await publishListing(seller, { description: '', region, ...fields }));
  }
  return listings;
}

export async function fetchSearchPage(stack: TestStack, params: Record<string, unknown>) {
  return (await createApiClient(stack.url).get<SearchPage>('/listings', { params })).data;
}

export async function fetchAllCards(stack: TestStack, params: Record<string, unknown>) {
  const cards: ListingCard[] = [];
  let { cursor } = params;
  do {
    const page = await fetchSearchPage(stack, { ...params, cursor });
    cards.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return cards;
}

/** Sets the columns that boosts, partners and moderation maintain. */
export async function setListingColumns(stack: TestStack, id: string, columns: object) {
  const { database } = stack.app.context;
  await database.updateTable('listings').set(columns).where('id', '=', id).execute();
}
