import { expect } from '@playwright/test';

import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing, uploadPhotos } from '../support/listings';
import { expectListingOrder, getListingTiles } from '../support/listingTiles';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

test('with sample data, Home and Search show listings above the fold', async ({
  stack,
  openApp,
}) => {
  await loadSampleData(stack);
  const page = await openApp('/');
  await page.waitForLoadState('networkidle');
  await checkScreen(page, 'home');
  await expect(getListingTiles(page).nth(1)).toBeInViewport({ ratio: 0.9 });

  await page.getByRole('link', { name: 'Inputs', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Inputs', checked: true })).toBeInViewport();
  await expect(getListingTiles(page).nth(3)).toBeInViewport({ ratio: 0.7 });
  await checkScreen(page, 'search-category');

  const smallPage = await openApp('/', { locale: 'fr-FR', viewport: { width: 320, height: 568 } });
  await smallPage.waitForLoadState('networkidle');
  await checkScreen(smallPage, 'home-fr-320');
});

test('the feed pages through the region, then the rest of the country', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack, { region: 'littoral' });
  const photos = await uploadPhotos(account);
  for (let index = 0; index < 23; index++) await publishListing(account, { photos });
  await publishListing(account, { title: 'Oignons violets', region: 'far_north', town: 'Maroua' });
  const page = await openApp('/', { account });
  await page.getByRole('heading', { name: 'In your region' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getVisibleText(page, 'Oignons violets')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(page.getByRole('heading', { name: 'Elsewhere in Cameroon' })).toBeInViewport();
  await checkScreen(page, 'home-elsewhere');

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('heading', { name: 'In your region' })).toBeInViewport();
});

test('the region found from the position survives a restart', async ({ stack, openApp }) => {
  await publishListing(await createAccount(stack));
  const geolocation = { latitude: 10.6, longitude: 14.3 };
  const page = await openApp('/', { geolocation, permissions: ['geolocation'] });
  await pressButton(page, 'Region, Cameroon');
  await checkScreen(page, 'home-region-sheet');
  await pressButton(page, 'Use my position');
  await expect(getVisibleText(page, 'No listings in this region yet.')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Region, Far North' })).toBeVisible();
  await expectListingOrder(page, ['Maïs jaune sec']);
  await checkScreen(page, 'home-empty-region');
});
