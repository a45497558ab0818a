import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { checkScreen, getVisibleText, selectOption } from '../support/screens';
import type { TestStack } from '../support/testStack';

/** Five sellers of maize by the bag. The last listing is the dearest. */
function publishMaizeListings(stack: TestStack) {
  return Promise.all(
    [18000, 20000, 21000, 22000, 24000].map(async (priceXaf) =>
      publishListing(await createAccount(stack), { priceXaf }),
    ),
  );
}

test('a listing shows its price against the usual range', async ({ stack, openApp }) => {
  const listings = await publishMaizeListings(stack);
  const viewport = { width: 320, height: 568 };
  const page = await openApp(`/ad/${listings[4].id}`, { locale: 'fr-FR', viewport });

  await getVisibleText(page, 'Prix demandés par 5 vendeurs · Littoral').scrollIntoViewIfNeeded();

  await expect(getVisibleText(page, /de 20\s000 à 22\s000\sFCFA/)).toBeVisible();
  await expect(getVisibleText(page, 'Au-dessus des prix habituels')).toBeVisible();
  await checkScreen(page, 'price-guide-fr-320');
});

test('the publish form questions a price with an extra zero', async ({ stack, openApp }) => {
  await publishMaizeListings(stack);
  const page = await openApp('/publish', { account: await createAccount(stack) });
  await page.getByLabel('Title').fill('Dry yellow corn');
  await selectOption(page, 'Unit', 'bag');
  const priceField = page.getByRole('textbox', { name: 'Price' });

  await priceField.fill('200 000');
  await getVisibleText(page, /Is 200,000\sFCFA \/ bag the price you mean/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'price-guide-question');

  await priceField.fill('20 000');
  await expect(getVisibleText(page, /Median price: 21,000\sFCFA \/ bag/)).toBeVisible();
  await checkScreen(page, 'price-guide-hint');
});
