import { addDuration } from '@luumo/server/time';
import { expect } from 'vitest';

import { fetchAllCards, publishListings, setListingColumns } from '../../support/search';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function publishPair(stack: TestStack, title: string, hoursApart: number) {
  const [older] = await publishListings(stack, [{ title }]);
  stack.clock.advance({ hours: hoursApart });
  const [newer] = await publishListings(stack, [{ title }]);
  return { older, newer };
}

async function fetchIds(stack: TestStack, params: Record<string, unknown>) {
  return (await fetchAllCards(stack, params)).map(({ id }) => id);
}

function grantPriority(stack: TestStack, listingId: string) {
  const priorityUntil = addDuration(stack.clock.now(), { days: 7 });
  return setListingColumns(stack, listingId, { priorityUntil });
}

test('a priority listing ranks above a newer one', async ({ stack }) => {
  const { older, newer } = await publishPair(stack, 'Ananas', 1);
  await grantPriority(stack, older.id);
  expect(await fetchIds(stack, { q: 'ananas' })).toEqual([older.id, newer.id]);
});

test('date order returns when the priority ends, without a sweep', async ({ stack }) => {
  const { older, newer } = await publishPair(stack, 'Mangues', 1);
  await grantPriority(stack, older.id);
  stack.clock.advance({ days: 7 });
  expect(await fetchIds(stack, { q: 'mangue' })).toEqual([newer.id, older.id]);
});

test('a recommended listing ranks above one 47 hours newer', async ({ stack }) => {
  const { older, newer } = await publishPair(stack, 'Papayes', 47);
  await setListingColumns(stack, older.id, { isRecommended: true });
  expect(await fetchIds(stack, { q: 'papaye' })).toEqual([older.id, newer.id]);
});

test('a recommended listing ranks below one 49 hours newer', async ({ stack }) => {
  const { older, newer } = await publishPair(stack, 'Goyaves', 49);
  await setListingColumns(stack, older.id, { isRecommended: true });
  expect(await fetchIds(stack, { q: 'goyave' })).toEqual([newer.id, older.id]);
});

test('the nearest sort uses the map point, or else the town', async ({ stack }) => {
  const listings = await publishListings(stack, [
    { title: 'Citrons', town: 'Douala', lat: 3.85, lng: 10.05 },
    { title: 'Citrons', town: 'Douala' },
    { title: 'Citrons', town: 'Maroua' },
  ]);
  const ids = await fetchIds(stack, { q: 'citron', sort: 'nearest', lat: 3.8, lng: 10.13 });
  expect(ids).toEqual(listings.map(({ id }) => id));
});

test.for([{}, { q: 'gombo' }, { q: 'gombo sec' }, { sort: 'price_asc' }])(
  'a listing leaves %o at its expiry, without a sweep',
  async (params, { stack }) => {
    const [{ id }] = await publishListings(stack, [{ title: 'Gombo sec' }]);
    stack.clock.advance({ days: 29, hours: 23 });
    expect(await fetchIds(stack, params)).toContain(id);
    stack.clock.advance({ hours: 1 });
    expect(await fetchIds(stack, params)).not.toContain(id);
  },
);
