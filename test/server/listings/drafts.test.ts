import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import type { Account } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { topUpCredits } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { test } from '../../support/serverTest';

async function reserveDraft({ api }: Account, id: string = randomUUID()) {
  return (await api.put('/me/listing-draft', { id })).data;
}

test('a second form reuses the existing draft', async ({ stack }) => {
  const seller = await createAccount(stack);
  const draft = await reserveDraft(seller);
  expect(await reserveDraft(seller)).toEqual(draft);
});

test('extra images bought for a draft apply to the published listing', async ({ stack }) => {
  const seller = await createAccount(stack);
  await topUpCredits(stack, seller);
  const { id } = await reserveDraft(seller);
  await seller.api.post(`/listings/${id}/boosts`, { options: ['extra_images'] });
  const listing = await publishListing(seller, { id, photos: await uploadPhotos(seller, 10) });
  expect(listing.photos).toHaveLength(10);
});

test('publishing consumes the draft', async ({ stack }) => {
  const seller = await createAccount(stack);
  await publishListing(seller, { id: (await reserveDraft(seller)).id });
  expect((await seller.api.get('/me/listing-draft')).data).toBeNull();
});

test('createdAt is the time of publishing, not that of the draft', async ({ stack }) => {
  const seller = await createAccount(stack);
  const { id } = await reserveDraft(seller);
  await stack.advanceTime({ days: 5 });
  const startedAt = Date.parse(stack.clock.now());
  const { createdAt } = await publishListing(seller, { id });
  expect(Date.parse(createdAt)).toBeGreaterThanOrEqual(startedAt);
});

test.for(['active', 'inactive'])('a draft is not in the %s group', async (group, { stack }) => {
  const seller = await createAccount(stack);
  await reserveDraft(seller);
  expect((await seller.api.get('/me/listings', { params: { group } })).data.items).toEqual([]);
});

test.for(['get', 'patch', 'delete'])('%s of a draft is not found', async (method, { stack }) => {
  const seller = await createAccount(stack);
  const { id } = await reserveDraft(seller);
  const data = method === 'patch' ? { town: 'Douala' } : undefined;
  const failure = await getFailure(seller.api.request({ method, url: `/listings/${id}`, data }));
  expect(failure.status).toBe(404);
});

test('another user’s draft id is a conflict', async ({ stack }) => {
  const { id } = await reserveDraft(await createAccount(stack));
  expect((await getFailure(reserveDraft(await createAccount(stack), id))).code).toBe('id_conflict');
});
