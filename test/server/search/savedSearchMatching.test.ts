import { filterMatchingSearches } from '@luumo/server/modules/search/savedSearchMatching';
import { expect } from 'vitest';

import { fetchAllCards, publishListings } from '../../support/search';
import { test } from '../../support/serverTest';
import { KEYWORD_LISTINGS } from './keywordListings';

const TEXTS = [
  '',
  'corn',
  'poulet',
  'tom',
  'tomtae',
  'tomax',
  'hond',
  'mais bafoussam',
  'sec',
  '🌽',
];
const FILTERS = [
  {},
  { region: 'west' as const },
  { category: 'inputs' },
  { priceMin: 20000 },
  { priceMax: 15000 },
  { recommended: true },
];

test('a listing matches exactly the saved searches whose results hold it', async ({ stack }) => {
  await publishListings(stack, KEYWORD_LISTINGS);
  const { context } = stack.app;
  const searches = TEXTS.flatMap((q) => FILTERS.map((filters) => ({ q, ...filters })));
  const results = await Promise.all(searches.map((search) => fetchAllCards(stack, search)));

  for (const listing of await context.database.selectFrom('listings').selectAll().execute()) {
    const expected = searches.filter((_, index) =>
      results[index].some(({ id }) => id === listing.id),
    );
    expect(await filterMatchingSearches(context, listing, searches)).toEqual(expected);
  }
});
