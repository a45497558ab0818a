import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { publishListing } from '../../support/listings';
import { fetchAllCards, setListingColumns } from '../../support/search';
import { test } from '../../support/serverTest';

test('an edited listing is found only by its new title', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller, { title: 'Carottes' });
  await seller.api.patch(`/listings/${id}`, { title: 'Poireaux' });
  expect(await fetchAllCards(stack, { q: 'leek' })).toMatchObject([{ id }]);
  expect(await fetchAllCards(stack, { q: 'carrot' })).toEqual([]);
});

test('a sold listing leaves the results at once', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller, { title: 'Ananas' });
  await seller.api.patch(`/listings/${id}`, { status: 'sold' });
  expect(await fetchAllCards(stack, { q: 'ananas' })).toEqual([]);
});

test('a word is a typo again once its only listing is sold', async ({ stack }) => {
  const seller = await createAccount(stack);
  const tomatoes = await publishListing(seller, { title: 'Tomates' });
  const pump = await publishListing(seller, { title: 'Pompe Tomatz' });
  expect(await fetchAllCards(stack, { q: 'tomatz' })).toMatchObject([{ id: pump.id }]);
  await seller.api.patch(`/listings/${pump.id}`, { status: 'sold' });
  expect(await fetchAllCards(stack, { q: 'tomatz' })).toMatchObject([{ id: tomatoes.id }]);
});

test('the sweep reindexes a listing of another catalogue version', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack), { title: 'Macabo' });
  await setListingColumns(stack, id, { searchTerms: 'macabo', productIds: [], indexVersion: 1 });
  await stack.app.runSweeps();
  expect(await fetchAllCards(stack, { q: 'cocoyam' })).toMatchObject([{ id }]);
});

test('a description of one 2,000-letter word is indexed', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack), {
    description: 'ж'.repeat(2000),
  });
  expect(await fetchAllCards(stack, { q: 'ж'.repeat(100) })).toMatchObject([{ id }]);
});
