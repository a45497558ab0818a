import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { getBalance, topUpCredits } from '../support/credits';
import { publishListing } from '../support/listings';
import { createPartner } from '../support/partners';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

test('8. a partner’s decline refunds 5 credits and shows no badge', async ({ stack, openApp }) => {
  const seller = await createAccount(stack);
  const partner = await createPartner(stack, { name: 'Coopérative de la Lékié' });
  await createPartner(stack, { name: 'Union du Moungo' });
  const listing = await publishListing(seller);
  await topUpCredits(stack, seller);

  const sellerPage = await openApp('/account', { account: seller });
  await sellerPage.getByRole('link', { name: 'Partners' }).click();
  await expect(getVisibleText(sellerPage, 'Union du Moungo')).toBeVisible();
  await checkScreen(sellerPage, 'partners-find');
  await sellerPage.getByLabel('Search partners').fill('lekie');
  await expect(getVisibleText(sellerPage, 'Union du Moungo')).toBeHidden();
  await pressButton(sellerPage, /Coopérative de la Lékié/);
  await sellerPage.getByRole('radio', { name: listing.title }).click();
  await checkScreen(sellerPage, 'partners-request');
  await pressButton(sellerPage, 'Pay and send');
  await expect(getVisibleText(sellerPage, 'Pending')).toBeVisible();
  expect(await getBalance(seller)).toBe(45);

  const partnerPage = await openApp('/my/partners', { account: partner });
  await expect(getVisibleText(partnerPage, /^Answer by /)).toBeVisible();
  await checkScreen(partnerPage, 'partners-incoming');
  await pressButton(partnerPage, 'Decline');
  await expect(getVisibleText(partnerPage, 'No requests waiting')).toBeVisible();

  await sellerPage.reload();
  await expect(getVisibleText(sellerPage, /^Declined$/)).toBeVisible();
  await expect(getVisibleText(sellerPage, '5 credits refunded')).toBeVisible();
  await checkScreen(sellerPage, 'partners-declined');
  expect(await getBalance(seller)).toBe(50);
  await sellerPage.getByRole('link', { name: listing.title }).click();
  await expect(getVisibleText(sellerPage, listing.description)).toBeVisible();
  await expect(getVisibleText(sellerPage, 'Recommended by')).toBeHidden();
});
