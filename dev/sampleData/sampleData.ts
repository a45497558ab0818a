import type { Listing } from '@luumo/contract/listings';

import type { Stack } from '../stack';
import type { SampleAccounts } from './accounts';

/** What each step of `loadSampleData` builds on. */
export interface SampleData {
  stack: Stack;
  accounts: SampleAccounts;
  listings: Listing[];
}

export function getSampleListing({ listings }: SampleData, title: string): Listing {
  const listing = listings.find((candidate) => candidate.title === title);
  if (!listing) throw new Error(`listings.csv has no row with title "${title}"`);
  return listing;
}
