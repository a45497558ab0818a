import { formatPhone } from '@luumo/contract/phone';
import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { createChat, sendMessage, sendOffer, startConversation } from '../support/chat';
import { getMessageList } from '../support/chatScreen';
import { publishListing } from '../support/listings';
import { verifyPhone } from '../support/phones';
import { pickFromGallery } from '../support/photoPicker';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import { submitSignInCode } from '../support/signInScreen';

const SMALL_FRENCH_PHONE = { locale: 'fr-FR', viewport: { width: 320, height: 568 } };

/** Cancels each navigation that would leave the app, and records its address instead. */
async function recordExternalLinks(page: Page) {
  const urls: string[] = [];
  await page.route('https://**/*', (route) => route.abort());
  await page.exposeFunction('recordUrl', (url: string) => urls.push(url));
  await page.evaluate(`navigation.addEventListener('navigate', (event) => {
    if (event.destination.url.startsWith(location.origin)) return;
    event.preventDefault();
    recordUrl(event.destination.url);
  })`);
  return urls;
}

test('a counter-offer is accepted, and shows the total and how to pay', async ({
  stack,
  openApp,
}) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const phone = await verifyPhone(stack, seller);
  await sendMessage(buyer, conversationId, 'Bonjour, c’est encore disponible ?');
  await sendMessage(seller, conversationId, 'Oui, il reste 40 sacs.');
  await sendOffer(buyer, conversationId, 12000, 10);
  const path = `/chat/${conversationId}`;
  const sellerPage = await openApp(path, { account: seller, ...SMALL_FRENCH_PHONE });
  const buyerPage = await openApp(path, { account: buyer });

  await expect(sellerPage.getByRole('button', { name: 'Accepter' })).toBeVisible();
  await checkScreen(sellerPage, 'conversation-offer-fr');
  await pressButton(sellerPage, 'Contre-offre');
  await sellerPage.getByLabel('Votre prix par sac').fill('13.500');
  await checkScreen(sellerPage, 'offer-sheet-fr');
  await pressButton(sellerPage, 'Envoyer l’offre');
  await expect(getVisibleText(buyerPage, 'Replaced')).toBeVisible();
  await checkScreen(buyerPage, 'conversation-counter');
  await pressButton(buyerPage, 'Accept');
  await pressButton(buyerPage, 'Show the seller’s number');

  await expect(getVisibleText(buyerPage, formatPhone(phone))).toBeVisible();
  await expect(buyerPage.getByText('135,000 FCFA', { exact: true })).toBeVisible();
  await expect(getVisibleText(sellerPage, 'Marché conclu')).toBeVisible();
  await checkScreen(buyerPage, 'conversation-deal');
  await checkScreen(sellerPage, 'conversation-deal-fr');
});

