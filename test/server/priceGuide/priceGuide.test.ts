import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { publishListings, setListingColumns } from '../../support/search';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

const FIVE_PRICES = [1000, 2000, 3000, 4000, 90000];

/** Publishes one listing for each price, each from a new seller. */
async function publishPrices(stack: TestStack, prices: number[], fields: Record<string, unknown>) {
  const listings = prices.map((priceXaf) => publishListings(stack, [{ ...fields, priceXaf }]));
  return (await Promise.all(listings)).flat();
}

async function fetchGuide(stack: TestStack, params: Record<string, string>) {
  const api = createApiClient(stack.url);
  return (await api.get('/price-guide', { params: { unit: 'bag', ...params } })).data;
}

test('five sellers give the median and the middle half', async ({ stack }) => {
  await publishPrices(stack, FIVE_PRICES, { title: 'Maïs sec' });
  expect(await fetchGuide(stack, { q: 'corn', unit: 'Sacs' })).toMatchObject({
    sellers: 5,
    lowXaf: 2000,
    medianXaf: 3000,
    highXaf: 4000,
    product: { nameFr: 'maïs', nameEn: 'maize' },
  });
});

test('four sellers give no prices', async ({ stack }) => {
  await publishPrices(stack, FIVE_PRICES.slice(1), { title: 'Riz local' });
  const guide = await fetchGuide(stack, { q: 'riz' });
  expect(guide).toMatchObject({ sellers: 4, lowXaf: null, medianXaf: null, highXaf: null });
});

test('a seller counts once, with their latest price', async ({ stack }) => {
  await publishPrices(stack, [1000, 2000, 4000, 5000], { title: 'Soja sec' });
  await publishListings(
    stack,
    [9000, 9000, 3000].map((priceXaf) => ({ title: 'Soja sec', priceXaf })),
  );
  expect(await fetchGuide(stack, { q: 'soja' })).toMatchObject({ sellers: 5, medianXaf: 3000 });
});

test('a region with five sellers has its own guide', async ({ stack }) => {
  await publishPrices(stack, FIVE_PRICES, { title: 'Oignons', town: 'Maroua' });
  await publishPrices(stack, [50000], { title: 'Oignons', town: 'Douala' });
  const guide = await fetchGuide(stack, { q: 'oignon', region: 'far_north' });
  expect(guide).toMatchObject({ scope: 'region', sellers: 5, medianXaf: 3000 });
});

test('a region with fewer sellers gets the guide of the country', async ({ stack }) => {
  await publishPrices(stack, FIVE_PRICES, { title: 'Arachides', town: 'Garoua' });
  await publishPrices(stack, [50000], { title: 'Arachides', town: 'Douala' });
  const guide = await fetchGuide(stack, { q: 'arachide', region: 'littoral' });
  expect(guide).toMatchObject({ scope: 'country', sellers: 6, medianXaf: 3500 });
});

test('another unit does not count', async ({ stack }) => {
  await publishPrices(stack, [500], { title: 'Carottes', unit: 'kg' });
  expect(await fetchGuide(stack, { q: 'carotte' })).toMatchObject({ sellers: 0 });
});

test('the seeds of different crops are different products', async ({ stack }) => {
  await publishPrices(stack, [500], { title: 'Semences de gombo' });
  await publishPrices(stack, [500], { title: 'Semences de pastèque' });
  expect(await fetchGuide(stack, { q: 'okra seeds' })).toMatchObject({ sellers: 1 });
});

test('a hidden listing does not count', async ({ stack }) => {
  const [{ id }] = await publishPrices(stack, [500, 600], { title: 'Ignames' });
  await setListingColumns(stack, id, { status: 'hidden' });
  expect(await fetchGuide(stack, { q: 'igname' })).toMatchObject({ sellers: 1 });
});

test('a price older than 60 days does not count', async ({ stack }) => {
  await publishPrices(stack, [500], { title: 'Sésame' });
  stack.clock.advance({ days: 61 });
  expect(await fetchGuide(stack, { q: 'sésame' })).toMatchObject({ sellers: 0 });
});

test('a text without a product has no guide', async ({ stack }) => {
  expect(await fetchGuide(stack, { q: '🌽 ?' })).toMatchObject({ sellers: 0, product: null });
});
