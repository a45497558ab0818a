import fc from 'fast-check';
import { expect } from 'vitest';

import { getFailure } from '../../support/failures';
import { fetchSearchPage, publishListings } from '../../support/search';
import { test as serverTest } from '../../support/serverTest';
import { KEYWORD_LISTINGS } from './keywordListings';

type Search = (q: string) => Promise<{ titles: string[]; correctedQuery: string | null }>;

const test = serverTest.extend<{ search: Search }>({
  search: [
    async ({ stack }, provide) => {
      await publishListings(stack, KEYWORD_LISTINGS);
      await provide(async (q) => {
        const { items, correctedQuery } = await fetchSearchPage(stack, { q });
        return { titles: items.map(({ title }) => title).sort(), correctedQuery };
      });
    },
    { scope: 'file' },
  ],
});

const MAIZE_TITLES = ['Dry white corn', 'Mais blanc', 'Maïs jaune'];

function testSearches(behaviour: string, cases: Record<string, string[]>) {
  test.for(Object.entries(cases))(`${behaviour}: %s`, async ([q, expectedTitles], { search }) => {
    expect(await search(q)).toEqual({ titles: expectedTitles, correctedQuery: null });
  });
}

testSearches('accents, case, ligatures and plurals are ignored', {
  mais: MAIZE_TITLES,
  MAÏS: MAIZE_TITLES,
  oeuf: ['Œufs frais'],
  son: ['Son de blé'],
  tomate: ['Tomates fermes'],
  poulies: ['Poulie en acier'],
});

testSearches('a short name finds only its crop', {
  riz: ['Riz de Yagoua'],
  mil: ['Mil de saison'],
  ail: ['Ail sec'],
});

testSearches('a name finds the other language and local names', {
  corn: MAIZE_TITLES,
  'yellow maize': ['Maïs jaune'],
  okok: ['Fresh eru'],
  'corn seeds': ['Semences hybrides de maïs'],
  'chicken feed': ['Provende pour poulets de chair'],
});

testSearches('a name of several words is one product', {
  pomme: ['Pommes rouges'],
  'pomme de terre': ['Pommes de terre'],
  potato: ['Pommes de terre'],
  'sweet potato': ['Sweet potatoes'],
});

testSearches('a general name finds its kinds and nothing that only mentions it', {
  poulet: ['Poulets de chair'],
  volaille: ['Poulets de chair', 'Volaille de ferme'],
  poisson: ['Silures vivants'],
});

testSearches('a participle is not the tool of the same spelling', {
  manioc: ['Manioc râpé'],
  huile: ['Huile pressée'],
  grater: [],
});

testSearches('the description counts when the title names no product', {
  pineapple: ['Belle récolte du jour'],
});

testSearches('an unfinished word is completed', {
  tom: ['Tomates fermes'],
  'pomme de ter': ['Pommes de terre'],
  'pomme de t': ['Pommes de terre'],
  'semence de mai': ['Semences hybrides de maïs'],
  'mais bafous': ['Maïs jaune'],
  hond: ['Égreneuse à maïs Honda'],
});

testSearches('towns, regions and units are understood', {
  'sac de mais bafoussam': ['Maïs jaune'],
  'corn 50kg north west': ['Dry white corn'],
  "sa'a": ['Tomates fermes'],
  cageots: ['Tomates fermes'],
});

testSearches('filler words are ignored', {
  'je cherche du riz à vendre': ['Riz de Yagoua'],
  'looking for cheap rice for sale': ['Riz de Yagoua'],
  'what is the price of rice?': ['Riz de Yagoua'],
  'le riz est disponible ?': ['Riz de Yagoua'],
});

testSearches('an enumeration finds each product', { 'riz et ail': ['Ail sec', 'Riz de Yagoua'] });

testSearches('a word outside the catalogue is searched as typed', {
  honda: ['Égreneuse à maïs Honda'],
  'cobb 500': ['Poulets de chair'],
  'tomate cobra': ['Tomates fermes'],
  'tomate honda': [],
});

testSearches('a word that a listing has is not corrected', { tomax: ['Poulie en acier'] });

testSearches('a text without words finds nothing', { '🌽': [], "':* & !(\\": [] });

test.for([
  ['tomatte', 'tomate', 'Tomates fermes'],
  ['tomtae', 'tomate', 'Tomates fermes'],
  ['poulet de chiar', 'poulet de chair', 'Poulets de chair'],
  ['maïs bafousam', 'maïs bafoussam', 'Maïs jaune'],
])('a typo is corrected and reported: %s', async ([q, correctedQuery, title], { search }) => {
  expect(await search(q)).toEqual({ titles: [title], correctedQuery });
});

test('a qualifier that no listing has is dropped and reported', async ({ search }) => {
  expect(await search('riz bio')).toEqual({ titles: ['Riz de Yagoua'], correctedQuery: 'riz' });
});

test('any text gives a page', async ({ search }) => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 5 }),
    fc.string({ maxLength: 10 }),
    fc.constantFrom('mais', 'de', 'pour', 'tom', 'sec', '50kg', 'ﷺ', '½', 'constructor', "l'"),
  );
  const property = fc.asyncProperty(fc.array(fragment, { maxLength: 8 }), async (fragments) => {
    await expect(search(fragments.join(' '))).resolves.toHaveProperty('titles');
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a text over 100 characters is refused', async ({ search }) => {
  const failure = await getFailure(search('a'.repeat(101)));
  expect(failure).toMatchObject({ status: 400, fields: { q: 'search_too_long' } });
});
