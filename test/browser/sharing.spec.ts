import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { checkScreen, pressButton } from '../support/screens';

test('the shared link opens a page that leads back to the listing', async ({ stack, openApp }) => {
  const listing = await publishListing(await createAccount(stack), { negotiable: true });
  const page = await openApp(`/ad/${listing.id}`);
  // Chromium has a share dialog on some operating systems only.
  await page.evaluate(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await pressButton(page, 'Share');
  const shareUrl = await page.getByLabel('Link to the listing').inputValue();
  await checkScreen(page, 'share-sheet');

  await page.goto(shareUrl);
  await checkScreen(page, 'share-page');
  await page.getByRole('link', { name: 'Continue in the browser' }).click();

  await expect(page).toHaveURL(`/ad/${listing.id}`);
  await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
});
