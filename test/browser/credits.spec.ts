import { expect } from '@playwright/test';

import { createConsoleServer } from '../../dev/console/consoleServer';
import { createAccount } from '../support/accounts';
import { buyBoost, createFundedSeller } from '../support/boosts';
import { test } from '../support/browserTest';
import { submitCheckout, waitForApprovalRequest } from '../support/checkoutScreen';
import { createPendingOrder } from '../support/credits';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

const SMALL_FRENCH_PHONE = { locale: 'fr-FR', viewport: { width: 320, height: 568 } };

test('a pending order resumes when the app opens, and the console approves it', async ({
  stack,
  openApp,
}) => {
  const { account } = await createPendingOrder(stack);
  const page = await openApp('/', { account });
  await waitForApprovalRequest(page, account);

  const consoleServer = createConsoleServer(stack);
  const consolePage = await openApp(await consoleServer.listen({ host: '127.0.0.1', port: 0 }));
  await pressButton(consolePage, 'Approve');
  await expect(page.getByRole('heading', { name: 'Success' })).toBeVisible();
  await consolePage.close();
  await consoleServer.close();
});

test('a lost response to POST /orders gives one order and one prompt', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const page = await openApp('/my/top-up', { account });
  await page.getByLabel('Payer’s phone number').waitFor();
  await checkScreen(page, 'checkout');
  let postCount = 0;
  await page.route('**/orders', async (route) => {
    if (route.request().method() !== 'POST' || ++postCount > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });

  await submitCheckout(page, account, '671234567');
  expect(postCount).toBe(2);
  expect(stack.standIns.payments).toHaveLength(1);
});

test('a payer whose wallet is too low changes number', async ({ stack, openApp }) => {
  stack.standIns.walletFaults.set('+237691234567', 'insufficient_funds');
  const account = await createAccount(stack);
  const page = await openApp('/my/top-up', { account, ...SMALL_FRENCH_PHONE });
  await page.getByRole('radio', { name: '120 crédits' }).click();
  await page.getByLabel('Numéro du payeur').fill('691234567');
  await checkScreen(page, 'checkout-fr');
  await pressButton(page, /^Payer 12\s000/);
  await expect(getVisibleText(page, 'Le solde Orange Money est insuffisant.')).toBeVisible();
  await checkScreen(page, 'order-failed-fr');

  await pressButton(page, 'Changer de numéro ou de pack');
  await page.getByLabel('Numéro du payeur').fill('671234567');
  await pressButton(page, /^Payer 12\s000/);
  await expect(getVisibleText(page, '*126#')).toBeVisible();
  await checkScreen(page, 'order-pending-fr');
});

test('an expired order says that a late payment is still credited', async ({ stack, openApp }) => {
  const { account, order } = await createPendingOrder(stack);
  const page = await openApp(`/my/order/${order.id}`, { account, colorScheme: 'dark' });
  await waitForApprovalRequest(page, account);
  stack.clock.advance({ minutes: 10 });
  await expect(getVisibleText(page, 'a late payment is still credited')).toBeVisible();
  await checkScreen(page, 'order-expired');
});

test('the dashboard shows signed ledger rows and the receipt of an order', async ({
  stack,
  openApp,
}) => {
  const { seller, listing } = await createFundedSeller(stack);
  await buyBoost(seller, listing, ['priority']);
  const page = await openApp('/account?tab=credits', { account: seller, ...SMALL_FRENCH_PHONE });
  await expect(getVisibleText(page, /^[+−]\d+$/)).toHaveText(['−10', '+50']);
  await getVisibleText(page, '+50').scrollIntoViewIfNeeded();
  await checkScreen(page, 'credits-fr');

  await page.getByRole('tab', { name: 'Commandes' }).click();
  await getVisibleText(page, 'Payée').scrollIntoViewIfNeeded();
  await checkScreen(page, 'orders-fr');
  await pressButton(page, /Payée/);
  await expect(getVisibleText(page, stack.standIns.payments[0].receiptId)).toBeVisible();
  await checkScreen(page, 'order-receipt-fr');
});

test('Checkout says so when no operator is offered', async ({ stack, openApp }) => {
  stack.app.context.paymentGateways = { mtn: undefined, orange: undefined };
  const page = await openApp('/my/top-up', { account: await createAccount(stack) });
  await expect(page.getByRole('heading', { name: 'Top-up is unavailable' })).toBeVisible();
  await checkScreen(page, 'checkout-unavailable');
});
