import { differenceInHours } from 'date-fns/differenceInHours';
import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { createChat, sendMessage } from '../../support/chat';
import { topUpCredits } from '../../support/credits';
import { getFailure } from '../../support/failures';
import {
  createReportedListing,
  decideTarget,
  findCase,
  reportListing,
  sendReport,
  undoLatestAction,
} from '../../support/moderation';
import { listNotices } from '../../support/notices';
import { test } from '../../support/serverTest';
import { getListing } from './queries';

test('two reports leave a listing active', async ({ stack }) => {
  const { seller, listing } = await createReportedListing(stack, 2);
  expect((await getListing(seller, listing.id)).status).toBe('active');
});

test.for([3, 8])('%i simultaneous reports hide a listing once', async (count, { stack }) => {
  const { seller, listing } = await createReportedListing(stack, count);
  expect(await getListing(seller, listing.id)).toMatchObject({
    status: 'hidden',
    hiddenReason: 'pending_review',
  });
  expect(await listNotices(seller, 'en')).toMatchObject([
    { title: 'Your listing is under review' },
  ]);
});

test('a hidden listing is not found by other users', async ({ stack }) => {
  const { listing, reporters } = await createReportedListing(stack, 3);
  expect((await getFailure(getListing(reporters[0], listing.id))).status).toBe(404);
});

test('the threads of a hidden listing are read-only', async ({ stack }) => {
  const { buyer, listing, conversationId } = await createChat(stack);
  await reportListing(stack, listing.id, 3);
  expect((await getFailure(sendMessage(buyer, conversationId))).code).toBe('chat_listing_hidden');
});

test('editing, renewing and boosting do not lift a hiding', async ({ stack }) => {
  const { seller, listing } = await createReportedListing(stack, 3);
  await topUpCredits(stack, seller);
  const path = `/listings/${listing.id}`;
  await Promise.allSettled([
    seller.api.patch(path, { title: 'Haricots rouges' }),
    seller.api.patch(path, { status: 'sold' }),
    seller.api.patch(path, { status: 'active' }),
    seller.api.post(`${path}/renewal`, {}),
    seller.api.post(`${path}/boosts`, { options: ['extend_duration'] }),
  ]);
  expect((await getListing(seller, listing.id)).status).toBe('hidden');
});

test('dismissing gives back the days lost, paid ones too', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack, 0);
  await topUpCredits(stack, seller);
  await seller.api.post(`/listings/${listing.id}/boosts`, { options: ['priority'] });
  const before = await getListing(seller, listing.id);
  await reportListing(stack, listing.id, 3);
  await stack.advanceTime({ days: 40 });

  await decideTarget(moderator, listing.id, 'dismiss');

  const after = await getListing(seller, listing.id);
  expect(after).toMatchObject({ status: 'active', hiddenReason: null, isPriority: true });
  expect(differenceInHours(after.expiresAt, before.expiresAt)).toBe(40 * 24);
  expect(differenceInHours(after.priorityUntil, before.priorityUntil)).toBe(40 * 24);
});

test('a sold listing is still sold after a dismissal', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack, 0);
  await seller.api.patch(`/listings/${listing.id}`, { status: 'sold' });
  await reportListing(stack, listing.id, 3);
  await decideTarget(moderator, listing.id, 'dismiss');
  expect((await getListing(seller, listing.id)).status).toBe('sold');
});

test('a listing that expired before its hiding gets no days', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack, 0);
  await stack.advanceTime({ days: 31 });
  await reportListing(stack, listing.id, 3);
  await stack.advanceTime({ days: 5 });
  await decideTarget(moderator, listing.id, 'dismiss');
  expect(await getListing(seller, listing.id)).toMatchObject({
    status: 'expired',
    expiresAt: listing.expiresAt,
  });
});

test('dismissed reporters reach the queue again but do not hide the listing', async ({ stack }) => {
  const { moderator, listing, reporters } = await createReportedListing(stack, 3);
  await decideTarget(moderator, listing.id, 'dismiss');
  for (const reporter of reporters) await sendReport(reporter, 'listing', listing.id);
  await reportListing(stack, listing.id, 2);
  expect(await findCase(moderator, listing.id)).toMatchObject({
    reportCount: 5,
    listingState: 'visible',
  });
});

test('three new reporters hide a listing again after a dismissal', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack, 3);
  await decideTarget(moderator, listing.id, 'dismiss');
  await reportListing(stack, listing.id, 3);
  expect((await getListing(seller, listing.id)).status).toBe('hidden');
});

test('the owner is told the reason of a moderator’s hiding', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack);
  await decideTarget(moderator, listing.id, 'hide_listing');
  expect((await getListing(seller, listing.id)).hiddenReason).toBe('fraud');
  expect(await listNotices(seller, 'en')).toMatchObject([
    { body: `A moderator hid “${listing.title}”. Reason: Fraud.` },
  ]);
});

test('dismissing a later report does not lift a moderator’s hiding', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack);
  await decideTarget(moderator, listing.id, 'hide_listing');
  await sendReport(await createAccount(stack), 'listing', listing.id);
  await decideTarget(moderator, listing.id, 'dismiss');
  expect((await getListing(seller, listing.id)).status).toBe('hidden');
});

test('undoing a hiding gives back the days since the automatic hiding', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack, 3);
  await stack.advanceTime({ days: 2 });
  await decideTarget(moderator, listing.id, 'hide_listing');
  await stack.advanceTime({ days: 3 });

  await undoLatestAction(moderator, listing.id);

  const restored = await getListing(seller, listing.id);
  expect(restored.status).toBe('active');
  expect(differenceInHours(restored.expiresAt, listing.expiresAt)).toBe(5 * 24);
});
