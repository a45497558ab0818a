import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { publishListing } from '../../support/listings';
import { suspendAccount } from '../../support/moderation';
import { createPartner, recommendListing, updateLink } from '../../support/partners';
import { test } from '../../support/serverTest';

async function createMember(stack, partner, fields = {}) {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller, fields);
  return { seller, listing, link: await recommendListing(stack, seller, listing, partner) };
}

async function createNetwork(stack, otherListingFields = {}) {
  const partner = await createPartner(stack);
  const other = await createMember(stack, partner, otherListingFields);
  return { partner, other, origin: (await createMember(stack, partner)).listing };
}

async function getNetworkIds(stack, listing) {
  const { data } = await createApiClient(stack.url).get(`/listings/${listing.id}/network`);
  return data.items.map(({ id }) => id);
}

test('the network holds the listings of profiles with the same partner only', async ({ stack }) => {
  const { origin, other } = await createNetwork(stack);
  await createMember(stack, await createPartner(stack));
  expect(await getNetworkIds(stack, origin)).toEqual([other.listing.id]);
});

test('a member’s listings count by category, recommended or not', async ({ stack }) => {
  const { origin, other } = await createNetwork(stack, { categoryId: 'livestock' });
  const grainListing = await publishListing(other.seller);
  expect(await getNetworkIds(stack, origin)).toEqual([grainListing.id]);
});

test('two shared partners list a listing once', async ({ stack }) => {
  const [firstPartner, secondPartner] = await Promise.all([
    createPartner(stack),
    createPartner(stack),
  ]);
  const members = [
    await createMember(stack, firstPartner),
    await createMember(stack, firstPartner),
  ];
  for (const { seller, listing } of members)
    await recommendListing(stack, seller, listing, secondPartner);
  expect(await getNetworkIds(stack, members[0].listing)).toEqual([members[1].listing.id]);
});

test('a revoked link takes its profile out of the network', async ({ stack }) => {
  const { partner, origin, other } = await createNetwork(stack);
  await updateLink(partner, other.link, 'revoked');
  expect(await getNetworkIds(stack, origin)).toEqual([]);
});

test('a suspended partner has no network', async ({ stack }) => {
  const { partner, origin } = await createNetwork(stack);
  await suspendAccount(stack, partner);
  expect(await getNetworkIds(stack, origin)).toEqual([]);
});

test('a sold listing leaves the network', async ({ stack }) => {
  const { origin, other } = await createNetwork(stack);
  await other.seller.api.patch(`/listings/${other.listing.id}`, { status: 'sold' });
  expect(await getNetworkIds(stack, origin)).toEqual([]);
});

test('an expired listing leaves the network before the sweep runs', async ({ stack }) => {
  const { origin } = await createNetwork(stack);
  stack.clock.advance({ days: 30 });
  expect(await getNetworkIds(stack, origin)).toEqual([]);
});