test('a photo reaches the other side and opens full screen', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const sellerPage = await openApp(`/chat/${conversationId}`, { account: seller });
  const buyerPage = await openApp(`/chat/${conversationId}`, {
    account: buyer,
    colorScheme: 'dark',
  });
  await sendMessage(buyer, conversationId, 'Une photo, s’il vous plaît.');

  await pressButton(sellerPage, 'Send a photo');
  await pickFromGallery(sellerPage);

  await expect(getMessageList(buyerPage).locator('img')).toHaveJSProperty('naturalWidth', 640);
  await checkScreen(buyerPage, 'conversation-photo-dark');
  await pressButton(buyerPage, 'Enlarge the photo');
  await expect(buyerPage.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('the inbox groups threads by listing and counts unread messages', async ({
  stack,
  openApp,
}) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  const otherBuyer = await createAccount(stack, { displayName: 'Test Coopérative du Littoral' });
  const otherListing = await publishListing(seller, { title: 'Tomates fraîches' });
  await sendMessage(buyer, conversationId, 'Pouvez-vous livrer à Douala samedi matin ?');
  await sendOffer(buyer, (await startConversation(buyer, otherListing.id)).id);
  await sendMessage(otherBuyer, (await startConversation(otherBuyer, listing.id)).id);
  const page = await openApp('/chats', { account: seller, ...SMALL_FRENCH_PHONE });

  await expect(page.getByRole('link')).toHaveText([/Bonjour/, /Pouvez-vous/, /Offre de/]);
  await expect(page.getByRole('tab', { name: 'Messages, 3 non lus' })).toBeVisible();
  await checkScreen(page, 'chats-fr');
  await page.getByRole('link', { name: 'Pouvez-vous' }).click();
  await expect(getMessageList(page).getByText('Pouvez-vous')).toBeVisible();
  await pressButton(page, 'Retour');

  await expect(page.getByRole('tab', { name: 'Messages, 2 non lus' })).toBeVisible();
});

test('scrolling up loads the earlier messages', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  for (let index = 1; index <= 45; index += 1) {
    await sendMessage(index % 2 ? buyer : seller, conversationId, `Text ${index}`);
  }
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await page.getByText('Text 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Text 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a block closes the composer until it is undone in Settings', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await verifyPhone(stack, seller);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer, ...SMALL_FRENCH_PHONE });
  await pressButton(page, 'Plus d’options');
  await checkScreen(page, 'conversation-menu-fr');
  await pressButton(page, 'Bloquer cette personne');
  await checkScreen(page, 'block-sheet-fr');
  await pressButton(page, 'Bloquer');
  await expect(getVisibleText(page, 'Vous avez bloqué cette personne')).toBeVisible();

  await page.goto('/settings/blocked');
  await expect(getVisibleText(page, 'Test Farm')).toBeVisible();
  await checkScreen(page, 'blocked-users-fr');
  await pressButton(page, 'Débloquer');
  await expect(getVisibleText(page, 'Vous n’avez bloqué personne')).toBeVisible();

  await page.goto(`/chat/${conversationId}`);
  await expect(page.getByRole('textbox', { name: 'Votre message' })).toBeVisible();
});

test('a received message can be chosen for a report', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId);
  await sendMessage(seller, conversationId, 'Envoyez d’abord les frais de transport.');
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });

  await pressButton(page, 'More options');
  await pressButton(page, 'Report a message');
  await checkScreen(page, 'conversation-report');
  await pressButton(page, 'Report this message');

  await expect(page.getByRole('dialog').getByRole('radio', { name: 'Fraud' })).toBeVisible();
});

test('a visitor signs in, and WhatsApp and the dialer then open', async ({ stack, openApp }) => {
  const { seller, buyer, listing } = await createChat(stack);
  await verifyPhone(stack, seller, '+237671234567');
  await seller.api.patch('/me', { whatsappOptIn: true });
  const frenchPage = await openApp(`/ad/${listing.id}`, SMALL_FRENCH_PHONE);
  await expect(frenchPage.getByRole('button', { name: 'WhatsApp' })).toBeInViewport({ ratio: 1 });
  await checkScreen(frenchPage, 'contact-actions-fr');
  const page = await openApp(`/ad/${listing.id}`);
  const urls = await recordExternalLinks(page);

  await pressButton(page, 'WhatsApp');
  await submitSignInCode(page, stack, buyer.user.email);
  await expect.poll(() => urls).toHaveLength(1);
  await pressButton(page, 'Call');

  await expect
    .poll(() => urls.map(decodeURIComponent))
    .toEqual([
      expect.stringMatching(/^https:\/\/wa\.me\/237671234567\?text=.*Maïs jaune sec/),
      'tel:+237671234567',
    ]);
});

test('a deleted user’s name and cached messages are removed', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId);
  await sendMessage(seller, conversationId, 'Il reste 40 sacs.');
  await sendOffer(seller, conversationId);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await page.waitForFunction(() => localStorage.getItem('luumo.cache')?.includes('40 sacs'));

  await seller.api.delete('/me');
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(page.getByText('Message removed')).toHaveCount(2);
  await checkScreen(page, 'conversation-deleted-user');
});
