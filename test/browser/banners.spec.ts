import { rejectBanner } from '@luumo/server/modules/banners/review';
import { expect } from '@playwright/test';

import { drawBanner } from '../../dev/sampleData/artwork';
import { createAccount } from '../support/accounts';
import { createLiveBanner, postBanner, submitBanner } from '../support/banners';
import { test } from '../support/browserTest';
import { getBalance, topUpCredits } from '../support/credits';
import { publishListing } from '../support/listings';
import { createModerator } from '../support/moderation';
import { pickFromGallery } from '../support/photoPicker';
import { checkScreen, getVisibleText, pressButton, selectOption } from '../support/screens';
import { runUseCase } from '../support/useCases';

function drawTestBanner() {
  return drawBanner({
    headline: 'Maïs sec,\nlivré chez vous',
    caption: 'Test Farm',
    icons: ['ear-of-corn', 'seedling'],
    background: '#14532D',
    highlight: '#E4F5B5',
  });
}

function getAdvert(page) {
  return page.getByRole('link', { name: /^Advert: / });
}

/** Opens Home with two live banners and a browser clock that the test controls. */
async function openCarousel(stack, openApp, options = {}) {
  for (const displayName of ['First Farm', 'Second Farm']) {
    await createLiveBanner(stack, await createAccount(stack, { displayName }));
  }
  const page = await openApp('/', options);
  await page.clock.install();
  await page.reload();
  return { page, firstLabel: await getAdvert(page).getAttribute('aria-label') };
}

test('a banner goes from upload through approval to Home, and on to its end', async ({
  stack,
  openApp,
}) => {
  const advertiser = await createAccount(stack);
  const listing = await publishListing(advertiser);
  await topUpCredits(stack, advertiser);

  const page = await openApp('/account?tab=banners', { account: advertiser });
  await expect(getVisibleText(page, 'Be seen on Home')).toBeVisible();
  await checkScreen(page, 'banners-empty');
  await pressButton(page, 'New banner');
  await pressButton(page, 'Add an image');
  await pickFromGallery(page, [await drawTestBanner()]);
  await selectOption(page, 'Region', 'Littoral');
  await selectOption(page, 'Category', 'Grains');
  await selectOption(page, 'Duration', '2 weeks 40 credits · 4,000 FCFA');
  await checkScreen(page, 'banners-new');
  await pressButton(page, /^The banner opens/);
  await checkScreen(page, 'banners-destination');
  await page.getByRole('radio', { name: listing.title }).click();
  await pressButton(page, 'Pay and submit');
  await expect(getVisibleText(page, 'Awaiting review')).toBeVisible();
  await checkScreen(page, 'banners-pending');
  expect(await getBalance(advertiser)).toBe(10);

  const moderatorPage = await openApp('/staff?tab=banners', {
    account: await createModerator(stack),
  });
  await pressButton(moderatorPage, 'Approve');
  await moderatorPage.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();
  await expect(moderatorPage.getByRole('dialog')).toBeHidden();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getAdvert(page).locator('img')).toHaveAttribute('src', /preview\.webp$/);
  await checkScreen(page, 'banners-home');
  await getAdvert(page).click();
  await expect(page).toHaveURL(`/ad/${listing.id}`);

  await stack.advanceTime({ weeks: 2 });
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(getAdvert(page)).toBeHidden();
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('tab', { name: 'Banners' }).click();
  await expect(getVisibleText(page, /^Ended$/)).toBeVisible();
});

test('a banner without an image is not paid for', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  await topUpCredits(stack, account);
  const page = await openApp('/my/banner', {
    account,
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  await pressButton(page, 'Payer et soumettre');
  await expect(page.getByRole('alert')).toHaveText('Ajoutez l’image de votre bannière.');
  await checkScreen(page, 'banners-new-fr');
  expect(await getBalance(account)).toBe(50);
});

test('a withdrawn and a rejected banner each show their refund', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  await runUseCase(stack, rejectBanner, (await submitBanner(stack, account)).id, 'prohibited_item');
  await postBanner(account);
  const page = await openApp('/account?tab=banners', { account, locale: 'fr-FR' });
  await pressButton(page, 'Retirer la bannière');
  await checkScreen(page, 'banners-cancel-fr');
  await pressButton(page, 'Retirer et rembourser');

  await expect(getVisibleText(page, '20 crédits remboursés')).toHaveCount(2);
  await getVisibleText(page, 'Produit interdit').scrollIntoViewIfNeeded();
  await checkScreen(page, 'banners-refunded-fr');
  expect(await getBalance(account)).toBe(50);
});

test('the carousel advances by itself', async ({ stack, openApp }) => {
  const { page, firstLabel } = await openCarousel(stack, openApp, {
    reducedMotion: 'no-preference',
  });
  await page.clock.runFor(7000);
  await expect(getAdvert(page)).not.toHaveAttribute('aria-label', firstLabel);
});

test('the carousel does not advance behind another screen', async ({ stack, openApp }) => {
  const { page } = await openCarousel(stack, openApp, { reducedMotion: 'no-preference' });
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('heading', { name: 'My account' })).toBeVisible();
  await page.clock.runFor(1000);
  const hiddenAdvert = page.getByLabel(/^Advert: /);
  const expectedLabel = await hiddenAdvert.getAttribute('aria-label');
  await page.clock.runFor(7000);
  expect(await hiddenAdvert.getAttribute('aria-label')).toBe(expectedLabel);
});

test('under reduced motion the carousel moves only when swiped', async ({ stack, openApp }) => {
  const { page, firstLabel } = await openCarousel(stack, openApp, {
    reducedMotion: 'reduce',
    hasTouch: true,
  });
  await page.clock.runFor(7000);
  await expect(getAdvert(page)).toHaveAttribute('aria-label', firstLabel);

  const y = (await getAdvert(page).boundingBox()).y + 50;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.synthesizeScrollGesture', {
    x: 300,
    y,
    xDistance: -250,
    gestureSourceType: 'touch',
  });
  await expect(getAdvert(page)).not.toHaveAttribute('aria-label', firstLabel);
});
