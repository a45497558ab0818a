import type { Page } from '@luumo/contract/common';
import type { ListingCard } from '@luumo/contract/listings';
import type { Region } from '@luumo/contract/regions';

import { searchListings } from './search';

export type FeedSection = 'country' | 'region' | 'elsewhere';

/** Two listings side by side. The first row of a section carries its heading. */
export interface FeedRow {
  id: string;
  heading: FeedSection | null;
  listings: ListingCard[];
}

export interface FeedPage extends Page<FeedRow> {
  /** The section to which `nextCursor` belongs. */
  section: FeedSection;
}

export interface FeedPosition {
  section: FeedSection;
  cursor?: string;
}

const COLUMN_COUNT = 2;

async function fetchSectionPage(
  region: Region | undefined,
  { section, cursor }: FeedPosition,
): Promise<FeedPage> {
  const filters = section === 'elsewhere' ? { excludeRegion: region } : { region };
  const { items: listings, nextCursor } = await searchListings({ ...filters, cursor });
  const rows = listings
    .filter((_listing, index) => index % COLUMN_COUNT === 0)
    .map(({ id }, rowIndex) => ({
      id,
      heading: rowIndex === 0 && !cursor ? section : null,
      listings: listings.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT),
    }));
  return { section, items: rows, nextCursor };
}

/** The last page of the region continues with the first page of the rest of the country. */
export async function fetchFeedPage(
  region: Region | undefined,
  position: FeedPosition,
): Promise<FeedPage> {
  const page = await fetchSectionPage(region, position);
  if (page.section !== 'region' || page.nextCursor !== null) return page;

  const elsewherePage = await fetchSectionPage(region, { section: 'elsewhere' });
  const isOnlyRegionEmpty =
    !position.cursor && page.items.length === 0 && elsewherePage.items.length > 0;
  const regionRows: FeedRow[] = isOnlyRegionEmpty
    ? [{ id: 'emptyRegion', heading: null, listings: [] }]
    : page.items;
  return { ...elsewherePage, items: [...regionRows, ...elsewherePage.items] };
}
