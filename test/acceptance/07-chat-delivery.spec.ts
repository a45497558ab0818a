import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test, type OpenApp } from '../support/browserTest';
import { getMessageList, setAppVisibility, waitForLiveStatus } from '../support/chatScreen';
import { publishListing } from '../support/listings';
import { getPushes, waitForPushToken } from '../support/pushes';
import { checkScreen, pressButton } from '../support/screens';
import type { TestStack } from '../support/testStack';

async function openBothApps(stack: TestStack, openApp: OpenApp) {
  const seller = await createAccount(stack);
  const buyer = await createAccount(stack, { displayName: 'Test Restaurant' });
  const listing = await publishListing(seller);
  const sellerPage = await openApp('/chats', { account: seller });
  const buyerPage = await openApp(`/ad/${listing.id}`, { account: buyer });
  await pressButton(buyerPage, 'Chat');
  await waitForLiveStatus(buyerPage);
  await expect.poll(() => stack.app.context.io.sockets.sockets.size).toBe(2);
  return { seller, sellerPage, buyerPage };
}

async function submitOffer(page: Page) {
  await pressButton(page, 'Offer price');
  await page.getByLabel('Your price per bag').fill('12 000');
  await pressButton(page, 'Send offer');
}

test('7. a seller who is online sees an offer as it is sent', async ({ stack, openApp }) => {
  const { sellerPage, buyerPage } = await openBothApps(stack, openApp);
  await checkScreen(sellerPage, 'chats-empty');
  await checkScreen(buyerPage, 'conversation-new');
  await sellerPage.goto(buyerPage.url());
  await waitForLiveStatus(sellerPage);
  // With polling blocked, only the socket can deliver the offer.
  await sellerPage.route('**/messages?*', (route) => route.abort());

  await submitOffer(buyerPage);

  await expect(getMessageList(sellerPage).getByText('12,000 FCFA')).toBeVisible();
  await expect(buyerPage.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('7. a seller whose app is in the background gets a push', async ({ stack, openApp }) => {
  const { seller, sellerPage, buyerPage } = await openBothApps(stack, openApp);
  const pushToken = await waitForPushToken(stack, seller);
  await setAppVisibility(sellerPage, 'hidden');
  await expect.poll(() => stack.app.context.io.sockets.sockets.size).toBe(1);

  await submitOffer(buyerPage);

  await expect
    .poll(() => getPushes(stack, pushToken))
    .toMatchObject([{ title: 'Test Restaurant', message: 'Made you an offer' }]);
  await setAppVisibility(sellerPage, 'visible');
  await expect(sellerPage.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await expect(sellerPage.getByRole('link', { name: 'Offer of 12,000 FCFA' })).toBeVisible();
});
