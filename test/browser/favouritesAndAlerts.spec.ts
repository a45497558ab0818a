import { expect } from '@playwright/test';

import { createAccount, generateEmail } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { expectListingOrder } from '../support/listingTiles';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import { signUpThroughScreens } from '../support/signInScreen';

test('a visitor’s tap on the heart adds the favourite after sign-in', async ({
  stack,
  openApp,
}) => {
  const listing = await publishListing(await createAccount(stack));
  const page = await openApp(`/ad/${listing.id}`);
  await pressButton(page, 'Add to favourites');
  const savedResponse = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('/favourites/'),
  );
  await signUpThroughScreens(page, stack, generateEmail());
  await savedResponse;
  await expect(page.getByRole('button', { name: 'Remove from favourites' })).toBeVisible();

  await page.goto('/my/favourites');
  await expectListingOrder(page, [listing.title]);
  await checkScreen(page, 'favourites');

  await pressButton(page, 'Remove from favourites');
  await expect(page.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
});

test('an alert set on Search reopens that search', async ({ stack, openApp }) => {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller);
  await publishListing(seller, { title: 'Riz local' });
  const account = await createAccount(stack);
  const page = await openApp('/search?q=corn&priceMax=20000', { account });
  await pressButton(page, 'Alert me');
  await expect(page.getByRole('link', { name: 'Alert set' })).toBeVisible();

  await page.goto('/account');
  await page.getByRole('link', { name: 'Alerts' }).click();
  await expect(getVisibleText(page, '1 of 20 alerts')).toBeVisible();
  await checkScreen(page, 'alerts');
  await page.getByRole('link', { name: /^corn Up to 20,000/ }).click();

  await expect(page.getByLabel('Search listings')).toHaveValue('corn');
  await expectListingOrder(page, [listing.title]);
});

test('a 21st alert leads to the list, where one can be deleted', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  for (let index = 1; index <= 20; index++) {
    await account.api.post('/saved-searches', { q: `lot ${index}`, category: 'grains' });
  }
  const viewport = { width: 320, height: 568 };
  const page = await openApp('/search?q=riz', { account, locale: 'fr-FR', viewport });
  await pressButton(page, 'M’alerter');
  await expect(getVisibleText(page, 'Vous avez déjà 20 alertes.')).toBeVisible();
  await checkScreen(page, 'alerts-limit-fr-320');

  await pressButton(page, 'Gérer mes alertes');
  await pressButton(page, 'Supprimer l’alerte lot 20');

  await expect(getVisibleText(page, '19 alertes sur 20')).toBeVisible();
  await checkScreen(page, 'alerts-fr-320');
});
