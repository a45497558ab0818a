import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { submitBanner } from '../support/banners';
import { test } from '../support/browserTest';
import { createChat, sendPhoto } from '../support/chat';
import { answerOrder, getBalance, placeOrder, waitForOrderStatus } from '../support/credits';
import {
  createModerator,
  createReportedListing,
  decideTarget,
  sendReport,
} from '../support/moderation';
import { createBusinessProfile } from '../support/partners';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

const SMALL_FRENCH_PHONE = { locale: 'fr-FR', viewport: { width: 320, height: 568 } };

function confirmSheet(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('a user without the role cannot open Moderation', async ({ stack, openApp }) => {
  const page = await openApp('/staff', { account: await createAccount(stack) });
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
});

test('a moderator hides a listing and restores it from History', async ({ stack, openApp }) => {
  const { seller, moderator, listing } = await createReportedListing(stack, 3);
  const page = await openApp('/staff', { account: moderator, ...SMALL_FRENCH_PHONE });
  await page.getByRole('button', { name: 'Classer sans suite' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'moderation-queue-fr');
  await pressButton(page, 'Masquer l’annonce');
  await page.getByRole('radio', { name: 'Produit interdit' }).click();
  await checkScreen(page, 'moderation-decision-fr');
  await confirmSheet(page, 'Masquer l’annonce');
  await expect(getVisibleText(page, 'Aucun signalement en attente')).toBeVisible();

  await page.getByRole('tab', { name: 'Historique' }).click();
  await expect(getVisibleText(page, 'Produit interdit')).toBeVisible();
  await checkScreen(page, 'moderation-history-fr');
  await pressButton(page, 'Rétablir l’annonce');
  await confirmSheet(page, 'Rétablir l’annonce');

  await expect(getVisibleText(page, 'Annonce rétablie')).toBeVisible();
  expect((await seller.api.get(`/listings/${listing.id}`)).data.status).toBe('active');
});

test('a suspension shows at once on the user’s Account screen', async ({ stack, openApp }) => {
  const { seller, moderator } = await createReportedListing(stack);
  const sellerPage = await openApp('/account', { account: seller });
  const page = await openApp('/staff', { account: moderator });
  await pressButton(page, 'Suspend user');
  await confirmSheet(page, 'Suspend user');

  await expect(getVisibleText(sellerPage, 'Your account is suspended')).toBeVisible();
  const callout = sellerPage.getByRole('alert').filter({ hasText: 'Your account is suspended' });
  await expect(callout).toContainText('Reason: Fraud');
  await expect(callout).toContainText(stack.app.context.settings.SUPPORT_EMAIL);
  await checkScreen(sellerPage, 'account-suspended');
});

test('a moderator who decides second is told so', async ({ stack, openApp }) => {
  const { moderator, listing } = await createReportedListing(stack);
  const page = await openApp('/staff', { account: moderator });
  await pressButton(page, 'Dismiss');
  await decideTarget(await createModerator(stack), listing.id, 'hide_listing');
  await confirmSheet(page, 'Dismiss');
  await expect(getVisibleText(page, 'This case has already been decided')).toBeVisible();
  await checkScreen(page, 'moderation-conflict');
});

test('a moderator opens a reported chat photo', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { id } = await sendPhoto(buyer, conversationId);
  await sendReport(seller, 'message', id, { note: 'A forged payment receipt' });
  const page = await openApp('/staff', { account: await createModerator(stack) });
  await pressButton(page, 'See all');
  await expect(page.getByRole('dialog')).toContainText('A forged payment receipt');

  await page.getByRole('dialog').getByRole('button', { name: 'Reported photo 1' }).click();

  const photo = page.getByRole('button', { expanded: true }).locator('img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', 64);
  await checkScreen(page, 'moderation-case-reports');
});

test('a moderator rejects a banner, which is refunded', async ({ stack, openApp }) => {
  const advertiser = await createAccount(stack);
  await submitBanner(stack, advertiser, { targetCategory: 'grains' });
  const page = await openApp('/staff', { account: await createModerator(stack) });
  await page.getByRole('tab', { name: 'Banners · 1' }).click();
  await expect(getVisibleText(page, '1 week')).toBeVisible();
  await checkScreen(page, 'moderation-banners');
  await pressButton(page, 'Reject');
  await confirmSheet(page, 'Reject');
  await expect(getVisibleText(page, 'No banners to review')).toBeVisible();
  expect(await getBalance(advertiser)).toBe(50);
});

test('a moderator grants and withdraws the partner flag', async ({ stack, openApp }) => {
  const applicant = await createAccount(stack);
  await createBusinessProfile(applicant);
  await applicant.api.put('/me/partner-application', { note: 'Coopérative de 120 membres.' });
  const account = await createModerator(stack);
  const page = await openApp('/staff?tab=partners', { account, ...SMALL_FRENCH_PHONE });
  await expect(getVisibleText(page, 'Coopérative de 120 membres.')).toBeVisible();
  await checkScreen(page, 'moderation-partners-fr');
  await pressButton(page, 'Accepter');
  await confirmSheet(page, 'Accepter');

  await page.getByRole('radio', { name: 'Partenaires actuels' }).click();
  await pressButton(page, 'Retirer le statut');
  await confirmSheet(page, 'Retirer le statut');
  await expect(getVisibleText(page, 'Aucun partenaire')).toBeVisible();
});

test('a moderator finds a late payment and has it credited', async ({ stack, openApp }) => {
  const buyer = await createAccount(stack);
  const { id } = await placeOrder(buyer, { payerPhone: '+237699112233' });
  const order = await waitForOrderStatus(buyer, id, 'pending');
  await stack.advanceTime({ days: 2 });
  const page = await openApp('/staff', { account: await createModerator(stack) });
  await page.getByRole('tab', { name: 'Payments' }).click();
  await page.getByLabel('Payer’s number or reference').fill('6 99 11 22 33');
  await pressButton(page, 'Find payment');
  await pressButton(page, 'Ask the operator again');
  await expect(getVisibleText(page, 'The operator confirms no payment')).toBeVisible();
  await checkScreen(page, 'moderation-payments');

  await answerOrder(stack, order, 'succeeded', 0);
  await pressButton(page, 'Ask the operator again');

  await expect(getVisibleText(page, 'The operator confirms the payment.')).toBeVisible();
  expect(await getBalance(buyer)).toBe(50);
});
