import { readFile } from 'node:fs/promises';

import type { Listing } from '@luumo/contract/listings';
import { findTown } from '@luumo/contract/towns';
import { parse as parseCsv } from 'csv-parse/sync';

import { uploadImage, type Account } from '../apiClient';
import type { Stack } from '../stack';
import type { SampleAccountKey, SampleAccounts } from './accounts';
import { drawPicture, type Scene } from './pictures';

/** The other columns of listings.csv are sent to the API unchanged. */
interface ListingRow {
  seller: SampleAccountKey;
  town: string;
  description: string;
  icon: string;
  scene: Scene;
}

const HOURS_BETWEEN_LISTINGS = 3;

function uploadPictures(
  { api }: Account,
  { icon, scene }: ListingRow,
  index: number,
): Promise<string[]> {
  const scenes: Scene[] = index < 12 ? [scene, 'single'] : [scene];
  return Promise.all(
    scenes.map(async (pictureScene, offset) =>
      uploadImage(api, await drawPicture(icon, pictureScene, index + offset)),
    ),
  );
}

/** Returns the listings in the order of listings.csv, which is newest first. */
export async function publishSampleListings(
  { clock }: Stack,
  accounts: SampleAccounts,
): Promise<Listing[]> {
  const csv = await readFile(new URL('listings.csv', import.meta.url));
  const rows = parseCsv<ListingRow>(csv, { columns: true, delimiter: ';' });
  const photoKeys = await Promise.all(
    rows.map((row, index) => uploadPictures(accounts[row.seller], row, index)),
  );

  const listings: Listing[] = [];
  clock.advance({ hours: -HOURS_BETWEEN_LISTINGS * rows.length });
  for (const [index, row] of [...rows.entries()].reverse()) {
    clock.advance({ hours: HOURS_BETWEEN_LISTINGS });
    const { data } = await accounts[row.seller].api.post<Listing>('/listings', {
      ...row,
      description: `${row.description}\n\nAnnonce d’exemple · Sample listing`,
      region: findTown(row.town)?.region,
      negotiable: index % 3 !== 2,
      photos: photoKeys[index],
    });
    listings.unshift(data);
  }
  return listings;
}
