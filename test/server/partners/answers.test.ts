import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getBalance } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { getNoticesOfKind } from '../../support/noticeKinds';
import {
  createPartner,
  createPendingLink,
  recommendListing,
  updateLink,
} from '../../support/partners';
import { test } from '../../support/serverTest';

async function createAcceptedLink(stack) {
  const scenario = await createPendingLink(stack);
  await updateLink(scenario.partner, scenario.link, 'accepted');
  return scenario;
}

async function getListing({ api }, { id }) {
  return (await api.get(`/listings/${id}`)).data;
}

test('an accepted link names the partner on the listing', async ({ stack }) => {
  const { seller, partner, listing } = await createAcceptedLink(stack);
  expect(await getListing(seller, listing)).toMatchObject({
    isRecommended: true,
    partners: [{ id: partner.profile.id, name: partner.profile.name }],
  });
});

test('an accepted link puts the listing under the recommended filter', async ({ stack }) => {
  const { seller, listing } = await createAcceptedLink(stack);
  const { data } = await seller.api.get('/listings?recommended=true');
  expect(data.items.map(({ id }) => id)).toContain(listing.id);
});

test('a repeated acceptance notifies the seller once', async ({ stack }) => {
  const { seller, partner, link } = await createAcceptedLink(stack);
  await updateLink(partner, link, 'accepted');
  expect(await getNoticesOfKind(seller, 'partner_link_accepted')).toHaveLength(1);
});

test('a seller cannot accept their own request', async ({ stack }) => {
  const { seller, link } = await createPendingLink(stack);
  expect((await getFailure(updateLink(seller, link, 'accepted'))).status).toBe(403);
});

test('another partner cannot answer a request', async ({ stack }) => {
  const { link } = await createPendingLink(stack);
  const failure = await getFailure(updateLink(await createPartner(stack), link, 'accepted'));
  expect(failure.status).toBe(404);
});

test('an accepted link cannot be declined for a refund', async ({ stack }) => {
  const { seller, partner, link } = await createAcceptedLink(stack);
  const failure = await getFailure(updateLink(partner, link, 'declined'));
  expect(failure.code).toBe('partner_link_state_conflict');
  expect(await getBalance(seller)).toBe(45);
});

test('a pending request cannot be revoked', async ({ stack }) => {
  const { partner, link } = await createPendingLink(stack);
  const failure = await getFailure(updateLink(partner, link, 'revoked'));
  expect(failure.code).toBe('partner_link_state_conflict');
});

test('revoking removes the badge and refunds nothing', async ({ stack }) => {
  const { seller, partner, listing, link } = await createAcceptedLink(stack);
  await updateLink(partner, link, 'revoked');
  expect(await getListing(seller, listing)).toMatchObject({ isRecommended: false, partners: [] });
  expect(await getBalance(seller)).toBe(45);
});

test.for([
  ['partner', 'seller'],
  ['seller', 'partner'],
])('a revocation by the %s notifies the %s', async ([author, recipient], { stack }) => {
  const scenario = await createAcceptedLink(stack);
  await updateLink(scenario[author], scenario.link, 'revoked');
  expect(await getNoticesOfKind(scenario[recipient], 'partner_link_revoked')).toHaveLength(1);
});

test('a listing stays recommended while one accepted link remains', async ({ stack }) => {
  const { seller, partner, listing, link } = await createAcceptedLink(stack);
  await recommendListing(stack, seller, listing, await createPartner(stack));
  await updateLink(partner, link, 'revoked');
  expect(await getListing(seller, listing)).toMatchObject({ isRecommended: true });
});

test.for([
  [{ title: 'Maïs blanc trié' }, 1],
  [{ categoryId: 'inputs' }, 1],
  [{ priceXaf: 16000 }, 0],
])('the edit %j sends the partner %i notices', async ([changes, expectedCount], { stack }) => {
  const { seller, partner, listing } = await createAcceptedLink(stack);
  await seller.api.patch(`/listings/${listing.id}`, changes);
  await stack.waitForJobs();
  expect(await getNoticesOfKind(partner, 'recommended_listing_changed')).toHaveLength(
    expectedCount,
  );
});

test('a second partner’s acceptance does not repeat a search alert', async ({ stack }) => {
  const buyer = await createAccount(stack);
  await buyer.api.post('/saved-searches', { q: 'corn', recommended: true });
  const { seller, listing } = await createAcceptedLink(stack);
  await stack.waitForJobs();
  await recommendListing(stack, seller, listing, await createPartner(stack));
  await stack.waitForJobs();
  expect(await getNoticesOfKind(buyer, 'saved_search_match')).toHaveLength(1);
});
