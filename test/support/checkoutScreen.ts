import type { Order } from '@luumo/contract/orders';
import { expect, type Page } from '@playwright/test';

import type { Account } from '../../dev/apiClient';
import { pressButton } from './screens';

/** Waits for the Order screen to ask for approval, in English, and returns that order. */
export async function waitForApprovalRequest(page: Page, { api }: Account): Promise<Order> {
  await expect(page.getByRole('heading', { name: 'Approve on your phone' })).toBeVisible();
  return (await api.get('/orders')).data.items[0];
}

/** Orders the preselected pack of 50 credits from the open Checkout screen, in English. */
export async function submitCheckout(page: Page, account: Account, payerPhone: string) {
  await page.getByLabel('Payer’s phone number').fill(payerPhone);
  await pressButton(page, /^Pay 5,000\sFCFA/);
  return waitForApprovalRequest(page, account);
}
