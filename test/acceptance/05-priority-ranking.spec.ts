import { expect } from '@playwright/test';

import { createFundedSeller } from '../support/boosts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

test('5. priority ranks the older listing first for 7 days', async ({ stack, openApp }) => {
  const { seller, listing: older } = await createFundedSeller(stack);
  const newer = await publishListing(seller, { title: 'Riz de Ndop' });
  const sellerPage = await openApp(`/ad/${older.id}`, { account: seller });
  await pressButton(sellerPage, 'Boost');
  await sellerPage.getByRole('checkbox', { name: 'Priority' }).click();
  await checkScreen(sellerPage, 'boost');
  await pressButton(sellerPage, /^Pay 10 credits · 1,000\sFCFA/);
  await expect(sellerPage.getByRole('heading', { name: 'Purchase confirmed' })).toBeVisible();
  await checkScreen(sellerPage, 'boost-paid');

  const titlePattern = new RegExp(`^(${older.title}|${newer.title})$`);
  await stack.advanceTime({ days: 6, hours: 23 });
  const page = await openApp('/search?category=grains');
  await expect(getVisibleText(page, titlePattern)).toHaveText([older.title, newer.title]);

  await stack.advanceTime({ hours: 1 });
  const laterPage = await openApp('/search?category=grains');
  await expect(getVisibleText(laterPage, titlePattern)).toHaveText([newer.title, older.title]);
});
