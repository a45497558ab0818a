import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { topUpCredits } from '../support/credits';
import { publishListing } from '../support/listings';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import { signUpThroughScreens } from '../support/signInScreen';

test('12. deleting the account removes its listings, and signing in restores nothing', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const { title } = await publishListing(account);
  await topUpCredits(stack, account);
  const page = await openApp('/search', { account });
  await expect(getVisibleText(page, title)).toBeVisible();

  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'Settings');
  await getVisibleText(page, 'Delete my account and data').click();
  await expect(page.getByRole('heading', { name: 'Leave Luumo' })).toBeVisible();
  await checkScreen(page, 'data');
  await pressButton(page, 'Delete my account and data');
  await expect(getVisibleText(page, 'You will lose your balance: 50 credits')).toBeVisible();
  await checkScreen(page, 'data-deletion-warning');
  await pressButton(page, 'Delete permanently');
  await pressButton(page, 'Go to Home');

  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(getVisibleText(page, 'No listings match')).toBeVisible();
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'Sign in');
  await signUpThroughScreens(page, stack, account.user.email);
  await page.getByRole('tab', { name: 'Credits' }).click();
  await expect(getVisibleText(page, /^0 credits/)).toBeVisible();
});
