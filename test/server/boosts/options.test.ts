import { randomUUID } from 'node:crypto';

import { addDuration } from '@luumo/server/time';
import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { buyBoost, createFundedSeller } from '../../support/boosts';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { test } from '../../support/serverTest';

async function reloadListing({ api }, { id }) {
  return (await api.get(`/listings/${id}`)).data;
}

test('priority lasts 7 days and changes no other date', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  const boost = await buyBoost(seller, listing, ['priority']);
  expect(await reloadListing(seller, listing)).toMatchObject({
    priorityUntil: addDuration(boost.createdAt, { days: 7 }),
    createdAt: listing.createdAt,
    expiresAt: listing.expiresAt,
  });
});

test('a second priority adds on to the first', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  const firstBoost = await buyBoost(seller, listing, ['priority']);
  await buyBoost(seller, listing, ['priority']);
  const { priorityUntil } = await reloadListing(seller, listing);
  expect(priorityUntil).toBe(addDuration(firstBoost.createdAt, { days: 14 }));
});

test('priority that would outlast the listing moves its expiry', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  stack.clock.advance({ days: 28 });
  const boost = await buyBoost(seller, listing, ['priority']);
  const { expiresAt } = await reloadListing(seller, listing);
  expect(expiresAt).toBe(addDuration(boost.createdAt, { days: 7 }));
});

test('an extension adds 30 days to the expiry', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await buyBoost(seller, listing, ['extend_duration']);
  const { expiresAt } = await reloadListing(seller, listing);
  expect(expiresAt).toBe(addDuration(listing.expiresAt, { days: 30 }));
});

test('an extension brings an expired listing back, with priority if asked', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await stack.advanceTime({ days: 40 });
  const boost = await buyBoost(seller, listing, ['priority', 'extend_duration']);
  expect(await reloadListing(seller, listing)).toMatchObject({
    status: 'active',
    isPriority: true,
    expiresAt: addDuration(boost.createdAt, { days: 30 }),
  });
});

test('priority alone is refused for an expired listing, even before the sweep', async ({
  stack,
}) => {
  const { seller, listing } = await createFundedSeller(stack);
  stack.clock.advance({ days: 30 });
  const failure = await getFailure(buyBoost(seller, listing, ['priority']));
  expect(failure).toMatchObject({ status: 409, code: 'boost_listing_expired' });
});

test('extra images cannot be bought twice', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await buyBoost(seller, listing, ['extra_images']);
  const failure = await getFailure(buyBoost(seller, listing, ['extra_images']));
  expect(failure).toMatchObject({ status: 409, code: 'extra_images_owned' });
});

test('a draft with extra images is published with 10 photos', async ({ stack }) => {
  const { seller } = await createFundedSeller(stack);
  const { data: draft } = await seller.api.put('/me/listing-draft', { id: randomUUID() });
  await buyBoost(seller, draft, ['extra_images']);
  const photos = await uploadPhotos(seller, 10);
  expect((await publishListing(seller, { id: draft.id, photos })).photos).toHaveLength(10);
});

test.for(['priority', 'extend_duration'])('a draft does not take %s', async (option, { stack }) => {
  const { seller } = await createFundedSeller(stack);
  const { data: draft } = await seller.api.put('/me/listing-draft', { id: randomUUID() });
  const failure = await getFailure(buyBoost(seller, draft, [option]));
  expect(failure.code).toBe('boost_listing_unpublished');
});

test('a sold listing takes no option', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await seller.api.patch(`/listings/${listing.id}`, { status: 'sold' });
  const failure = await getFailure(buyBoost(seller, listing, ['extra_images']));
  expect(failure.code).toBe('boost_listing_closed');
});

test('a hidden listing takes no option', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  const report = { targetType: 'listing', targetId: listing.id, reason: 'fraud' };
  for (let count = 0; count < 3; count++) {
    await (await createAccount(stack)).api.post('/reports', report);
  }
  const failure = await getFailure(buyBoost(seller, listing, ['extend_duration']));
  expect(failure.code).toBe('boost_listing_closed');
});
