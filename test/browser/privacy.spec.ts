import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

test('a user downloads their data as JSON', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const page = await openApp('/settings/data', { account });
  const download = page.waitForEvent('download');

  await pressButton(page, 'Download my data');

  const json = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(json).user.email).toBe(account.user.email);
});

test('each legal page shows the support contact', async ({ openApp }) => {
  const page = await openApp('/', { locale: 'fr-FR' });
  for (const name of ['terms', 'privacy', 'prohibited', 'credits']) {
    await page.goto(`/legal/${name}`);
    await expect(getVisibleText(page, 'support@luumo.example')).toBeVisible();
    await checkScreen(page, `legal-${name}-fr`);
  }
});
