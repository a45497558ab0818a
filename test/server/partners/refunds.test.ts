import { declineUnanswerableLinks } from '@luumo/server/modules/partners/linkTransitions';
import { withdrawPartnerFlag } from '@luumo/server/modules/partners/partnerFlag';
import { expect } from 'vitest';

import { getLedger } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { raceBehindUserLock } from '../../support/locks';
import { getNoticesOfKind } from '../../support/noticeKinds';
import { createPendingLink, listLinks, updateLink } from '../../support/partners';
import { test } from '../../support/serverTest';
import { runUseCase } from '../../support/useCases';

async function expectOneRefund(seller) {
  const { balance, items } = await getLedger(seller);
  expect(balance).toBe(50);
  expect(items.filter(({ reason }) => reason === 'refund')).toMatchObject([{ delta: 5 }]);
  expect(await getNoticesOfKind(seller, 'partner_link_declined')).toHaveLength(1);
}

test('simultaneous declines refund once', async ({ stack }) => {
  const { seller, partner, link } = await createPendingLink(stack);
  await Promise.all([1, 2, 3].map(() => updateLink(partner, link, 'declined')));
  await expectOneRefund(seller);
});

test('a request is still pending an hour before its deadline', async ({ stack }) => {
  const { seller } = await createPendingLink(stack);
  await stack.advanceTime({ days: 6, hours: 23 });
  expect(await listLinks(seller, 'sent')).toMatchObject([{ status: 'pending' }]);
});

test('7 days of silence count as a decline', async ({ stack }) => {
  const { seller } = await createPendingLink(stack);
  await stack.advanceTime({ days: 7 });
  await stack.advanceTime({ days: 1 });
  expect(await listLinks(seller, 'sent')).toMatchObject([
    { status: 'declined', declineReason: 'unanswered' },
  ]);
  await expectOneRefund(seller);
});

test.for(['accepted', 'declined'])(
  'a late answer of %s is refused before the sweep runs',
  async (status, { stack }) => {
    const { seller, partner, link } = await createPendingLink(stack);
    stack.clock.advance({ days: 7 });
    expect((await getFailure(updateLink(partner, link, status))).code).toBe(
      'partner_request_expired',
    );
    await stack.app.runSweeps();
    await expectOneRefund(seller);
  },
);

test.for(['decline', 'sweep'])(
  'a decline racing the 7-day sweep refunds once when the %s is first',
  async (firstName, { stack }) => {
    const { seller, partner, link } = await createPendingLink(stack);
    const { context } = stack.app;
    // The sweep runs as another instance would, whose clock has just reached the deadline.
    const runSweep = () =>
      declineUnanswerableLinks({ ...context, clock: { now: () => link.answerDeadline } });
    const sendDecline = () =>
      partner.api.patch(
        `/partner-links/${link.id}`,
        { status: 'declined' },
        { validateStatus: (status) => status < 500 },
      );

    // Both read the link as pending before either gets the seller's lock.
    const operations = firstName === 'sweep' ? [runSweep, sendDecline] : [sendDecline, runSweep];
    await raceBehindUserLock(stack, seller, operations);

    await expectOneRefund(seller);
  },
);

test('withdrawing the partner flag refunds a pending request', async ({ stack }) => {
  const { seller, partner } = await createPendingLink(stack);
  await runUseCase(stack, withdrawPartnerFlag, partner.profile.id);
  await expectOneRefund(seller);
});

test('deleting the partner’s account refunds a pending request', async ({ stack }) => {
  const { seller, partner } = await createPendingLink(stack);
  await partner.api.delete('/me');
  await expectOneRefund(seller);
});

test('deleting the listing refunds its pending request', async ({ stack }) => {
  const { seller, listing } = await createPendingLink(stack);
  await seller.api.delete(`/listings/${listing.id}`);
  await stack.app.runSweeps();
  await expectOneRefund(seller);
});

test('the request of a deleted listing cannot be accepted', async ({ stack }) => {
  const { seller, partner, listing, link } = await createPendingLink(stack);
  await seller.api.delete(`/listings/${listing.id}`);
  expect((await getFailure(updateLink(partner, link, 'accepted'))).status).toBe(409);
});
