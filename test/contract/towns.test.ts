import { findNearestTown, findTown, TOWNS } from '@luumo/contract/towns';
import { expect, test } from 'vitest';

test('each town name identifies one town', () => {
  expect(TOWNS.filter((town) => findTown(town.name) !== town)).toEqual([]);
});

test.each(['garoua boulai', 'GAROUA-BOULAÏ', ' Garoua  Boulai '])(
  'finds the town typed as %j',
  (name) => {
    expect(findTown(name)?.name).toBe('Garoua-Boulaï');
  },
);

test('finds the town nearest to a position', () => {
  expect(findNearestTown({ lat: 5.5, lng: 10.62 })).toMatchObject({
    name: 'Foumbot',
    region: 'west',
  });
});
