import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { fillListingForm } from '../support/listingForm';
import { publishListing } from '../support/listings';
import { checkScreen, getVisibleText } from '../support/screens';

test('11. offline, the banner shows, the feed stays and Submit is disabled', async ({
  stack,
  openApp,
}) => {
  const { title } = await publishListing(await createAccount(stack));
  const page = await openApp('/', { account: await createAccount(stack) });
  await expect(page.getByRole('link', { name: title })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Publish' }).click();

  await expect(getVisibleText(page, 'Offline — showing saved results')).toBeVisible();
  await checkScreen(page, 'publish-offline');
  await fillListingForm(page);
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('link', { name: title })).toBeVisible();
});
