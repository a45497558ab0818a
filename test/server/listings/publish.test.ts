import { randomUUID } from 'node:crypto';

import { addDuration } from '@luumo/server/time';
import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { test } from '../../support/serverTest';

test('a published listing is active for 30 days', async ({ stack }) => {
  const listing = await publishListing(await createAccount(stack));
  expect(listing).toMatchObject({
    status: 'active',
    expiresAt: addDuration(listing.createdAt, { days: 30 }),
  });
});

test('a published listing is in the active group of its owner', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller);
  expect((await seller.api.get('/me/listings')).data.items).toMatchObject([{ id }]);
});

test('simultaneous repeats of one id publish one listing', async ({ stack }) => {
  const seller = await createAccount(stack);
  const id = randomUUID();
  const [first, second] = await Promise.all([
    publishListing(seller, { id }),
    publishListing(seller, { id }),
  ]);
  expect(second).toEqual(first);
});

test('another user’s id is a conflict', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  const failure = await getFailure(publishListing(await createAccount(stack), { id }));
  expect(failure).toMatchObject({ status: 409, code: 'id_conflict' });
});

test('a fourth photo is rejected', async ({ stack }) => {
  const seller = await createAccount(stack);
  const failure = await getFailure(
    publishListing(seller, { photos: await uploadPhotos(seller, 4) }),
  );
  expect(failure.fields).toEqual({ photos: 'photo_limit_exceeded' });
});

test('another user’s upload cannot be attached', async ({ stack }) => {
  const photos = await uploadPhotos(await createAccount(stack));
  const failure = await getFailure(publishListing(await createAccount(stack), { photos }));
  expect(failure.fields).toEqual({ photos: 'upload_not_found' });
});

test('the map point is rounded to about 1 km', async ({ stack }) => {
  const listing = await publishListing(await createAccount(stack), {
    lat: 4.048271,
    lng: 9.704283,
  });
  expect(listing).toMatchObject({ lat: 4.05, lng: 9.7 });
});

test.for([
  [{ title: 'Riz' }, { title: 'title_length' }],
  [{ priceXaf: '15,5' }, { priceXaf: 'number_not_whole' }],
  [{ region: undefined }, { region: 'region_required' }],
  [{ town: 'Maroua' }, { town: 'town_outside_region' }],
  [{ categoryId: 'cars' }, { categoryId: 'category_required' }],
  [{ photos: [] }, { photos: 'photo_required' }],
])('rejects %j with %j', async ([fields, expectedErrors], { stack }) => {
  const failure = await getFailure(publishListing(await createAccount(stack), fields));
  expect(failure).toMatchObject({ status: 400, fields: expectedErrors });
});
