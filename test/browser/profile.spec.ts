import { expect } from '@playwright/test';

import { getLatestCode } from '../../dev/apiClient';
import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { verifyPhone } from '../support/phones';
import { checkScreen, getVisibleText, pressButton, selectOption } from '../support/screens';

test('a seller verifies a phone from the invitation after publishing', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const listing = await publishListing(account);
  const page = await openApp(`/ad/${listing.id}/boost?published=1`, { account });
  const invitation = page.getByRole('link', { name: 'Verify my phone number' });
  await invitation.waitFor();
  await checkScreen(page, 'phone-prompt');
  await invitation.click();

  await page.getByLabel('Mobile number').fill('71 23 45 67');
  await pressButton(page, 'Send me a code');
  await expect(page.getByRole('alert')).toContainText('6');
  await checkScreen(page, 'phone-number');
  await page.getByLabel('Mobile number').fill('00237 6 71 23 45 67');
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(getLatestCode(stack, '+237671234567'));
  await checkScreen(page, 'phone-code');
  await pressButton(page, 'Verify');
  await expect(getVisibleText(page, 'Verified number')).toBeVisible();
  await checkScreen(page, 'phone-verified');

  await pressButton(page, 'Done');
  await expect(page).toHaveURL(/\/boost/);
  await expect(invitation).toBeHidden();
});

test('a user removes their number', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  await verifyPhone(stack, account);
  const page = await openApp('/settings/phone', {
    account,
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  await expect(getVisibleText(page, 'Changer de numéro')).toBeVisible();
  await checkScreen(page, 'phone-verified-fr');
  await pressButton(page, 'Retirer mon numéro');
  await checkScreen(page, 'phone-removal-fr');
  await pressButton(page, 'Retirer');
  await expect(page.getByLabel('Numéro de mobile')).toBeVisible();
  await checkScreen(page, 'phone-number-fr');
  expect((await account.api.get('/me')).data.phone).toBeNull();
});

test('a user changes their name, region and WhatsApp opt-in', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  await verifyPhone(stack, account);
  const page = await openApp('/settings', { account });
  await page.getByRole('link', { name: 'Edit my profile' }).click();
  await page.getByLabel('Your name').fill('  Ferme du Noun ');
  await selectOption(page, 'Region', 'West');
  await page.getByRole('switch', { name: 'WhatsApp' }).click();
  await checkScreen(page, 'profile');
  await pressButton(page, 'Save');

  await expect(page.getByRole('link', { name: 'Ferme du Noun' })).toBeVisible();
  expect((await account.api.get('/me')).data.profiles).toMatchObject([
    { name: 'Ferme du Noun', region: 'west', whatsappOptIn: true },
  ]);
  await checkScreen(page, 'settings');
  await getVisibleText(page, /^Luumo, version \d/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-end');
});

test('signing out revokes the session', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const page = await openApp('/settings', { account });
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').waitFor();
  await checkScreen(page, 'sign-out');

  await pressButton(page, 'Yes, sign out');

  await expect
    .poll(async () => (await account.api.get('/me', { validateStatus: null })).status)
    .toBe(401);
});
