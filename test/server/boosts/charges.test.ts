import { randomUUID } from 'node:crypto';

import { PREMIUM_OPTIONS } from '@luumo/contract/pricing';
import { expect } from 'vitest';

import { buyBoost, createFundedSeller } from '../../support/boosts';
import { getBalance, getLedger } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { publishListing } from '../../support/listings';
import { createPartner } from '../../support/partners';
import { test } from '../../support/serverTest';

test('20 simultaneous spends against a balance for five let five through', async ({ stack }) => {
  const { seller } = await createFundedSeller(stack);
  const listings = await Promise.all(Array.from({ length: 20 }, () => publishListing(seller)));
  const results = await Promise.allSettled(
    listings.map((listing) => buyBoost(seller, listing, ['priority'])),
  );

  const refusalCodes = results.flatMap(({ reason }) => reason?.response.data.error.code ?? []);
  expect(refusalCodes).toEqual(Array(15).fill('not_enough_credits'));
  expect(await getBalance(seller)).toBe(0);
});

test('each option is charged once, at its price', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  const { profile } = await createPartner(stack);
  await buyBoost(seller, listing, PREMIUM_OPTIONS, { partnerProfileId: profile.id });
  const { items } = await getLedger(seller);
  expect(items.map(({ item, delta }) => [item, delta])).toEqual([
    ['partner_reco', -5],
    ['extend_duration', -8],
    ['extra_images', -5],
    ['priority', -10],
    ['pack_50', 50],
  ]);
});

test('options that exceed the balance together all fail', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await Promise.all(Array.from({ length: 4 }, () => buyBoost(seller, listing, ['priority'])));
  const failure = await getFailure(buyBoost(seller, listing, ['extra_images', 'extend_duration']));

  expect(failure).toMatchObject({ status: 402, message: 'Not enough credits' });
  expect(await getBalance(seller)).toBe(10);
  expect((await seller.api.get(`/listings/${listing.id}`)).data.photoLimit).toBe(3);
});

test('a refused partner request undoes the options bought with it', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await getFailure(
    buyBoost(seller, listing, ['priority', 'partner_reco'], { partnerProfileId: randomUUID() }),
  );
  expect(await getBalance(seller)).toBe(50);
  expect((await seller.api.get(`/listings/${listing.id}`)).data.priorityUntil).toBeNull();
});

test('repeats of one id give the first result and one charge', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  const id = randomUUID();
  const [first, second] = await Promise.all([
    buyBoost(seller, listing, ['priority', 'extra_images'], { id }),
    buyBoost(seller, listing, ['priority', 'extra_images'], { id }),
  ]);
  expect(second).toEqual(first);
  expect(await getBalance(seller)).toBe(35);
});

test('another user’s id is a conflict', async ({ stack }) => {
  const other = await createFundedSeller(stack);
  const { id } = await buyBoost(other.seller, other.listing, ['priority']);
  const { seller, listing } = await createFundedSeller(stack);
  const failure = await getFailure(buyBoost(seller, listing, ['priority'], { id }));
  expect(failure).toMatchObject({ status: 409, code: 'id_conflict' });
});

test('another user’s listing cannot be boosted', async ({ stack }) => {
  const { listing } = await createFundedSeller(stack);
  const { seller } = await createFundedSeller(stack);
  expect((await getFailure(buyBoost(seller, listing, ['priority']))).status).toBe(403);
  expect(await getBalance(seller)).toBe(50);
});

test.for([
  [[], { options: 'options_invalid' }],
  [['gold'], { options: 'options_invalid' }],
  [['priority', 'priority'], { options: 'options_invalid' }],
  [['partner_reco'], { partnerProfileId: 'boost_partner_required' }],
])('rejects options %j with %j', async ([options, expectedErrors], { stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  const failure = await getFailure(buyBoost(seller, listing, options));
  expect(failure).toMatchObject({ status: 400, fields: expectedErrors });
});
