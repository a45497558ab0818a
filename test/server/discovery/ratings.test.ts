import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { agreeOffer, createChat, sendOffer } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { publishListing } from '../../support/listings';
import { suspendAccount } from '../../support/moderation';
import { createBusinessProfile } from '../../support/partners';
import { verifyPhone } from '../../support/phones';
import { createEligibleBuyer, rateSeller } from '../../support/ratings';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';
import { getNotices } from './notices';

async function createPurchase(stack: TestStack) {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller);
  return { seller, listing, ...(await createEligibleBuyer(stack, seller, listing.id)) };
}

async function getReputation(stack: TestStack, profileId: string) {
  const api = createApiClient(stack.url);
  const { ratingCount, ratingAverage } = (await api.get(`/sellers/${profileId}`)).data;
  const { items: ratings } = (await api.get(`/sellers/${profileId}/ratings`)).data;
  return { ratingCount, ratingAverage, ratings };
}

test('the page averages the ratings and lists them, latest first', async ({ stack }) => {
  const { seller, listing, buyer, conversationId } = await createPurchase(stack);
  const other = await createEligibleBuyer(stack, seller, listing.id);
  await rateSeller(buyer, conversationId, { stars: 5, comment: ' Bon maïs ' });
  await rateSeller(other.buyer, other.conversationId, { stars: 2 });
  expect(await getReputation(stack, listing.profileId)).toMatchObject({
    ratingCount: 2,
    ratingAverage: 3.5,
    ratings: [
      { stars: 2, comment: '' },
      { stars: 5, comment: 'Bon maïs', authorName: 'Test Restaurant' },
    ],
  });
});

test('a buyer’s rating after a second purchase replaces the first', async ({ stack }) => {
  const { seller, listing, buyer, conversationId } = await createPurchase(stack);
  const secondConversation = await agreeOffer(buyer, seller, (await publishListing(seller)).id);
  await rateSeller(buyer, conversationId, { stars: 5 });
  await rateSeller(buyer, secondConversation.id, { stars: 3 });
  expect(await getReputation(stack, listing.profileId)).toMatchObject({
    ratingCount: 1,
    ratingAverage: 3,
  });
});

test('a number verified on a second account rates a seller once', async ({ stack }) => {
  const { seller, listing, buyer, conversationId } = await createPurchase(stack);
  const other = await createEligibleBuyer(stack, seller, listing.id);
  await rateSeller(buyer, conversationId, { stars: 5 });
  await verifyPhone(stack, other.buyer, buyer.user.phone);
  await rateSeller(other.buyer, other.conversationId, { stars: 4 });
  expect(await getReputation(stack, listing.profileId)).toMatchObject({
    ratingCount: 1,
    ratingAverage: 4,
  });
});

test('a new business profile keeps the seller’s ratings', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createPurchase(stack);
  await rateSeller(buyer, conversationId, { stars: 1 });
  const profile = await createBusinessProfile(seller);
  expect((await getReputation(stack, profile.id)).ratingAverage).toBe(1);
});

test('the seller is told of a rating once, however often it changes', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createPurchase(stack);
  await Promise.all([4, 5].map((stars) => rateSeller(buyer, conversationId, { stars })));
  expect(await getNotices(stack, seller, 'rating_received')).toHaveLength(1);
});

test('a buyer can still rate after the seller deletes the listing', async ({ stack }) => {
  const { seller, listing, buyer, conversationId } = await createPurchase(stack);
  await seller.api.delete(`/listings/${listing.id}`);
  await rateSeller(buyer, conversationId, { stars: 1 });
  expect((await getReputation(stack, listing.profileId)).ratingCount).toBe(1);
});

test('an unanswered offer gives no right to rate', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  await verifyPhone(stack, buyer);
  await sendOffer(buyer, conversationId);
  const failure = await getFailure(rateSeller(buyer, conversationId, { stars: 1 }));
  expect(failure).toMatchObject({ status: 403, code: 'rating_requires_offer' });
});

test('the seller cannot rate through their own conversation', async ({ stack }) => {
  const { seller, conversationId } = await createPurchase(stack);
  await verifyPhone(stack, seller);
  const failure = await getFailure(rateSeller(seller, conversationId, { stars: 5 }));
  expect(failure.code).toBe('rating_requires_offer');
});

test('a buyer without a verified phone cannot rate', async ({ stack }) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  await agreeOffer(buyer, seller, listing.id);
  const failure = await getFailure(rateSeller(buyer, conversationId, { stars: 5 }));
  expect(failure).toMatchObject({ status: 403, code: 'rating_requires_phone' });
});

test.for([
  [{ stars: 0 }, { stars: 'stars_required' }],
  [{ stars: 6 }, { stars: 'stars_required' }],
  [{ stars: 4.5 }, { stars: 'stars_required' }],
  [{ stars: 4, comment: 'a'.repeat(501) }, { comment: 'comment_too_long' }],
])('rejects invalid rating %#', async ([rating, expectedErrors], { stack }) => {
  const { buyer, conversationId } = await createPurchase(stack);
  const failure = await getFailure(rateSeller(buyer, conversationId, rating));
  expect(failure.fields).toEqual(expectedErrors);
});

test('a suspended author’s rating leaves public view', async ({ stack }) => {
  const { listing, buyer, conversationId } = await createPurchase(stack);
  await rateSeller(buyer, conversationId, { stars: 1 });
  await suspendAccount(stack, buyer);
  expect(await getReputation(stack, listing.profileId)).toEqual({
    ratingCount: 0,
    ratingAverage: null,
    ratings: [],
  });
});

test('a suspended seller’s ratings leave public view', async ({ stack }) => {
  const { seller, listing, buyer, conversationId } = await createPurchase(stack);
  await rateSeller(buyer, conversationId, { stars: 1 });
  await suspendAccount(stack, seller);
  expect((await buyer.api.get(`/sellers/${listing.profileId}/ratings`)).data.items).toEqual([]);
});
