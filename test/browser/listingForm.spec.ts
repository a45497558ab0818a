import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import {
  createOrientedJpeg,
  createTransparentImage,
  downloadImage,
  HEIC_HEADER,
  inspectImage,
} from '../support/images';
import { fillListingForm, getTextField, waitForPublication } from '../support/listingForm';
import { pickFromGallery } from '../support/photoPicker';
import { checkScreen, getVisibleText, pressButton, selectOption } from '../support/screens';

test('a price typed as "15 000" survives an edit that changes nothing', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const page = await openApp('/publish', { account });
  await fillListingForm(page);
  await pressButton(page, 'Submit');
  const id = await waitForPublication(page);

  await page.goto(`/ad/${id}`);
  await pressButton(page, 'Edit');
  await expect(getTextField(page, 'Price')).toHaveValue('15000');
  await checkScreen(page, 'edit');
  await pressButton(page, 'Save');

  await expect(page).toHaveURL(`/ad/${id}`);
  expect((await account.api.get(`/listings/${id}`)).data.priceXaf).toBe(15000);
});

test('the title’s suggestion never replaces a chosen value', async ({ openApp }) => {
  const page = await openApp('/publish');
  await getTextField(page, 'Title').fill('Maïs sec');
  await expect(page.getByRole('button', { name: 'Category, Grains' })).toBeVisible();
  await selectOption(page, 'Unit', 'basket');

  await getTextField(page, 'Title').fill('Chèvres naines');

  await expect(page.getByRole('button', { name: 'Category, Livestock' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Unit, basket' })).toBeVisible();
});

test('the price per kg follows the unit weight', async ({ openApp }) => {
  const page = await openApp('/publish');
  await getTextField(page, 'Price').fill('20.000');
  await getTextField(page, 'Weight of one unit').fill('100');
  await expect(getVisibleText(page, '200 FCFA per kg')).toBeVisible();
  await getTextField(page, 'Weight of one unit').fill('50');
  await expect(getVisibleText(page, '400 FCFA per kg')).toBeVisible();
  await checkScreen(page, 'publish-details');
});

test('the position selects the nearest town', async ({ openApp }) => {
  const page = await openApp('/publish', {
    permissions: ['geolocation'],
    geolocation: { latitude: 5.5101, longitude: 10.6302 },
  });
  await pressButton(page, 'Use my position');
  await expect(page.getByRole('button', { name: 'Town, Foumbot' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Region, West' })).toBeVisible();
  await checkScreen(page, 'publish-position');
});

test('with the position denied, the town is picked by hand', async ({ openApp }) => {
  const page = await openApp('/publish', { permissions: [] });
  await pressButton(page, 'Use my position');
  await expect(getVisibleText(page, 'Your position is not available')).toBeVisible();
  await pressButton(page, /^Town, /);
  await page.getByLabel('Search the list').fill('YAOUNDE');
  await checkScreen(page, 'publish-town');
  await page.getByRole('radio', { name: 'Yaoundé' }).click();
  await expect(page.getByRole('button', { name: 'Region, Centre' })).toBeVisible();
});

test('the first error is scrolled into view', async ({ openApp }) => {
  const page = await openApp('/publish', {
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  await getTextField(page, 'Description').fill('Bien séché.');
  await pressButton(page, 'Publier l’annonce');
  await expect(getVisibleText(page, 'Ajoutez au moins une photo.')).toBeInViewport();
  await checkScreen(page, 'publish-errors-fr');
});

test('HEIC bytes named .jpg get the HEIC message', async ({ openApp }) => {
  const page = await openApp('/publish');
  await pressButton(page, 'Add a photo');
  await pickFromGallery(page, [HEIC_HEADER]);
  await expect(page.getByRole('alert')).toContainText('HEIC photos cannot be read here');
  await checkScreen(page, 'photo-source-heic');
});

test('photos are published upright, flattened and in the chosen order', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const page = await openApp('/publish', { account });
  await pressButton(page, 'Add a photo');
  await pickFromGallery(page, [
    await createTransparentImage().png().toBuffer(),
    await createOrientedJpeg(6),
  ]);
  await pressButton(page, 'Photo 2 of 2');
  await checkScreen(page, 'photo-actions');
  await pressButton(page, 'Make it the cover');
  await fillListingForm(page, 0);
  await pressButton(page, 'Submit');

  const { data } = await account.api.get(`/listings/${await waitForPublication(page)}`);
  const images = await Promise.all(data.photos.map(({ url }) => downloadImage(account, url)));
  expect(await Promise.all(images.map(inspectImage))).toEqual([
    { width: 300, height: 200, cornerColor: [255, 0, 0] },
    { width: 64, height: 64, cornerColor: [255, 255, 255] },
  ]);
});
