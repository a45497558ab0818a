import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test, type OpenApp } from '../support/browserTest';
import { createChat } from '../support/chat';
import { getTextField } from '../support/listingForm';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import type { TestStack } from '../support/testStack';

const DRAFT_TEXT = 'Unfinished text';

function readLocalStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Leaves a listing draft and a message draft on the phone, then opens the data screen. */
async function openWithDrafts(stack: TestStack, openApp: OpenApp) {
  const { buyer: account, conversationId } = await createChat(stack);
  const page = await openApp('/publish', { account });
  await getTextField(page, 'Title').fill(DRAFT_TEXT);
  await page.goto(`/chat/${conversationId}`);
  await getTextField(page, 'Your message').fill(DRAFT_TEXT);
  await page.goto('/settings/data');
  expect((await readLocalStorage(page)).match(new RegExp(DRAFT_TEXT, 'g'))).toHaveLength(2);
  const personalData = [DRAFT_TEXT, account.token, account.user.id, conversationId];
  return { page, account, personalDataPattern: new RegExp(personalData.join('|')) };
}

test('a user downloads their data as JSON', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  const page = await openApp('/settings/data', { account });
  const download = page.waitForEvent('download');

  await pressButton(page, 'Download my data');

  const json = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(json).user.email).toBe(account.user.email);
});

test('a deletion whose reply is lost is confirmed, and leaves nothing on the phone', async ({
  stack,
  openApp,
}) => {
  const { page, personalDataPattern } = await openWithDrafts(stack, openApp);
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await pressButton(page, 'Delete my account and data');
  await pressButton(page, 'Delete permanently');

  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  await checkScreen(page, 'data-deleted');
  await expect.poll(() => readLocalStorage(page)).not.toMatch(personalDataPattern);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a deletion from another device leaves nothing on the phone', async ({ stack, openApp }) => {
  const { page, account, personalDataPattern } = await openWithDrafts(stack, openApp);

  await account.api.delete('/me');

  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect.poll(() => readLocalStorage(page)).not.toMatch(personalDataPattern);
});

test('each legal page shows the support contact', async ({ openApp }) => {
  const page = await openApp('/', { locale: 'fr-FR' });
  for (const name of ['terms', 'privacy', 'prohibited', 'credits']) {
    await page.goto(`/legal/${name}`);
    await expect(getVisibleText(page, 'support@luumo.example')).toBeVisible();
    await checkScreen(page, `legal-${name}-fr`);
  }
});
