import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';

import { fetchSearchPage, publishListings } from '../../support/search';
import { test } from '../../support/serverTest';

function readRows(path: string) {
  const content = readFileSync(new URL(path, import.meta.url));
  return parse<Record<string, string>>(content, { columns: true, delimiter: ';', comment: '#' });
}

test('at least 90 of 100 buyers’ searches have the right listing on the first page', async ({
  stack,
  annotate,
}) => {
  const searches = readRows('./buyerSearches.csv');
  // The sample listings are newer, so they would fill the first page of an imprecise search.
  const rows = [...searches, ...readRows('../../../dev/sampleData/listings.csv')];
  const listings = await publishListings(
    stack,
    rows.map(({ categoryId, town, unit, title, description }) => ({
      categoryId,
      town,
      unit,
      title,
      description,
    })),
  );

  const missedQueries = [];
  for (const [index, { query }] of searches.entries()) {
    const { items } = await fetchSearchPage(stack, { q: query });
    if (!items.some(({ id }) => id === listings[index].id)) missedQueries.push(query);
  }

  const foundCount = searches.length - missedQueries.length;
  await annotate(`Found ${foundCount} of ${searches.length}; missed: ${missedQueries.join(', ')}`);
  expect(searches).toHaveLength(100);
  expect(foundCount).toBeGreaterThanOrEqual(90);
});
