import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { createPartner, createPendingLink, recommendListing } from '../support/partners';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

const SMALL_FRENCH_PHONE = { locale: 'fr-FR', viewport: { width: 320, height: 568 } };

test('an accepted request shows a badge and the partner’s network', async ({ stack, openApp }) => {
  const { partner, listing } = await createPendingLink(stack);
  const otherSeller = await createAccount(stack);
  await recommendListing(
    stack,
    otherSeller,
    await publishListing(otherSeller, { title: 'Riz de Ndop' }),
    partner,
  );
  const partnerPage = await openApp('/my/partners', { account: partner });
  await pressButton(partnerPage, 'Accept');
  await expect(getVisibleText(partnerPage, 'No requests waiting')).toBeVisible();

  const page = await openApp(`/ad/${listing.id}`);
  const badge = page.getByRole('link', { name: 'Recommended by Coopérative du Moungo' });
  await badge.scrollIntoViewIfNeeded();
  await checkScreen(page, 'partners-badge');
  await expect(page.getByRole('heading', { name: "More from partners' network" })).toBeVisible();
  await page.getByRole('link', { name: /Riz de Ndop/ }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'partners-network');
  await badge.click();
  await expect(page).toHaveURL(`/seller/${partner.profile.id}`);
});

test('a partner revokes a recommendation', async ({ stack, openApp }) => {
  const { seller, partner, listing } = await createPendingLink(stack);
  const page = await openApp('/my/partners', { account: partner, ...SMALL_FRENCH_PHONE });
  await expect(getVisibleText(page, listing.title)).toBeVisible();
  await checkScreen(page, 'partners-incoming-fr');
  await pressButton(page, 'Accepter');
  await expect(getVisibleText(page, 'Aucune demande en attente')).toBeVisible();
  await page.getByRole('tab', { name: 'Je recommande' }).click();
  await pressButton(page, 'Retirer');
  await checkScreen(page, 'partners-revoke-fr');
  await pressButton(page, 'Retirer la recommandation');

  await expect(getVisibleText(page, 'Aucune recommandation')).toBeVisible();
  expect((await seller.api.get(`/listings/${listing.id}`)).data.partners).toEqual([]);
});

test('a partner who answers too late is told why', async ({ stack, openApp }) => {
  const { partner, listing } = await createPendingLink(stack);
  const page = await openApp('/my/partners', { account: partner });
  await expect(getVisibleText(page, listing.title)).toBeVisible();
  stack.clock.advance({ days: 7 });
  await pressButton(page, 'Accept');
  await expect(page.getByRole('alert')).toContainText('The 7 days to answer have passed');
});

test('asking the same partner twice is explained', async ({ stack, openApp }) => {
  const { seller, partner, listing } = await createPendingLink(stack);
  const page = await openApp(`/my/partners/${partner.profile.id}`, {
    account: seller,
    ...SMALL_FRENCH_PHONE,
  });
  await page.getByRole('radio', { name: listing.title }).click();
  await checkScreen(page, 'partners-request-fr');
  await pressButton(page, 'Payer et envoyer');
  await expect(page.getByRole('alert')).toContainText('Vous avez déjà sollicité ce partenaire');
});

test('the picker in Boost omits a partner who was already asked', async ({ stack, openApp }) => {
  const { seller, partner, listing } = await createPendingLink(stack);
  await createPartner(stack, { name: 'Union de la Lékié' });
  const page = await openApp(`/ad/${listing.id}/boost`, { account: seller, ...SMALL_FRENCH_PHONE });
  await page.getByRole('checkbox', { name: 'Recommandation d’un partenaire' }).click();
  await expect(page.getByRole('dialog')).toContainText('Union de la Lékié');
  await expect(page.getByRole('dialog')).not.toContainText(partner.profile.name);
  await checkScreen(page, 'partners-picker-fr');
});
