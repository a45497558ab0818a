import type { Page } from '@playwright/test';

import { getLatestCode } from '../../dev/apiClient';
import { pressButton, selectOption } from './screens';
import type { TestStack } from './testStack';

export async function submitSignInCode(page: Page, stack: TestStack, email: string) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(getLatestCode(stack, email));
  await pressButton(page, 'Sign in');
}

/** Completes the open Sign in screen, in English, for an address with no account. */
export async function signUpThroughScreens(page: Page, stack: TestStack, email: string) {
  await submitSignInCode(page, stack, email);
  await page.getByLabel('Your name').fill('Test Farm');
  await selectOption(page, 'Region', 'Littoral');
  await pressButton(page, 'Continue');
}

/** Signs out from the open Settings screen, in English. */
export async function signOutThroughScreens(page: Page) {
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
}
