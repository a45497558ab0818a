import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { buyBoost, createFundedSeller } from '../support/boosts';
import { test } from '../support/browserTest';
import { submitCheckout } from '../support/checkoutScreen';
import { answerOrder, getBalance } from '../support/credits';
import { publishListing, uploadPhotos } from '../support/listings';
import { createPartner } from '../support/partners';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

test('a seller short of credits tops up and lands back on their selection', async ({
  stack,
  openApp,
}) => {
  const [seller, partner] = await Promise.all([createAccount(stack), createPartner(stack)]);
  const listing = await publishListing(seller);
  const page = await openApp(`/ad/${listing.id}/boost?published=1`, { account: seller });
  await expect(getVisibleText(page, 'Your listing is published')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Verify my phone number' })).toBeVisible();
  await checkScreen(page, 'boost-after-publishing');
  await page.getByRole('checkbox', { name: 'Priority' }).click();
  await page.getByRole('checkbox', { name: 'Partner recommendation' }).click();
  await page.getByRole('dialog').getByText(partner.profile.name).click();

  await pressButton(page, 'Top up');
  await answerOrder(stack, await submitCheckout(page, seller, '671234567'), 'succeeded');
  await pressButton(page, 'Continue');

  await expect(
    getVisibleText(page, `The request will go to ${partner.profile.name}`),
  ).toBeVisible();
  await pressButton(page, /^Pay 15 credits/);
  await pressButton(page, 'View listing');
  await expect(page).toHaveURL(`/ad/${listing.id}`);
  expect(await getBalance(seller)).toBe(35);
});

test('a purchase whose responses are lost is confirmed without a top-up', async ({
  stack,
  openApp,
}) => {
  const { seller, listing } = await createFundedSeller(stack);
  await Promise.all(Array.from({ length: 4 }, () => buyBoost(seller, listing, ['priority'])));
  const page = await openApp(`/ad/${listing.id}/boost`, { account: seller });
  await page.route('**/boosts', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('checkbox', { name: 'Priority' }).click();
  await pressButton(page, /^Pay 10 credits/);
  await getVisibleText(page, 'Your balance: 0 credits').waitFor();

  await page.unroute('**/boosts');
  await pressButton(page, /^Pay 10 credits/);
  await expect(page.getByRole('heading', { name: 'Purchase confirmed' })).toBeVisible();
});

test('Boost says first that priority will move the expiry', async ({ stack, openApp }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await Promise.all(Array.from({ length: 4 }, () => buyBoost(seller, listing, ['priority'])));
  const page = await openApp(`/ad/${listing.id}/boost`, {
    account: seller,
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  await page.getByRole('checkbox', { name: 'Priorité' }).click();
  await expect(getVisibleText(page, 'L’expiration de l’annonce sera repoussée')).toBeVisible();
  await checkScreen(page, 'boost-fr');
});

test('an expired listing takes priority only with an extension', async ({ stack, openApp }) => {
  const { seller, listing } = await createFundedSeller(stack);
  await stack.advanceTime({ days: 31 });
  const page = await openApp(`/ad/${listing.id}/boost`, { account: seller });
  await expect(page.getByRole('checkbox')).toHaveText([/^Extra images/, /^Extend duration/]);
  await checkScreen(page, 'boost-expired');

  await page.getByRole('checkbox', { name: 'Extend duration' }).click();
  await expect(page.getByRole('checkbox', { name: 'Priority' })).toBeVisible();
});

test('the Extra images sheet returns after a top-up', async ({ stack, openApp }) => {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller, { photos: await uploadPhotos(seller, 3) });
  const page = await openApp(`/ad/${listing.id}/edit`, { account: seller });
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Top up');
  await answerOrder(stack, await submitCheckout(page, seller, '691234567'), 'succeeded');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('dialog')).toContainText('Your balance: 50 credits');
  await checkScreen(page, 'extra-images');
});
