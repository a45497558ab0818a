import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { topUpCredits } from '../support/credits';
import { addPhotos, fillListingForm, waitForPublication } from '../support/listingForm';
import { publishListing, uploadPhotos } from '../support/listings';
import { checkScreen, pressButton } from '../support/screens';

async function buyOfferedExtraImages(page: Page) {
  await pressButton(page, 'Add a photo');
  await expect(page.getByRole('dialog', { name: 'Extra images' })).toBeVisible();
  await pressButton(page, /^Pay 5 credits/);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('2. a 4th photo needs Extra images, which allows 10 on a published listing', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  await topUpCredits(stack, account);
  const { id } = await publishListing(account, { photos: await uploadPhotos(account, 3) });
  const page = await openApp(`/ad/${id}/edit`, { account });

  await buyOfferedExtraImages(page);
  await addPhotos(page, 7);
  await expect(page.getByRole('button', { name: 'Add a photo' })).toBeHidden();
  await checkScreen(page, 'edit-ten-photos');
  await pressButton(page, 'Save');

  await expect(page).toHaveURL(`/ad/${id}`);
  expect((await account.api.get(`/listings/${id}`)).data.photos).toHaveLength(10);
});

test('2. Extra images can be bought from an unpublished form', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  await topUpCredits(stack, account);
  const page = await openApp('/publish', { account });
  await fillListingForm(page, 3);

  await buyOfferedExtraImages(page);
  await addPhotos(page, 1);
  await pressButton(page, 'Submit');

  const { data } = await account.api.get(`/listings/${await waitForPublication(page)}`);
  expect(data.photos).toHaveLength(4);
});

test('2. Extra images goes to this form after another device publishes the shared draft', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  await topUpCredits(stack, account);
  const { data: draft } = await account.api.put('/me/listing-draft', { id: crypto.randomUUID() });
  const page = await openApp('/publish', { account });
  await fillListingForm(page, 3);
  await page.route(
    '**/listings',
    (route) => route.fulfill({ status: 400, json: { error: { code: 'bad_request' } } }),
    { times: 1 },
  );
  await pressButton(page, 'Submit');
  await expect(page.getByRole('alert')).toBeVisible();
  await publishListing(account, { id: draft.id });

  await buyOfferedExtraImages(page);
  await addPhotos(page, 1);
  await pressButton(page, 'Submit');

  const { data } = await account.api.get(`/listings/${await waitForPublication(page)}`);
  expect(data.photos).toHaveLength(4);
});
