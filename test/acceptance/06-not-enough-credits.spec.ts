import { expect } from '@playwright/test';

import { buyBoost, createFundedSeller } from '../support/boosts';
import { test } from '../support/browserTest';
import { getLedger } from '../support/credits';
import { getFailure } from '../support/failures';
import { publishListing } from '../support/listings';
import { checkScreen } from '../support/screens';

test('6. priority is refused at a balance of 5, with no ledger entry', async ({
  stack,
  openApp,
}) => {
  const { seller, listing: otherListing } = await createFundedSeller(stack);
  await buyBoost(seller, otherListing, ['extra_images']);
  await Promise.all(Array.from({ length: 4 }, () => buyBoost(seller, otherListing, ['priority'])));
  const ledger = await getLedger(seller);
  expect(ledger.balance).toBe(5);

  const listing = await publishListing(seller);
  const page = await openApp(`/ad/${listing.id}/boost`, { account: seller });
  await page.getByRole('checkbox', { name: 'Priority' }).click();

  await expect(page.getByRole('alert')).toContainText('Not enough credits');
  await expect(page.getByRole('button', { name: /^Pay/ })).toBeHidden();
  await checkScreen(page, 'boost-not-enough-credits');
  const failure = await getFailure(buyBoost(seller, listing, ['priority']));
  expect(failure.message).toBe('Not enough credits');
  expect(await getLedger(seller)).toEqual(ledger);
});
