import { expect } from 'vitest';

import { fetchSearchPage, publishListings } from '../../support/search';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

/** Publishes the title of each search, and returns the searches that find theirs. */
async function getMatchingQueries(stack: TestStack, titlesByQuery: Record<string, string>) {
  const listings = await publishListings(
    stack,
    Object.values(titlesByQuery).map((title) => ({ title })),
  );
  const matchingQueries = [];
  for (const [index, q] of Object.keys(titlesByQuery).entries()) {
    const { items } = await fetchSearchPage(stack, { q });
    if (items.some(({ id }) => id === listings[index].id)) matchingQueries.push(q);
  }
  return matchingQueries;
}

function testMatches(behaviour: string, titlesByQuery: Record<string, string>) {
  test(behaviour, async ({ stack }) => {
    expect(await getMatchingQueries(stack, titlesByQuery)).toEqual(Object.keys(titlesByQuery));
  });
}

testMatches('a local name and its other names find each other', {
  sao: 'Prunes de Makénéné',
  akpi: 'Essessang sec',
  egussi: 'Pistache décortiqué',
  huckleberry: 'Njama-njama',
  'amaranth leaves': 'Folong frais',
  'four sides': 'Esesse',
  'mangue sauvage': 'Bush mango seeds',
  machete: 'Cutlasses',
  'banana sucker': 'Rejets PIF',
  motopompe: 'Honda water pump',
  'red sorghum': 'Mil rouge',
  'buyam sell': 'Tomates pour bayam sellam',
});

testMatches('the spaces in a name do not matter', {
  'pine apple': 'Ananas',
  aubergine: 'Egg plants',
  sweetpotato: 'Patates douces',
});

testMatches('a fertiliser formula matches with any separator', {
  'engrais 20-10-10': 'NPK 20.10.10',
  npk: 'Engrais 20/10/10',
});

testMatches('a town is found by its nickname', { 'igname dla': 'Ignames' });

testMatches('a trade term that the listing omits does not hide it', {
  'porc sur pied': 'Porcs de 80 kg',
  'oeuf calibre moyen': 'Œufs de table',
  'riz nouvelle récolte livraison': 'Riz de Ndop',
  'poussins de chair': 'Broiler chicks',
});

test('a search leaves out other products that share its name', async ({ stack }) => {
  const matchingQueries = await getMatchingQueries(stack, {
    poulet: 'Plumeuse de poulets',
    honey: 'Honey extractor',
    egg: 'Empty egg trays',
    cassava: 'Bâtons de manioc',
    cacao: 'Cocoa farm for sale',
    soja: 'Porcs nourris maïs et soja',
    rejet: 'Plants de cacao',
    'mil rouge': 'Sorgho blanc',
  });
  expect(matchingQueries).toEqual([]);
});
