import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { agreeOffer, createChat } from '../support/chat';
import { publishListing } from '../support/listings';
import { expectListingOrder } from '../support/listingTiles';
import { createPartner, recommendListing } from '../support/partners';
import { verifyPhone } from '../support/phones';
import { createEligibleBuyer, rateSeller } from '../support/ratings';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

test('the seller card opens a page with partners, listings and ratings', async ({
  stack,
  openApp,
}) => {
  const seller = await createAccount(stack);
  await verifyPhone(stack, seller);
  const listing = await publishListing(seller);
  await recommendListing(stack, seller, listing, await createPartner(stack));
  const { buyer, conversationId } = await createEligibleBuyer(stack, seller, listing.id);
  await rateSeller(buyer, conversationId, { stars: 4, comment: 'Livré à l’heure, bon poids.' });
  const account = await createAccount(stack);
  const viewport = { width: 320, height: 640 };
  const page = await openApp(`/ad/${listing.id}`, { account, locale: 'fr-FR', viewport });

  await page.getByRole('link', { name: /Test Farm.*4\/5 · 1 avis/ }).click();
  await expect(page.getByRole('heading', { name: 'Recommandé par', exact: true })).toBeVisible();
  await expectListingOrder(page, [listing.title]);
  await checkScreen(page, 'seller-fr-320');

  await page.getByRole('tab', { name: '4/5 1 avis' }).click();
  await expect(getVisibleText(page, 'Livré à l’heure, bon poids.')).toBeVisible();
  await checkScreen(page, 'seller-ratings-fr-320');
  await pressButton(page, 'Signaler Test Restaurant');
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a buyer rates the seller from the conversation', async ({ stack, openApp }) => {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller);
  const { buyer, conversationId } = await createEligibleBuyer(stack, seller, listing.id);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await pressButton(page, /^Rate the seller/);
  await page.getByLabel('Comment (optional)').fill('Dry and clean.');
  await pressButton(page, 'Post my rating');
  await expect(getVisibleText(page, 'Choose from 1 to 5 stars.')).toBeVisible();

  await page.getByRole('radio', { name: '4 stars' }).click();
  await checkScreen(page, 'rating-sheet');
  await pressButton(page, 'Post my rating');

  await expect(page.getByRole('button', { name: 'Your rating: 4/5' })).toBeVisible();
  await checkScreen(page, 'rating-prompt');
  const { data } = await buyer.api.get(`/sellers/${listing.profileId}/ratings`);
  expect(data.items).toMatchObject([{ stars: 4, comment: 'Dry and clean.' }]);
});

test('a buyer without a verified phone is led to verify it', async ({ stack, openApp }) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  await agreeOffer(buyer, seller, listing.id);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await page.getByRole('link', { name: 'Verify your phone number first' }).click();
  await expect(page).toHaveURL('/settings/phone');
});
