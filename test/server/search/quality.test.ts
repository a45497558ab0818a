import { expect } from 'vitest';

import { fetchSearchPage, publishListings, readListingRows } from '../../support/search';
import { test } from '../../support/serverTest';

test('at least 90 of 100 buyers’ searches have the right listing on the first page', async ({
  stack,
  annotate,
}) => {
  const searches = readListingRows('test/server/search/buyerSearches.csv');
  // The sample listings are newer, so they would fill the first page of an imprecise search.
  const rows = [...searches, ...readListingRows('dev/sampleData/listings.csv')];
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
