import { REGIONS } from '@luumo/contract/regions';
import { SORT_ORDERS } from '@luumo/contract/search';
import { findTown, TOWNS } from '@luumo/contract/towns';
import type { Row } from '@luumo/server/database/connection';
import { projectCoordinates } from '@luumo/server/modules/indexing/mapProjection';
import { buildSearchColumns } from '@luumo/server/modules/indexing/searchColumns';
import { addDuration } from '@luumo/server/time';
import fc from 'fast-check';
import { expect } from 'vitest';

import { fetchAllCards, publishListings } from '../../support/search';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

/** Enough matches and positions to reach the query plans for both few and many. */
const LISTING_COUNT = 1200;

const TITLE_PATTERNS_BY_TEXT = {
  '': /./,
  corn: /Maïs/,
  'maïs kassai': /Maïs Kassaï/,
  'mangue kassai': /Mangues.*Kassaï/,
  kassai: /Kassaï/,
  man: /Mangues|Manioc/,
};

const categoryArbitrary = fc.constantFrom('grains', 'other');
const priceArbitrary = fc.constantFrom(500, 5000, 5001, 90000);
const pointArbitrary = fc.record({
  lat: fc.integer({ min: 200, max: 1300 }).map((hundredths) => hundredths / 100),
  lng: fc.integer({ min: 900, max: 1600 }).map((hundredths) => hundredths / 100),
});

async function insertListings(stack: TestStack) {
  const [{ profileId, seller }] = await publishListings(stack, [{}]);
  const createTimestampArbitrary = (...dayOffsets: number[]) =>
    fc.constantFrom(...dayOffsets.map((days) => addDuration(stack.clock.now(), { days })));
  const listingArbitrary = fc.record({
    id: fc.uuid({ version: 4 }),
    title: fc.constantFrom(
      'Maïs Kassaï',
      'Maïs Kassaï sec',
      'Maïs sec',
      'Mangues et manioc Kassaï',
      'Manioc',
    ),
    categoryId: categoryArbitrary,
    priceXaf: priceArbitrary,
    town: fc.constantFrom(...TOWNS.filter((_, index) => index % 40 === 0)),
    point: fc.option(pointArbitrary, { freq: 2 }),
    status: fc.constantFrom(...Array(12).fill('active'), 'sold', 'hidden'),
    ownerSuspended: fc.constantFrom(...Array(19).fill(false), true),
    isRecommended: fc.boolean(),
    createdAt: createTimestampArbitrary(-1, -2, -3, -6),
    expiresAt: createTimestampArbitrary(-1, 5, 6, 7, 8, 9, 10, 11),
    priorityUntil: fc.option(createTimestampArbitrary(-1, 1), { freq: 2 }),
  });
  const samples = fc.sample(listingArbitrary, { seed: 1, numRuns: LISTING_COUNT, unbiased: true });
  const rows = samples.map(({ town, point, ...columns }) => {
    const content = {
      ...columns,
      description: '',
      unit: 'bag',
      town: town.name,
      region: town.region,
    };
    const derivedColumns = { ...buildSearchColumns(content), ...projectCoordinates(point ?? town) };
    return {
      ...content,
      ...point,
      ...derivedColumns,
      profileId,
      userId: seller.userId,
      photoLimit: 3,
      coverKey: 'cover',
    };
  });

  const { database } = stack.app.context;
  await database.insertInto('listings').values(rows).execute();
  return database.selectFrom('listings').selectAll().execute();
}

function makeOptional<Value>(arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof(fc.constant(undefined), fc.constant(undefined), arbitrary);
}

const queryArbitrary = fc
  .record({
    q: fc.constantFrom(...Object.keys(TITLE_PATTERNS_BY_TEXT)),
    sort: fc.constantFrom(...SORT_ORDERS),
    origin: pointArbitrary,
    category: makeOptional(categoryArbitrary),
    region: makeOptional(fc.constantFrom(...REGIONS)),
    excludeRegion: makeOptional(fc.constantFrom(...REGIONS)),
    priceMin: makeOptional(priceArbitrary),
    priceMax: makeOptional(priceArbitrary),
    recommended: makeOptional(fc.boolean()),
  })
  .filter(({ priceMin = 0, priceMax = Infinity }) => priceMin <= priceMax)
  .map(({ origin, ...filters }) => ({ ...filters, ...origin }));

function isMatch(listing: Row<'listings'>, query, now: string) {
  return (
    listing.status === 'active' &&
    !listing.ownerSuspended &&
    listing.expiresAt > now &&
    TITLE_PATTERNS_BY_TEXT[query.q].test(listing.title) &&
    listing.categoryId === (query.category ?? listing.categoryId) &&
    listing.region === (query.region ?? listing.region) &&
    listing.region !== query.excludeRegion &&
    listing.priceXaf >= (query.priceMin ?? 0) &&
    listing.priceXaf <= (query.priceMax ?? Infinity) &&
    (listing.isRecommended || !query.recommended)
  );
}

/** Returns a number that is lower for a listing that comes earlier. */
function getSortValue(listing: Row<'listings'>, query, now: string) {
  if (query.sort === 'price_asc') return listing.priceXaf;
  if (query.sort === 'price_desc') return -listing.priceXaf;
  if (query.sort === 'newest') return (listing.priorityUntil ?? '') > now ? 0 : 1;
  const from = projectCoordinates(query);
  const to = projectCoordinates(listing.lat === null ? findTown(listing.town) : listing);
  return (to.mapX - from.mapX) ** 2 + (to.mapY - from.mapY) ** 2;
}

function getRankTime({ createdAt, isRecommended }: Row<'listings'>) {
  return Date.parse(addDuration(createdAt, { hours: isRecommended ? 48 : 0 }));
}

function searchInMemory(listings: Row<'listings'>[], query, now: string) {
  const idDirection = query.sort === 'price_asc' ? 1 : -1;
  return listings
    .filter((listing) => isMatch(listing, query, now))
    .sort(
      (first, second) =>
        getSortValue(first, query, now) - getSortValue(second, query, now) ||
        (query.sort.startsWith('price') ? 0 : getRankTime(second) - getRankTime(first)) ||
        (first.id > second.id ? idDirection : -idDirection),
    );
}

test('the pages of any filters and sort equal a naive filter and sort', async ({ stack }) => {
  const listings = await insertListings(stack);
  const property = fc.asyncProperty(queryArbitrary, async (query) => {
    const expected = searchInMemory(listings, query, stack.clock.now());
    const cards = await fetchAllCards(stack, query);
    expect(cards.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
  });
  const unfilteredQueries = Object.keys(TITLE_PATTERNS_BY_TEXT).flatMap((q) =>
    SORT_ORDERS.map((sort) => [{ q, sort, lat: 4, lng: 10 }]),
  );
  await fc.assert(property, { seed: 1, numRuns: 80, unbiased: true, examples: unfilteredQueries });
});
