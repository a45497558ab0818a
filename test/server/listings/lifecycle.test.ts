import { addDuration } from '@luumo/server/time';
import { expect } from 'vitest';

import type { Account } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { publishListing } from '../../support/listings';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function createListing(stack: TestStack) {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller);
  return { seller, listing, path: `/listings/${listing.id}` };
}

async function getListedIds({ api }: Account, path: string) {
  return (await api.get(path)).data.items.map(({ id }) => id);
}

async function getStoredStatus(stack: TestStack, id: string) {
  const query = 'SELECT status FROM listings WHERE id = $1';
  return (await stack.app.context.pool.query(query, [id])).rows[0].status;
}

async function getNoticeKinds({ api }: Account) {
  return (await api.get('/notices')).data.items.map(({ kind }) => kind);
}

test('a sold listing moves from the search to its owner’s inactive group', async ({ stack }) => {
  const { seller, listing, path } = await createListing(stack);
  await seller.api.patch(path, { status: 'sold' });
  expect(await getListedIds(seller, '/listings')).not.toContain(listing.id);
  expect(await getListedIds(seller, '/me/listings?group=inactive')).toEqual([listing.id]);
});

test('undoing a sale restores the listing with its dates', async ({ stack }) => {
  const { seller, listing, path } = await createListing(stack);
  await seller.api.patch(path, { status: 'sold' });
  await stack.advanceTime({ days: 2 });
  expect((await seller.api.patch(path, { status: 'active' })).data).toEqual(listing);
});

test('undoing a sale after expiresAt gives an expired listing', async ({ stack }) => {
  const { seller, path } = await createListing(stack);
  await seller.api.patch(path, { status: 'sold' });
  await stack.advanceTime({ days: 31 });
  expect((await seller.api.patch(path, { status: 'active' })).data.status).toBe('expired');
});

test('an edit cannot reactivate an expired listing', async ({ stack }) => {
  const { seller, path } = await createListing(stack);
  await stack.advanceTime({ days: 31 });
  const failure = await getFailure(seller.api.patch(path, { status: 'active' }));
  expect(failure.code).toBe('listing_state_conflict');
});

test('a listing leaves the lists at expiresAt while the sweep is stopped', async ({ stack }) => {
  const { seller, listing, path } = await createListing(stack);
  stack.clock.advance({ days: 30 });
  expect(await getListedIds(seller, '/listings')).not.toContain(listing.id);
  expect(await getListedIds(seller, '/me/listings')).toEqual([]);
  expect((await seller.api.get(path)).data.status).toBe('expired');
});

test('the sweep catches up after being stopped for three days', async ({ stack }) => {
  const { listing } = await createListing(stack);
  await stack.advanceTime({ days: 29 });
  expect(await getStoredStatus(stack, listing.id)).toBe('active');
  await stack.advanceTime({ days: 3 });
  expect(await getStoredStatus(stack, listing.id)).toBe('expired');
});

test('the owner is warned once, three days before the expiry', async ({ stack }) => {
  const { seller } = await createListing(stack);
  await stack.advanceTime({ days: 26 });
  expect(await getNoticeKinds(seller)).toEqual([]);
  await stack.advanceTime({ days: 1 });
  await stack.advanceTime({ days: 1 });
  expect(await getNoticeKinds(seller)).toEqual(['listing_expiring']);
});

test('the owner is warned again before a renewed listing expires', async ({ stack }) => {
  const { seller, path } = await createListing(stack);
  await stack.advanceTime({ days: 28 });
  await stack.advanceTime({ days: 3 });
  await seller.api.post(`${path}/renewal`, {});
  await stack.advanceTime({ days: 28 });
  expect(await getNoticeKinds(seller)).toEqual(['listing_expiring', 'listing_expiring']);
});

test('the free renewal runs 30 days from the renewal and keeps createdAt', async ({ stack }) => {
  const { seller, listing, path } = await createListing(stack);
  await stack.advanceTime({ days: 40 });
  const earliestExpiry = addDuration(stack.clock.now(), { days: 30 });
  const { data } = await seller.api.post(`${path}/renewal`, {});
  const latestExpiry = addDuration(stack.clock.now(), { days: 30 });
  expect(data).toMatchObject({ status: 'active', createdAt: listing.createdAt });
  expect(data.expiresAt).toSatisfy((value) => value >= earliestExpiry && value <= latestExpiry);
});

test('a repeated renewal request gives the first result', async ({ stack }) => {
  const { seller, path } = await createListing(stack);
  await stack.advanceTime({ days: 31 });
  const { data: first } = await seller.api.post(`${path}/renewal`, {});
  expect((await seller.api.post(`${path}/renewal`, {})).data).toEqual(first);
});

test('a second free renewal is refused', async ({ stack }) => {
  const { seller, path } = await createListing(stack);
  await stack.advanceTime({ days: 31 });
  await seller.api.post(`${path}/renewal`, {});
  await stack.advanceTime({ days: 31 });
  const failure = await getFailure(seller.api.post(`${path}/renewal`, {}));
  expect(failure.code).toBe('listing_renewal_used');
});

test('an active listing cannot be renewed', async ({ stack }) => {
  const { seller, path } = await createListing(stack);
  const failure = await getFailure(seller.api.post(`${path}/renewal`, {}));
  expect(failure.code).toBe('listing_state_conflict');
});
