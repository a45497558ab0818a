import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { createModerator } from '../support/moderation';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

test('9. three reports hide a listing and put it in the moderation queue', async ({
  stack,
  openApp,
}) => {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller);

  for (const reason of ['Fraud', 'Spam', 'Prohibited item']) {
    const page = await openApp(`/ad/${listing.id}`, { account: await createAccount(stack) });
    await pressButton(page, 'Report');
    await page.getByRole('radio', { name: reason }).click();
    await page.getByLabel('Note (optional)').fill('Asks for payment in advance');
    await pressButton(page, 'Send report');
    await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  }

  expect((await seller.api.get(`/listings/${listing.id}`)).data.status).toBe('hidden');
  const page = await openApp('/account', { account: await createModerator(stack) });
  await page.getByRole('link', { name: 'Moderation' }).click();
  await expect(getVisibleText(page, listing.title)).toBeVisible();
  await expect(getVisibleText(page, 'Hidden automatically')).toBeVisible();
  await expect(getVisibleText(page, '3 reports')).toBeVisible();
  await checkScreen(page, 'moderation-queue');
});
