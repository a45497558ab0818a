import { expect, type Page } from '@playwright/test';

import { createImage } from './listings';
import { pickFromGallery } from './photoPicker';
import { pressButton, selectOption } from './screens';

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getPhotoTiles(page: Page) {
  return page.getByRole('button', { name: /^Photo \d+ of/ });
}

export async function addPhotos(page: Page, count: number) {
  const content = await createImage(640, 480).jpeg().toBuffer();
  const expectedCount = (await getPhotoTiles(page).count()) + count;
  await pressButton(page, 'Add a photo');
  await pickFromGallery(page, Array(count).fill(content));
  await expect(getPhotoTiles(page)).toHaveCount(expectedCount);
}

/** Fills the open form, in English, with a grains listing at 15,000 XAF in Douala. */
export async function fillListingForm(page: Page, photoCount = 1) {
  if (photoCount > 0) await addPhotos(page, photoCount);
  await getTextField(page, 'Title').fill('Dry yellow maize');
  await selectOption(page, 'Category', 'Grains');
  await getTextField(page, 'Price').fill('15 000');
  await selectOption(page, 'Unit', 'bag');
  await selectOption(page, 'Region', 'Littoral');
  await selectOption(page, 'Town', 'Douala');
}

/** Returns the id of the listing once the Boost offer has opened. */
export async function waitForPublication(page: Page) {
  await expect(page).toHaveURL(/\/ad\/.+\/boost\?published=1/);
  return new URL(page.url()).pathname.split('/')[2];
}
