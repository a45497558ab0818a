import { expect } from 'vitest';

import {
  answerOrder,
  getBalance,
  placeOrder,
  topUpCredits,
  waitForOrderStatus,
} from '../../support/credits';
import { publishListing } from '../../support/listings';
import { raceBehindUserLock } from '../../support/locks';
import { createModerator, decideTarget, sendReport } from '../../support/moderation';
import { createPartner, requestLink } from '../../support/partners';
import { test } from '../../support/serverTest';

/** Each of these locks the partner, then the sellers whom it refunds. */
const PARTNER_REMOVALS = {
  withdrawal: (moderator, { profile }) =>
    moderator.api.post(`/moderation/partners/${profile.id}/decision`, { action: 'revoke_partner' }),
  suspension: (moderator, { user }) => decideTarget(moderator, user.id, 'suspend_user'),
  deletion: (_moderator, { api }) => api.delete('/me'),
};

/** Two reported partners, each left with 45 credits and a request that awaits the other. */
async function createMutualPartners(stack) {
  const [first, second] = await Promise.all([createPartner(stack), createPartner(stack)]);
  for (const [seller, partner] of [
    [first, second],
    [second, first],
  ]) {
    await topUpCredits(stack, seller);
    await requestLink(seller, await publishListing(seller), partner);
    await sendReport(seller, 'user', partner.user.id);
  }
  return { first, second, moderator: await createModerator(stack) };
}

test.for(Object.entries(PARTNER_REMOVALS))(
  'the %s of two partners who asked each other does not deadlock',
  async ([, removePartner], { stack }) => {
    const { first, second, moderator } = await createMutualPartners(stack);
    await raceBehindUserLock(stack, first, [
      () => removePartner(moderator, first),
      () => removePartner(moderator, second),
    ]);
    const partnerIds = (await moderator.api.get('/partners')).data.items.map(({ id }) => id);
    expect(partnerIds).not.toContain(first.profile.id);
    expect(partnerIds).not.toContain(second.profile.id);
  },
);

test('a withdrawal does not deadlock with a report by the seller', async ({ stack }) => {
  const { first: partner, second: seller, moderator } = await createMutualPartners(stack);
  const listing = await publishListing(partner);
  await raceBehindUserLock(stack, partner, [
    () => PARTNER_REMOVALS.withdrawal(moderator, partner),
    () => sendReport(seller, 'listing', listing.id),
  ]);
  expect(await getBalance(seller)).toBe(50);
});

test('a refund and a simultaneous payment are both credited', async ({ stack }) => {
  const { first: partner, second: seller, moderator } = await createMutualPartners(stack);
  const order = await waitForOrderStatus(seller, (await placeOrder(seller)).id, 'pending');
  await raceBehindUserLock(stack, seller, [
    () => PARTNER_REMOVALS.suspension(moderator, partner),
    () => answerOrder(stack, order, 'succeeded'),
  ]);
  await waitForOrderStatus(seller, order.id, 'succeeded');
  expect(await getBalance(seller)).toBe(100);
});
