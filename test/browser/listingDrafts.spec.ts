import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { createAccount, generateEmail } from '../support/accounts';
import { test } from '../support/browserTest';
import {
  addPhotos,
  fillListingForm,
  getPhotoTiles,
  getTextField,
  waitForPublication,
} from '../support/listingForm';
import { publishListing } from '../support/listings';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import { signUpThroughScreens, submitSignInCode } from '../support/signInScreen';

test('a visitor’s draft survives a restart and is published after sign-in', async ({
  stack,
  openApp,
}) => {
  const page = await openApp('/publish');
  await fillListingForm(page, 2);
  await page.reload();

  await pressButton(page, 'Submit');
  await signUpThroughScreens(page, stack, generateEmail());

  const response = await page.request.get(`/listings/${await waitForPublication(page)}`);
  expect(await response.json()).toMatchObject({ priceXaf: 15000, photos: [{}, {}] });
});

test('after a 401 the draft returns for its author only', async ({ stack, openApp }) => {
  const [author, nextUser] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const page = await openApp('/publish', { account: author });
  async function openFormAs({ user }) {
    await page.goto('/sign-in');
    await submitSignInCode(page, stack, user.email);
    await page.getByRole('tab', { name: 'Publish' }).click();
  }
  async function expireSession() {
    await stack.advanceTime({ days: 181 });
    await page.reload();
    await page.waitForFunction(() => !localStorage['luumo.token']);
  }
  await addPhotos(page, 1);
  await getTextField(page, 'Title').fill('Dry yellow maize');

  await expireSession();
  await openFormAs(nextUser);
  await expect(getTextField(page, 'Title')).toHaveValue('');

  await expireSession();
  await openFormAs(author);
  await expect(getTextField(page, 'Title')).toHaveValue('Dry yellow maize');
  await expect(getPhotoTiles(page)).toHaveCount(1);
});

test('a discarded draft does not return', async ({ openApp }) => {
  const page = await openApp('/publish');
  await getTextField(page, 'Title').fill('Dry yellow maize');
  await pressButton(page, 'Discard draft');
  await checkScreen(page, 'publish-discard');
  await pressButton(page, 'Discard');
  await expect(getTextField(page, 'Title')).toHaveValue('');
  await page.reload();
  await expect(getTextField(page, 'Title')).toHaveValue('');
});

test('a photo swept by the server is uploaded again', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const page = await openApp('/publish', { account });
  await Promise.all([page.waitForResponse('**/media'), fillListingForm(page)]);
  await stack.advanceTime({ days: 8 });

  await pressButton(page, 'Submit');

  const { data } = await account.api.get(`/listings/${await waitForPublication(page)}`);
  expect(data.photos).toHaveLength(1);
});

test('a failing upload is retried 3 times, and again at Submit', async ({ stack, openApp }) => {
  const page = await openApp('/publish', { account: await createAccount(stack) });
  let attemptCount = 0;
  await page.route('**/media', (route) => (++attemptCount <= 4 ? route.abort() : route.continue()));
  await fillListingForm(page);
  await expect(getVisibleText(page, 'Not sent')).toBeVisible();
  expect(attemptCount).toBe(4);

  await pressButton(page, 'Submit');
  await waitForPublication(page);
});

test('changes made after a lost response reach the one listing', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const page = await openApp('/publish', { account });
  await fillListingForm(page);
  await page.route('**/listings', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, 'Submit');
  await expect(getVisibleText(page, 'Your draft is kept.')).toBeVisible();
  await page.unrouteAll();

  await getTextField(page, 'Price').fill('14 000');
  await pressButton(page, 'Submit');
  await waitForPublication(page);

  expect((await account.api.get('/me/listings')).data.items).toMatchObject([{ priceXaf: 14000 }]);
});

test('a retry leaves intact the listing that another form published', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const { data: draft } = await account.api.put('/me/listing-draft', { id: randomUUID() });
  const page = await openApp('/publish', { account });
  await fillListingForm(page);
  await page.route(
    '**/listings',
    async (route) => {
      await publishListing(account, { id: draft.id, title: 'Haricots rouges' });
      await route.abort();
    },
    { times: 1 },
  );

  await pressButton(page, 'Submit');
  await waitForPublication(page);

  const { data } = await account.api.get('/me/listings');
  expect(data.items.map(({ title }) => title).sort()).toEqual([
    'Dry yellow maize',
    'Haricots rouges',
  ]);
});

test('a visitor’s 4th photo leads through sign-in to Extra images', async ({ stack, openApp }) => {
  const page = await openApp('/publish');
  await addPhotos(page, 3);
  await pressButton(page, 'Add a photo');
  await checkScreen(page, 'extra-images-visitor');
  await pressButton(page, 'Sign in');
  await signUpThroughScreens(page, stack, generateEmail());
  await expect(page.getByRole('dialog', { name: 'Extra images' })).toContainText('5 credits');
});
