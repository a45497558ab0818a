import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { getFailure } from '../../support/failures';
import { publishListing } from '../../support/listings';
import { suspendAccount } from '../../support/moderation';
import {
  createBusinessProfile,
  createPartner,
  recommendListing,
  updateLink,
} from '../../support/partners';
import { verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function createSeller(stack: TestStack) {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller);
  const fetchPage = async (subpath = '') =>
    (await createApiClient(stack.url).get(`/sellers/${listing.profileId}${subpath}`)).data;
  return { seller, listing, fetchPage };
}

test('a visitor sees the public facts, and no number or address', async ({ stack }) => {
  const { seller, listing, fetchPage } = await createSeller(stack);
  await verifyPhone(stack, seller);
  expect(await fetchPage()).toEqual({
    id: listing.profileId,
    userId: seller.user.id,
    kind: 'personal',
    name: 'Test Farm',
    businessType: null,
    isPartner: false,
    region: 'littoral',
    logoUrl: null,
    memberSince: seller.user.createdAt,
    isPhoneVerified: true,
    activeListingCount: 1,
    ratingCount: 0,
    ratingAverage: null,
    partners: [],
  });
});

test('the list holds only the active listings of that profile', async ({ stack }) => {
  const { seller, listing, fetchPage } = await createSeller(stack);
  const soldListing = await publishListing(seller);
  await seller.api.patch(`/listings/${soldListing.id}`, { status: 'sold' });
  await seller.api.patch('/me', { activeProfileId: (await createBusinessProfile(seller)).id });
  await publishListing(seller);
  expect((await fetchPage('/listings')).items).toMatchObject([{ id: listing.id }]);
});

test('a partner who recommends two listings appears once', async ({ stack }) => {
  const { seller, listing, fetchPage } = await createSeller(stack);
  const partner = await createPartner(stack);
  await recommendListing(stack, seller, listing, partner);
  await recommendListing(stack, seller, await publishListing(seller), partner);
  expect((await fetchPage()).partners).toMatchObject([{ id: partner.profile.id }]);
});

test('a revoked recommendation leaves the page', async ({ stack }) => {
  const { seller, listing, fetchPage } = await createSeller(stack);
  const partner = await createPartner(stack);
  await updateLink(partner, await recommendListing(stack, seller, listing, partner), 'revoked');
  expect((await fetchPage()).partners).toEqual([]);
});

test('a suspended seller has no page and no listings', async ({ stack }) => {
  const { seller, fetchPage } = await createSeller(stack);
  await suspendAccount(stack, seller);
  expect((await getFailure(fetchPage())).status).toBe(404);
  expect((await fetchPage('/listings')).items).toEqual([]);
});

test('a deleted seller has no page', async ({ stack }) => {
  const { seller, fetchPage } = await createSeller(stack);
  await seller.api.delete('/me');
  expect((await getFailure(fetchPage())).status).toBe(404);
});
