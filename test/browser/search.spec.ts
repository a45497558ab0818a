import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { expectListingOrder } from '../support/listingTiles';
import { checkScreen, getVisibleText, pressButton, selectOption } from '../support/screens';
import { signOutThroughScreens } from '../support/signInScreen';

const MAIZE = { title: 'Maïs sec', priceXaf: 21000, region: 'west', town: 'Foumbot' };
const RICE = { title: 'Riz local', priceXaf: 30000, region: 'far_north', town: 'Maroua' };
const TOMATOES = { title: 'Tomates fraîches', priceXaf: 8000, categoryId: 'fruits_vegetables' };

test.beforeEach(async ({ stack }) => {
  const seller = await createAccount(stack);
  for (const fields of [MAIZE, RICE, TOMATOES]) await publishListing(seller, fields);
});

async function submitKeywords(page: Page, text: string) {
  await page.getByLabel('Search listings').fill(text);
  await page.keyboard.press('Enter');
}

test('a suggestion in English finds a French listing', async ({ openApp }) => {
  const page = await openApp('/');
  await page.getByRole('link', { name: /^Search maize/ }).click();
  await expect(page.getByLabel('Search listings')).toBeFocused();
  await page.keyboard.type('cor');
  await expect(page.getByRole('button', { name: /^corn maize$/i })).toBeVisible();
  await checkScreen(page, 'search-suggestions');

  await pressButton(page, /^corn maize$/i);

  await expectListingOrder(page, [MAIZE.title]);
});

test('a corrected typo says what was searched for', async ({ openApp }) => {
  const page = await openApp('/search');
  await submitKeywords(page, 'tomqte');
  await expect(getVisibleText(page, /Showing results for “tomate/)).toBeVisible();
  await expectListingOrder(page, [TOMATOES.title]);
  await checkScreen(page, 'search-corrected');
});

test('a search with no match offers to clear the filters', async ({ openApp }) => {
  const page = await openApp(`/search?q=${encodeURIComponent('tracteur 100% 🚜')}&region=west`);
  await expect(page.getByRole('heading', { name: 'No listings match' })).toBeVisible();
  await checkScreen(page, 'search-empty');

  await pressButton(page, 'Clear filters');

  await expectListingOrder(page, [TOMATOES.title, RICE.title, MAIZE.title]);
});

test('the filters take prices as typed and refuse an inverted range', async ({ openApp }) => {
  const page = await openApp('/search', { locale: 'fr-FR', viewport: { width: 320, height: 568 } });
  await pressButton(page, 'Filtres');
  await page.getByLabel('Prix minimum').fill('15 000 FCFA');
  await page.getByLabel('Prix maximum').fill('2.500');
  await pressButton(page, 'Voir les annonces');
  await expect(getVisibleText(page, 'Le prix minimum dépasse le prix maximum.')).toBeVisible();
  await checkScreen(page, 'search-filters-fr-320');

  await page.getByLabel('Prix maximum').fill('');
  await pressButton(page, 'Voir les annonces');
  await expectListingOrder(page, [RICE.title, MAIZE.title]);

  await pressButton(page, 'Filtres');
  await selectOption(page, 'Région', 'Ouest');
  await pressButton(page, 'Voir les annonces');
  await expectListingOrder(page, [MAIZE.title]);
  await checkScreen(page, 'search-results-fr-320');
});

test('a category on Home replaces the previous search', async ({ openApp }) => {
  const page = await openApp('/search?q=riz&priceMin=25000');
  await expectListingOrder(page, [RICE.title]);
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('link', { name: 'Fruits and vegetables' }).click();
  await expectListingOrder(page, [TOMATOES.title]);
});

test('results sort by price, and by distance from a picked town', async ({ openApp }) => {
  const page = await openApp('/search', { permissions: [] });
  await selectOption(page, 'Sort', 'Highest price');
  await expectListingOrder(page, [RICE.title, MAIZE.title, TOMATOES.title]);

  await selectOption(page, 'Sort', 'Nearest');
  await pressButton(page, 'Use my position');
  await expect(getVisibleText(page, 'Your position is not available.')).toBeVisible();
  await checkScreen(page, 'search-origin');
  await page.getByLabel('Search the list').fill('bafous');
  await page.getByRole('radio', { name: 'Bafoussam' }).click();

  await expect(page.getByRole('button', { name: 'Sort, Near Bafoussam' })).toBeVisible();
  await expectListingOrder(page, [MAIZE.title, TOMATOES.title, RICE.title]);
});

test('recent searches are kept until sign-out', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const page = await openApp('/search', { account });
  await submitKeywords(page, 'riz maroua');
  await page.goto('/search');
  await page.getByLabel('Search listings').click();
  await expect(page.getByRole('button', { name: 'riz maroua' })).toBeVisible();
  await checkScreen(page, 'search-recent');

  await page.goto('/settings');
  await signOutThroughScreens(page);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('riz maroua');
});
