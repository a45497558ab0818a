import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { test } from '../../support/serverTest';

async function publishListings(seller, count: number) {
  const photos = await uploadPhotos(seller);
  return Promise.all(Array.from({ length: count }, () => publishListing(seller, { photos })));
}

test('paging returns each own listing once', async ({ stack }) => {
  const seller = await createAccount(stack);
  const listings = await publishListings(seller, 25);
  const { data: first } = await seller.api.get('/me/listings');
  const { data: second } = await seller.api.get('/me/listings', {
    params: { cursor: first.nextCursor },
  });
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
    listings.map(({ id }) => id).sort(),
  );
});

test('the 51st listing of a day is refused', async ({ stack }) => {
  const seller = await createAccount(stack);
  await publishListings(seller, 50);
  expect(await getFailure(publishListing(seller))).toMatchObject({
    status: 429,
    code: 'limit_listings',
    headers: { 'retry-after': expect.any(String) },
  });
});

test('the view count excludes the owner', async ({ stack }) => {
  const [seller, buyer] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const { id } = await publishListing(seller);
  await seller.api.get(`/listings/${id}`);
  await buyer.api.get(`/listings/${id}`);
  await expect
    .poll(async () => (await seller.api.get(`/listings/${id}`)).data.viewCount, { timeout: 10_000 })
    .toBe(1);
});
