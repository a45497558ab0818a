import { formatDate } from '@luumo/contract/dates';
import { addDuration } from '@luumo/server/time';
import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { fillListingForm, waitForPublication } from '../support/listingForm';
import { checkScreen, pressButton } from '../support/screens';

test('1. a published listing is in Search, and in Active ads for 30 days', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack, { region: 'centre' });
  const page = await openApp('/', { account });
  await page.getByRole('tab', { name: 'Publish' }).click();
  await fillListingForm(page, 2);
  await pressButton(page, 'Submit');
  const { data: listing } = await account.api.get(`/listings/${await waitForPublication(page)}`);
  expect(listing.photos).toHaveLength(2);

  const listingLink = page.getByRole('link', { name: 'Dry yellow maize' });
  await page.goto('/search?category=grains&region=littoral');
  await expect(listingLink).toContainText('15,000 FCFA');

  await page.getByRole('tab', { name: 'Account' }).click();
  const expiryDate = formatDate(addDuration(listing.createdAt, { days: 30 }), 'en');
  await expect(listingLink).toContainText(`Expires on ${expiryDate}`);
  await checkScreen(page, 'own-listings-active');
});
