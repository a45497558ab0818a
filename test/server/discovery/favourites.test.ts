import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { reportListing, suspendAccount } from '../../support/moderation';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';
import { getNotices } from './notices';

async function createFavourite(stack: TestStack) {
  const [seller, buyer] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const { id } = await publishListing(seller);
  await buyer.api.put(`/me/favourites/${id}`, {});
  return {
    id,
    seller,
    buyer,
    getFavourites: async () => (await buyer.api.get('/me/favourites')).data.items,
    async changePrices(...prices: number[]) {
      for (const priceXaf of prices) {
        await seller.api.patch(`/listings/${id}`, { priceXaf });
        await stack.waitForJobs();
      }
    },
  };
}

test('adding a favourite twice lists it once', async ({ stack }) => {
  const { id, buyer, getFavourites } = await createFavourite(stack);
  await buyer.api.put(`/me/favourites/${id}`, {});
  expect(await getFavourites()).toMatchObject([{ id, status: 'active' }]);
});

test('a removed favourite is no longer one', async ({ stack }) => {
  const { id, buyer } = await createFavourite(stack);
  await buyer.api.delete(`/me/favourites/${id}`);
  expect((await buyer.api.get(`/me/favourites/${id}`)).data).toEqual({ isFavourite: false });
});

test('the owner sees the number of favourites', async ({ stack }) => {
  const { seller } = await createFavourite(stack);
  expect((await seller.api.get('/me/listings')).data.items).toMatchObject([{ favouriteCount: 1 }]);
});

test('an unknown listing cannot be a favourite', async ({ stack }) => {
  const { api } = await createAccount(stack);
  expect((await getFailure(api.put(`/me/favourites/${randomUUID()}`, {}))).status).toBe(404);
});

test('a sold favourite stays in the list with its status', async ({ stack }) => {
  const { id, seller, getFavourites } = await createFavourite(stack);
  await seller.api.patch(`/listings/${id}`, { status: 'sold' });
  expect(await getFavourites()).toMatchObject([{ id, status: 'sold' }]);
});

test('a hidden favourite leaves the list', async ({ stack }) => {
  const { id, getFavourites } = await createFavourite(stack);
  await reportListing(stack, id, 3);
  expect(await getFavourites()).toEqual([]);
});

test('a suspended seller’s listing leaves the list', async ({ stack }) => {
  const { seller, getFavourites } = await createFavourite(stack);
  await suspendAccount(stack, seller);
  expect(await getFavourites()).toEqual([]);
});

test('pages follow the order of adding, latest first', async ({ stack }) => {
  const [seller, buyer] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const photos = await uploadPhotos(seller);
  const expectedIds: string[] = [];
  while (expectedIds.length < 22) expectedIds.push((await publishListing(seller, { photos })).id);
  for (const id of expectedIds.toReversed()) await buyer.api.put(`/me/favourites/${id}`, {});

  const { data: firstPage } = await buyer.api.get('/me/favourites');
  const { data: secondPage } = await buyer.api.get(`/me/favourites?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
});

test('a price drop sends a notice with both prices', async ({ stack }) => {
  const { id, buyer, changePrices } = await createFavourite(stack);
  await changePrices(12000);
  const notices = await getNotices(stack, buyer, 'price_drop');
  expect(notices).toMatchObject([{ subject: { type: 'listing', id } }]);
  expect(JSON.stringify(notices)).toMatch(/15,000\sFCFA to 12,000\sFCFA/);
});

test.for([
  { prices: [16000], expectedCount: 0 },
  { prices: [14000, 15000, 14000], expectedCount: 1 },
  { prices: [14000, 13999, 13998], expectedCount: 1 },
  { prices: [14000, 12000], expectedCount: 2 },
])('prices $prices send $expectedCount notices', async ({ prices, expectedCount }, { stack }) => {
  const { buyer, changePrices } = await createFavourite(stack);
  await changePrices(...prices);
  expect(await getNotices(stack, buyer, 'price_drop')).toHaveLength(expectedCount);
});

test('a price drop on a sold listing sends no notice', async ({ stack }) => {
  const { id, seller, buyer, changePrices } = await createFavourite(stack);
  await seller.api.patch(`/listings/${id}`, { status: 'sold' });
  await changePrices(12000);
  expect(await getNotices(stack, buyer, 'price_drop')).toEqual([]);
});
