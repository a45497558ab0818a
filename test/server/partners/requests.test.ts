import { randomUUID } from 'node:crypto';

import { addDuration } from '@luumo/server/time';
import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getBalance, topUpCredits } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { publishListing } from '../../support/listings';
import { getNoticesOfKind } from '../../support/noticeKinds';
import {
  createPartner,
  createPendingLink,
  listLinks,
  requestLink,
  updateLink,
} from '../../support/partners';
import { test } from '../../support/serverTest';

test('a request costs 5 credits', async ({ stack }) => {
  const { seller } = await createPendingLink(stack);
  expect(await getBalance(seller)).toBe(45);
});

test('the partner receives the request with a deadline of 7 days', async ({ stack }) => {
  const { partner, listing, link } = await createPendingLink(stack);
  expect(await listLinks(partner, 'incoming')).toMatchObject([
    { listing: { id: listing.id }, answerDeadline: addDuration(link.createdAt, { days: 7 }) },
  ]);
  expect(await getNoticesOfKind(partner, 'partner_link_requested')).toHaveLength(1);
});

test('simultaneous repeats of one id charge once', async ({ stack }) => {
  const { seller, listing } = await createPendingLink(stack);
  const partner = await createPartner(stack);
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => requestLink(seller, listing, partner, id)));
  expect(await getBalance(seller)).toBe(40);
});

test('a repeat that arrives after the decline charges nothing', async ({ stack }) => {
  const { seller, partner, listing, link } = await createPendingLink(stack);
  await updateLink(partner, link, 'declined');
  expect(await requestLink(seller, listing, partner, link.id)).toMatchObject({
    status: 'declined',
  });
  expect(await getBalance(seller)).toBe(50);
});

test('a second live request to one partner is refused without a charge', async ({ stack }) => {
  const { seller, partner, listing } = await createPendingLink(stack);
  const failure = await getFailure(requestLink(seller, listing, partner));
  expect(failure.code).toBe('partner_link_exists');
  expect(await getBalance(seller)).toBe(45);
});

test('a seller can ask again after a decline', async ({ stack }) => {
  const { seller, partner, listing, link } = await createPendingLink(stack);
  await updateLink(partner, link, 'declined');
  expect(await requestLink(seller, listing, partner)).toMatchObject({ status: 'pending' });
});

test('the id of another seller’s link is a conflict', async ({ stack }) => {
  const { link } = await createPendingLink(stack);
  const { seller, listing, partner } = await createPendingLink(stack);
  expect((await getFailure(requestLink(seller, listing, partner, link.id))).code).toBe(
    'id_conflict',
  );
});

test('without enough credits the partner is not asked', async ({ stack }) => {
  const [seller, partner] = await Promise.all([createAccount(stack), createPartner(stack)]);
  const failure = await getFailure(requestLink(seller, await publishListing(seller), partner));
  expect(failure.message).toBe('Not enough credits');
  expect(await listLinks(partner, 'incoming')).toEqual([]);
});

test('a partner cannot recommend a listing of its own personal profile', async ({ stack }) => {
  const partner = await createPartner(stack);
  await partner.api.patch('/me', { activeProfileId: partner.user.profiles[0].id });
  await topUpCredits(stack, partner);
  const failure = await getFailure(requestLink(partner, await publishListing(partner), partner));
  expect(failure.code).toBe('partner_own_listing');
});

test('a sold listing takes no request', async ({ stack }) => {
  const { seller, listing } = await createPendingLink(stack);
  await seller.api.patch(`/listings/${listing.id}`, { status: 'sold' });
  const failure = await getFailure(requestLink(seller, listing, await createPartner(stack)));
  expect(failure.code).toBe('listing_state_conflict');
});

test('only the owner of a listing can ask about it', async ({ stack }) => {
  const { listing, partner } = await createPendingLink(stack);
  const failure = await getFailure(requestLink(await createAccount(stack), listing, partner));
  expect(failure.status).toBe(403);
});
