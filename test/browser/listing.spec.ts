import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing, uploadPhotos } from '../support/listings';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

test('the gallery opens full screen at the visible photo', async ({ stack, openApp }) => {
  const seller = await createAccount(stack);
  const { id } = await publishListing(seller, { photos: await uploadPhotos(seller, 3) });
  const page = await openApp(`/ad/${id}`);
  await pressButton(page, 'Next photo');
  await expect(getVisibleText(page, '2 / 3')).toBeVisible();
  await checkScreen(page, 'listing');

  await pressButton(page, 'Photo 2 of 3');

  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Photo 2 of 3' }).last(),
  ).toBeInViewport();
  await checkScreen(page, 'listing-viewer');
});

test('a pinch enlarges the full-screen photo', async ({ stack, openApp }) => {
  const { id } = await publishListing(await createAccount(stack));
  const page = await openApp(`/ad/${id}`);
  await pressButton(page, 'Photo 1 of 1');
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo 1 of 1' }).last();
  const getPhotoWidth = async () => (await photo.boundingBox()).width;
  const initialWidth = await getPhotoWidth();

  const devTools = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 120; offset += 10) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [180 - offset, 180 + offset].map((x, id) => ({ id, x, y: 400 })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(getPhotoWidth).toBeGreaterThan(initialWidth * 1.5);
});

test('without a map, a listing with a point links to the map app', async ({ stack, openApp }) => {
  const { id } = await publishListing(await createAccount(stack), { lat: 4.05, lng: 9.7 });
  const page = await openApp(`/ad/${id}`);
  await expect(page.getByRole('link', { name: 'Open in maps' })).toContainText('Douala');
});

test('the owner marks a listing sold and undoes it', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const { id } = await publishListing(account);
  const page = await openApp(`/ad/${id}`, { account });
  await pressButton(page, 'Mark sold');
  await checkScreen(page, 'listing-mark-sold');
  await pressButton(page, 'Yes, it is sold');
  await expect(getVisibleText(page, 'no longer appears in searches')).toBeVisible();
  await pressButton(page, 'Put back on sale');
  await expect(page.getByRole('button', { name: 'Boost' })).toBeVisible();
  await checkScreen(page, 'listing-owner');
});

test('a renewed listing returns to Active ads', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const { title } = await publishListing(account);
  await stack.advanceTime({ days: 31 });
  const page = await openApp('/account?tab=inactive', { account });
  await expect(page.getByRole('link', { name: title })).toContainText('Expired on');
  await checkScreen(page, 'own-listings-expired');
  await pressButton(page, 'Renew for free');
  await expect(getVisibleText(page, 'Nothing expired or sold')).toBeVisible();
  await page.getByRole('tab', { name: 'Active ads' }).click();
  await expect(page.getByRole('link', { name: title })).toContainText('Expires on');
});

test('the owner deletes a listing', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const { id } = await publishListing(account);
  const page = await openApp(`/ad/${id}`, { account });
  await pressButton(page, 'Delete listing');
  await checkScreen(page, 'listing-delete');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No active ads')).toBeVisible();
});

test('a weight has a decimal comma in French', async ({ stack, openApp }) => {
  const { id } = await publishListing(await createAccount(stack), { unitWeightKg: 62.5 });
  const page = await openApp(`/ad/${id}`, { locale: 'fr-FR' });
  await expect(getVisibleText(page, '62,5 kg par sac · 240 FCFA le kg')).toBeVisible();
});

test('the owner of a hidden listing sees the reason', async ({ stack, openApp }) => {
  const [account, ...reporters] = await Promise.all(
    Array.from({ length: 4 }, () => createAccount(stack)),
  );
  const { id } = await publishListing(account);
  for (const { api } of reporters)
    await api.post('/reports', { targetType: 'listing', targetId: id, reason: 'spam' });
  const page = await openApp(`/ad/${id}`, { account });
  await expect(page.getByRole('alert')).toContainText('A moderator will review it.');
  await expect(page.getByLabel('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 64);
  await checkScreen(page, 'listing-hidden');
});
