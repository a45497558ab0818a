import { expect } from 'vitest';

import { getFailure } from '../../support/failures';
import { fetchAllCards, fetchSearchPage, publishListings } from '../../support/search';
import { test as serverTest } from '../../support/serverTest';

const test = serverTest.extend<{ listingIds: string[] }>({
  listingIds: [
    async ({ stack }, provide) => {
      const listings = await publishListings(stack, Array(45).fill({ priceXaf: 5000 }));
      await provide(listings.map(({ id }) => id).sort());
    },
    { scope: 'file', auto: true },
  ],
});

test.for(['price_asc', 'price_desc', 'newest', 'nearest'])(
  '45 listings at one price each appear once when one is added mid-scroll: %s',
  async (sort, { stack, listingIds }) => {
    const params = { sort, lat: 4, lng: 10 };
    const { items, nextCursor } = await fetchSearchPage(stack, params);
    await publishListings(stack, [{ priceXaf: 5000 }]);
    const laterItems = await fetchAllCards(stack, { ...params, cursor: nextCursor });

    const seenIds = [...items, ...laterItems].map(({ id }) => id);
    expect(seenIds.filter((id) => listingIds.includes(id)).sort()).toEqual(listingIds);
  },
);

test('a search whose qualifier was dropped has all its pages', async ({ stack, listingIds }) => {
  const cards = await fetchAllCards(stack, { q: 'maïs bio' });
  expect(cards.map(({ id }) => id)).toEqual(expect.arrayContaining(listingIds));
});

test('the cursor of another sort is refused', async ({ stack }) => {
  const { nextCursor } = await fetchSearchPage(stack, { sort: 'price_asc' });
  const failure = await getFailure(fetchSearchPage(stack, { cursor: nextCursor }));
  expect(failure).toMatchObject({ status: 400, code: 'cursor_invalid' });
});

test('the nearest sort requires a position', async ({ stack }) => {
  const failure = await getFailure(fetchSearchPage(stack, { sort: 'nearest' }));
  expect(failure).toMatchObject({ status: 400, fields: { lat: 'required' } });
});
