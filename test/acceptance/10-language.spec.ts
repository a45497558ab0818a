import { expect } from '@playwright/test';

import { test } from '../support/browserTest';
import { checkScreen, pressButton } from '../support/screens';

test('10. the app starts in the device’s English and changes to French at once', async ({
  openApp,
}) => {
  const page = await openApp('/', { locale: 'en-US' });
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'Settings');
  await expect(page.getByRole('heading', { name: 'Language' })).toBeVisible();

  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Paramètres' })).toBeVisible();
  await checkScreen(page, 'settings-visitor-fr');
  await pressButton(page, 'Retour');
  await expect(page.getByRole('tab', { name: 'Accueil' })).toBeVisible();
});
