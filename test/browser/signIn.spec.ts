import { expect, type Page } from '@playwright/test';

import { getLatestCode, signInByEmail } from '../../dev/apiClient';
import { createAccount, generateEmail } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import {
  signOutThroughScreens,
  signUpThroughScreens,
  submitSignInCode,
} from '../support/signInScreen';

async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

test('a first sign-in in French shows each error beside its field', async ({ stack, openApp }) => {
  const page = await openApp('/settings', {
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  await addVirtualAuthenticator(page);
  await pressButton(page, 'Se connecter');
  await page.getByLabel('Adresse e-mail').fill('ferme@');
  await pressButton(page, 'Recevoir un code');
  await expect(page.getByRole('alert')).toHaveText('Saisissez une adresse e-mail complète.');
  await checkScreen(page, 'sign-in-email-fr');

  await page.getByLabel('Adresse e-mail').fill(' Ferme@Luumo.example ');
  await pressButton(page, 'Recevoir un code');
  await page.getByLabel('Code à six chiffres').waitFor();
  const code = getLatestCode(stack, 'ferme@luumo.example');
  await page.getByLabel('Code à six chiffres').fill(code === '000000' ? '000001' : '000000');
  await pressButton(page, 'Se connecter');
  await expect(page.getByRole('alert')).toHaveText(
    'Ce code est incorrect, expiré ou déjà utilisé.',
  );
  await checkScreen(page, 'sign-in-code-fr');

  await page.getByLabel('Code à six chiffres').fill(code);
  await pressButton(page, 'Se connecter');
  await pressButton(page, 'Continuer');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await checkScreen(page, 'sign-in-details-fr');
});

test('a 401 opens Sign in, which then returns to the same screen', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  await account.api.delete('/auth/session');
  const page = await openApp('/my/notices', { account });
  await expect(getVisibleText(page, 'Your session has ended')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('luumo.token'))).toBeNull();
  await checkScreen(page, 'sign-in-expired');

  await submitSignInCode(page, stack, account.user.email);
  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();
  await checkScreen(page, 'notices-empty');
});

for (const answer of ['Create a passkey', 'Back']) {
  test(`the interrupted action resumes after "${answer}" on the passkey offer`, async ({
    stack,
    openApp,
  }) => {
    const listing = await publishListing(await createAccount(stack));
    const page = await openApp(`/ad/${listing.id}`);
    await addVirtualAuthenticator(page);
    await pressButton(page, 'Chat');
    await signUpThroughScreens(page, stack, generateEmail());
    await expect(getVisibleText(page, 'Skip the code next time')).toBeVisible();
    await pressButton(page, answer);
    await expect(page).toHaveURL(/\/chat\//);
  });
}

test('a passkey signs in without typing until it is removed', async ({ stack, openApp }) => {
  const { user } = await createAccount(stack);
  const page = await openApp('/settings');
  await addVirtualAuthenticator(page);
  await pressButton(page, 'Sign in');
  await submitSignInCode(page, stack, user.email);
  await expect(getVisibleText(page, 'Skip the code next time')).toBeVisible();
  await checkScreen(page, 'passkey-offer');
  await pressButton(page, 'Create a passkey');
  await signOutThroughScreens(page);

  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use a passkey');
  await page.getByRole('link', { name: 'Passkeys and devices' }).click();
  await expect(getVisibleText(page, /^Last used/)).toBeVisible();
  await checkScreen(page, 'security');

  await pressButton(page, 'Remove passkey: Browser');
  await checkScreen(page, 'passkey-removal');
  await pressButton(page, 'Remove');
  await expect(getVisibleText(page, 'You have no passkey yet.')).toBeVisible();
  await pressButton(page, 'Back');
  await signOutThroughScreens(page);
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use a passkey');
  await expect(page.getByRole('alert')).toContainText('no longer belongs to an account');
});

test('signing out of other devices sends their open app to Sign in', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const lostPhone = await openApp('/my/notices', {
    account: await signInByEmail(stack, account.user.email),
  });
  await expect(getVisibleText(lostPhone, 'Nothing new')).toBeVisible();
  const page = await openApp('/settings/security', {
    account,
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  await expect(getVisibleText(page, '1 autre appareil')).toBeVisible();
  await checkScreen(page, 'security-fr');

  await pressButton(page, 'Déconnecter les autres appareils');
  await expect(getVisibleText(page, 'que sur cet appareil')).toBeVisible();
  await expect(getVisibleText(lostPhone, 'Your session has ended')).toBeVisible();
});
