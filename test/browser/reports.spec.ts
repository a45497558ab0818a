import { expect, type Page } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { createChat, sendMessage } from '../support/chat';
import { publishListing } from '../support/listings';
import { createModerator, createReportedListing, findCase } from '../support/moderation';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

const SMALL_FRENCH_PHONE = { locale: 'fr-FR', viewport: { width: 320, height: 568 } };

async function submitFraudReport(page: Page) {
  await page.getByRole('radio', { name: 'Fraud' }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
}

test('the Report sheet requires a reason and keeps a typed note', async ({ stack, openApp }) => {
  const { id } = await publishListing(await createAccount(stack));
  const account = await createAccount(stack);
  const page = await openApp(`/ad/${id}`, { account, ...SMALL_FRENCH_PHONE });
  await pressButton(page, 'Signaler');
  await pressButton(page, 'Envoyer le signalement');
  await expect(getVisibleText(page, 'Choisissez un motif.')).toBeInViewport();
  await checkScreen(page, 'report-sheet-fr');

  await page.getByLabel('Précisions (facultatif)').fill('Il exige une avance');
  await pressButton(page, 'Fermer');
  await checkScreen(page, 'report-discard-fr');
  await pressButton(page, 'Reprendre le signalement');
  await expect(page.getByLabel('Précisions (facultatif)')).toHaveValue('Il exige une avance');
});

test('the Report sheet answers a repeated report', async ({ stack, openApp }) => {
  const { listing, reporters } = await createReportedListing(stack);
  const page = await openApp(`/ad/${listing.id}`, { account: reporters[0] });
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await checkScreen(page, 'report-sheet');
  await pressButton(page, 'Send report');
  await expect(page.getByRole('heading', { name: 'Already reported' })).toBeVisible();
  await checkScreen(page, 'report-repeat');
});

test('a seller is reported from their page', async ({ stack, openApp }) => {
  const seller = await createAccount(stack, { displayName: 'Test Farm' });
  const listing = await publishListing(seller);
  const page = await openApp(`/seller/${listing.profileId}`, {
    account: await createAccount(stack),
  });
  await pressButton(page, 'Report Test Farm');
  await submitFraudReport(page);

  expect(await findCase(await createModerator(stack), seller.user.id)).toMatchObject({
    targetType: 'user',
    content: { listingTitles: [listing.title] },
  });
});

test('a message and its sender are reported from the conversation', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId, 'Send me your PIN');
  const page = await openApp(`/chat/${conversationId}`, { account: seller });
  await pressButton(page, 'More options');
  await pressButton(page, 'Report a message');
  await pressButton(page, 'Report this message');
  await submitFraudReport(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'More options');
  await pressButton(page, 'Report this person');
  await submitFraudReport(page);

  const { api } = await createModerator(stack);
  expect((await api.get('/moderation/reports')).data.items).toMatchObject([
    { targetType: 'message', content: { body: 'Send me your PIN' } },
    { targetType: 'user', targetId: buyer.user.id },
  ]);
});
