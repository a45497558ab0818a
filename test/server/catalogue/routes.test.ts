import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { readListingRows } from '../../support/search';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function fetchSuggestedTexts(stack: TestStack, q: string, language = 'fr') {
  const { data } = await createApiClient(stack.url).get('/products/suggestions', {
    params: { q, language },
  });
  return data.items.map(({ text }) => text);
}

async function matchTitle(stack: TestStack, title: string) {
  return (await createApiClient(stack.url).get('/products/match', { params: { title } })).data
    .product;
}

test.for([
  ['tom', 'fr', 'tomate'],
  ['tom', 'en', 'tomato'],
  ['MAI', 'fr', 'maïs'],
  ['pomme de', 'fr', 'pomme de terre'],
  ['sac de ri', 'fr', 'sac de riz'],
  ['njama', 'fr', 'njama njama'],
  ['gingenbre', 'fr', 'gingembre'],
])('the first suggestion for %s in %s is %s', async ([q, language, expectedText], { stack }) => {
  expect((await fetchSuggestedTexts(stack, q, language))[0]).toBe(expectedText);
});

test.for(['', '🌽', 'zzzz'])('"%s" has no suggestions', async (q, { stack }) => {
  expect(await fetchSuggestedTexts(stack, q)).toEqual([]);
});

test.for([
  ['Tomates fraîches du Noun', 'fruits_vegetables', 'crate'],
  ['Maïs jaune pour provende', 'grains', 'bag'],
  ['Cassava grater with engine', 'equipment', 'piece'],
  ['Goat milk', 'livestock', 'litre'],
])('the title %s suggests %s and %s', async ([title, categoryId, unit], { stack }) => {
  expect(await matchTitle(stack, title)).toMatchObject({ categoryId, unit });
});

test('a title without a product suggests nothing', async ({ stack }) => {
  expect(await matchTitle(stack, 'Bonne affaire')).toBeNull();
});

test('the title of every sample listing suggests its category', async ({ stack }) => {
  for (const { title, categoryId } of readListingRows('dev/sampleData/listings.csv')) {
    expect.soft(await matchTitle(stack, title), title).toMatchObject({ categoryId });
  }
});
