import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { publishListing } from '../../support/listings';
import { createPartner, recommendListing } from '../../support/partners';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';
import { getNotices } from './notices';

async function saveSearches(stack: TestStack, ...searches: object[]) {
  const [seller, buyer] = await Promise.all([createAccount(stack), createAccount(stack)]);
  for (const search of searches) await buyer.api.post('/saved-searches', search);
  return {
    seller,
    buyer,
    async getAlertedIds() {
      const notices = await getNotices(stack, buyer, 'saved_search_match');
      return notices.map(({ subject }) => subject.id);
    },
  };
}

test.for([
  { q: 'corn' },
  { q: 'MAIS douala' },
  { q: 'maizze' },
  { category: 'grains', region: 'littoral' },
  { priceMin: 15000, priceMax: 15000 },
])('a new maize listing matches %j', async (search, { stack }) => {
  const { seller, getAlertedIds } = await saveSearches(stack, search);
  const { id } = await publishListing(seller);
  expect(await getAlertedIds()).toEqual([id]);
});

test.for([
  { q: 'riz' },
  { q: 'corn', region: 'west' },
  { category: 'livestock' },
  { priceMax: 14999 },
  { recommended: true },
])('a new maize listing does not match %j', async (search, { stack }) => {
  const { seller, getAlertedIds } = await saveSearches(stack, search);
  await publishListing(seller);
  expect(await getAlertedIds()).toEqual([]);
});

test('a user’s own listing sends them no notice', async ({ stack }) => {
  const { buyer, getAlertedIds } = await saveSearches(stack, { q: 'corn' });
  await publishListing(buyer);
  expect(await getAlertedIds()).toEqual([]);
});

test('a listing that matches two searches of a user sends one notice', async ({ stack }) => {
  const { seller, getAlertedIds } = await saveSearches(
    stack,
    { q: 'corn' },
    { category: 'grains' },
  );
  const { id } = await publishListing(seller);
  expect(await getAlertedIds()).toEqual([id]);
});

test('simultaneous matches send one notice', async ({ stack }) => {
  const { seller, getAlertedIds } = await saveSearches(stack, { q: 'corn' });
  await Promise.all(Array.from({ length: 4 }, () => publishListing(seller)));
  expect(await getAlertedIds()).toHaveLength(1);
});

test.for([
  { minutes: 58, expectedCount: 1 },
  { minutes: 60, expectedCount: 2 },
])(
  'two matches $minutes minutes apart send $expectedCount notices',
  async ({ minutes, expectedCount }, { stack }) => {
    const { seller, getAlertedIds } = await saveSearches(stack, { q: 'corn' });
    await publishListing(seller);
    await stack.waitForJobs();
    await stack.advanceTime({ minutes });
    await publishListing(seller);
    expect(await getAlertedIds()).toHaveLength(expectedCount);
  },
);

test('a search for recommended listings matches once a partner accepts', async ({ stack }) => {
  const { seller, getAlertedIds } = await saveSearches(stack, { q: 'corn', recommended: true });
  const listing = await publishListing(seller);
  await recommendListing(stack, seller, listing, await createPartner(stack));
  expect(await getAlertedIds()).toEqual([listing.id]);
});
