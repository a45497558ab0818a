import { randomUUID } from 'node:crypto';

import { refundCredits, spendCredits } from '@luumo/server/modules/credits/ledger';
import { expect } from 'vitest';

import { createFundedSeller, buyBoost } from '../../support/boosts';
import { getBalance, getLedger } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { test } from '../../support/serverTest';

function runInTransaction(stack, useCase, input) {
  return stack.app.context.database
    .transaction()
    .execute((transaction) => useCase(transaction, input, stack.clock.now()));
}

test('ledger rows say what they were for, newest first', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await buyBoost(seller, listing, ['priority']);
  expect((await getLedger(seller)).items).toMatchObject([
    {
      delta: -10,
      balanceAfter: 40,
      reason: 'premium',
      item: 'priority',
      listingTitle: listing.title,
    },
    { delta: 50, balanceAfter: 50, reason: 'topup', item: 'pack_50', listingTitle: null },
  ]);
});

test('a spend outlasts the deletion of its listing', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await buyBoost(seller, listing, ['priority']);
  await seller.api.delete(`/listings/${listing.id}`);
  expect((await getLedger(seller)).items[0]).toMatchObject({ delta: -10, listingTitle: null });
});

test('the second page continues the ledger and has the current balance', async ({ stack }) => {
  const { seller, listing } = await createFundedSeller(stack, 'pack_300');
  await Promise.all(Array.from({ length: 20 }, () => buyBoost(seller, listing, ['priority'])));
  const params = { cursor: (await getLedger(seller)).nextCursor };
  expect((await seller.api.get('/credits', { params })).data).toMatchObject({
    balance: 100,
    items: [{ delta: 300 }],
    nextCursor: null,
  });
});

test('a malformed cursor is refused', async ({ stack }) => {
  const { seller } = await createFundedSeller(stack);
  expect((await getFailure(seller.api.get('/credits?cursor=x'))).code).toBe('cursor_invalid');
});

test('simultaneous refunds of one spend give it back once', async ({ stack }) => {
  const { seller } = await createFundedSeller(stack);
  const key = { item: 'banner', refId: randomUUID() };
  await runInTransaction(stack, spendCredits, { ...key, userId: seller.user.id, credits: 40 });
  await Promise.all(Array.from({ length: 5 }, () => runInTransaction(stack, refundCredits, key)));
  expect(await getBalance(seller)).toBe(50);
});

const COPY_ENTRY = `
  INSERT INTO credit_entries (user_id, item, created_at, ref_id, delta, reason, provider_ref)
  SELECT user_id, item, created_at, gen_random_uuid()`;

test.for([
  ['an update', 'UPDATE credit_entries SET delta = 500', /append-only/],
  ['a deletion', 'DELETE FROM credit_entries', /append-only/],
  ['a truncation', 'TRUNCATE credit_entries', /append-only/],
  ['an overdraft', `${COPY_ENTRY}, -1000, 'premium', NULL FROM credit_entries`, /balance_after/],
  [
    'a second credit for a providerRef',
    `${COPY_ENTRY}, delta, reason, provider_ref FROM credit_entries WHERE reason = 'topup'`,
    /provider_ref/,
  ],
])('the database rejects %s', async ([, statement, expectedError], { stack }) => {
  await createFundedSeller(stack);
  await expect(stack.app.context.pool.query(statement)).rejects.toThrow(expectedError);
});
