import { expect } from '@playwright/test';

import { drawLogo } from '../../dev/sampleData/artwork';
import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { createBusinessProfile, createPartner } from '../support/partners';
import { pickFromGallery } from '../support/photoPicker';
import { checkScreen, getVisibleText, pressButton, selectOption } from '../support/screens';

test('the dashboard follows the switch to a new business profile and back', async ({
  stack,
  openApp,
}) => {
  const account = await createAccount(stack);
  const listing = await publishListing(account);
  const page = await openApp('/account', { account });
  await expect(getVisibleText(page, listing.title)).toBeVisible();
  await checkScreen(page, 'identity-personal');

  await pressButton(page, 'Create a business profile');
  await page.getByLabel('Business name').fill('GIC Espoir');
  await pressButton(page, 'Create the profile');
  await expect(page.getByRole('alert')).toHaveText('Choose a business type.');
  await selectOption(page, 'Business type', 'Cooperative');
  await pressButton(page, 'Add a logo');
  await pickFromGallery(page, [await drawLogo('ear-of-corn', 'green')]);
  await expect(page.getByRole('img', { name: 'Logo' })).toBeVisible();
  await checkScreen(page, 'business-new');
  await pressButton(page, 'Create the profile');

  await expect(page.getByRole('radio', { name: 'Business' })).toBeChecked();
  await expect(page.getByRole('link', { name: /GIC Espoir/ }).locator('img')).toBeVisible();
  await expect(getVisibleText(page, listing.title)).toBeHidden();
  await checkScreen(page, 'identity-business');
  await page.getByRole('radio', { name: 'Personal' }).click();
  await expect(getVisibleText(page, listing.title)).toBeVisible();
});

test('an edited name shows on the identity card', async ({ stack, openApp }) => {
  const account = await createPartner(stack);
  const page = await openApp('/account', {
    account,
    locale: 'fr-FR',
    viewport: { width: 320, height: 568 },
  });
  await pressButton(page, 'Modifier le profil');
  await page.getByLabel('Nom de l’entreprise').fill('Union des coopératives agricoles du Moungo');
  await checkScreen(page, 'business-edit-fr');
  await pressButton(page, 'Enregistrer');
  await expect(page.getByRole('link', { name: /Union des coopératives/ })).toBeVisible();
  await checkScreen(page, 'identity-partner-fr');
});

test('leaving with unsaved changes asks first', async ({ stack, openApp }) => {
  const page = await openApp('/account', { account: await createAccount(stack) });
  await pressButton(page, 'Create a business profile');
  await page.getByLabel('Business name').fill('GIC Espoir');
  await pressButton(page, 'Back');
  await expect(page.getByRole('dialog')).toContainText('Leave without saving?');
  await checkScreen(page, 'business-discard');
  await pressButton(page, 'Leave');
  await expect(page.getByRole('radio', { name: 'Personal' })).toBeChecked();
});

test('a business applies to be a partner', async ({ stack, openApp }) => {
  const account = await createAccount(stack);
  await createBusinessProfile(account);
  const page = await openApp('/my/business', { account, locale: 'fr-FR' });
  await expect(page.getByLabel('Nom de l’entreprise')).toHaveValue('Coopérative du Moungo');
  await pressButton(page, 'Postuler');
  await page.getByLabel('Présentez votre activité').fill('120 membres depuis 2009');
  await checkScreen(page, 'business-application-fr');
  await pressButton(page, 'Envoyer la candidature');
  await expect(getVisibleText(page, 'Candidature en cours d’examen')).toBeVisible();
  await checkScreen(page, 'business-pending-fr');
});
