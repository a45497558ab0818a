import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { test } from '../../support/serverTest';

test('an edit changes only the given fields', async ({ stack }) => {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller, {
    quantity: 40,
    negotiable: true,
    lat: 4,
    lng: 9.7,
  });
  await stack.advanceTime({ days: 1 });
  const { data } = await seller.api.patch(`/listings/${listing.id}`, { title: 'Maïs blanc sec' });
  expect(data).toEqual({ ...listing, title: 'Maïs blanc sec' });
});

test.for(['15000', '15 000', '15\u202f000', '15.000', '15,000', '15 000 FCFA'])(
  'a price typed as %j is stored as 15000',
  async (priceXaf, { stack }) => {
    const seller = await createAccount(stack);
    const { id } = await publishListing(seller, { priceXaf: 9000 });
    expect((await seller.api.patch(`/listings/${id}`, { priceXaf })).data.priceXaf).toBe(15000);
  },
);

test('halving the unit weight doubles the price per kg', async ({ stack }) => {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller, { priceXaf: 20000, unitWeightKg: 100 });
  const { data } = await seller.api.patch(`/listings/${listing.id}`, { unitWeightKg: 50 });
  expect([listing.pricePerKgXaf, data.pricePerKgXaf]).toEqual([200, 400]);
});

test('reordering the photos changes the cover', async ({ stack }) => {
  const seller = await createAccount(stack);
  const [first, second] = await uploadPhotos(seller, 2);
  const { id } = await publishListing(seller, { photos: [first, second] });
  const { data } = await seller.api.patch(`/listings/${id}`, { photos: [second, first] });
  expect(data).toMatchObject({
    photos: [{ storageKey: second }, { storageKey: first }],
    thumbnailUrl: expect.stringContaining(second),
  });
});

test('an edit cannot exceed the photo limit', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller);
  const photos = await uploadPhotos(seller, 4);
  const failure = await getFailure(seller.api.patch(`/listings/${id}`, { photos }));
  expect(failure.fields).toEqual({ photos: 'photo_limit_exceeded' });
});

test.for([
  [{ region: 'west' }, { town: 'town_outside_region' }],
  [{ lat: 4.05 }, { lat: 'map_point_invalid' }],
  [{ priceXaf: 100_000_001 }, { priceXaf: 'price_out_of_range' }],
  [{ description: 'x'.repeat(2001) }, { description: 'text_too_long' }],
])('rejects invalid edit %#', async ([changes, expectedErrors], { stack }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller);
  const failure = await getFailure(seller.api.patch(`/listings/${id}`, changes));
  expect(failure).toMatchObject({ status: 400, fields: expectedErrors });
});

test.for([
  ['patch', ''],
  ['delete', ''],
  ['post', '/renewal'],
])('another user cannot %s /listings/:id%s', async ([method, suffix], { stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  const { api } = await createAccount(stack);
  const request = api.request({ method, url: `/listings/${id}${suffix}`, data: { priceXaf: 1 } });
  expect(await getFailure(request)).toMatchObject({ status: 403, code: 'forbidden' });
});

test('a deleted listing is not found', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller);
  await seller.api.delete(`/listings/${id}`);
  expect((await getFailure(seller.api.get(`/listings/${id}`))).status).toBe(404);
});

test('the photos of a deleted listing are no longer served', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id, photos } = await publishListing(seller);
  await seller.api.delete(`/listings/${id}`);
  expect((await getFailure(seller.api.get(photos[0].url))).status).toBe(404);
});
