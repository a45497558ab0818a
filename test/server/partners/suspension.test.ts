import { expect } from 'vitest';

import { getBalance } from '../../support/credits';
import { suspendAccount, undoLatestAction } from '../../support/moderation';
import { getNoticesOfKind } from '../../support/noticeKinds';
import {
  createPartner,
  createPendingLink,
  recommendListing,
  updateLink,
} from '../../support/partners';
import { test } from '../../support/serverTest';

async function createSuspendedPartner(stack) {
  const { seller, partner, listing, link } = await createPendingLink(stack);
  await updateLink(partner, link, 'accepted');
  return { seller, partner, listing, moderator: await suspendAccount(stack, partner) };
}

async function getListing({ api }, { id }) {
  return (await api.get(`/listings/${id}`)).data;
}

test('a suspended partner’s badge leaves the listing', async ({ stack }) => {
  const { seller, listing } = await createSuspendedPartner(stack);
  expect(await getListing(seller, listing)).toMatchObject({ isRecommended: false, partners: [] });
  expect(await getNoticesOfKind(seller, 'partner_badge_hidden')).toHaveLength(1);
});

test('lifting the suspension restores the badge', async ({ stack }) => {
  const { seller, partner, listing, moderator } = await createSuspendedPartner(stack);
  await undoLatestAction(moderator, partner.user.id);
  expect(await getListing(seller, listing)).toMatchObject({
    isRecommended: true,
    partners: [{ id: partner.profile.id }],
  });
  expect(await getNoticesOfKind(seller, 'partner_badge_restored')).toHaveLength(1);
});

test('another partner’s badge stays on the listing', async ({ stack }) => {
  const { seller, partner, listing, link } = await createPendingLink(stack);
  const otherPartner = await createPartner(stack);
  await updateLink(partner, link, 'accepted');
  await recommendListing(stack, seller, listing, otherPartner);
  await suspendAccount(stack, partner);
  expect(await getListing(seller, listing)).toMatchObject({
    isRecommended: true,
    partners: [{ id: otherPartner.profile.id }],
  });
});

test('suspending a partner refunds a pending request', async ({ stack }) => {
  const { seller, partner } = await createPendingLink(stack);
  await suspendAccount(stack, partner);
  expect(await getBalance(seller)).toBe(50);
});
