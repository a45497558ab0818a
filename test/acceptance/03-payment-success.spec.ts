import { expect } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { submitCheckout } from '../support/checkoutScreen';
import { answerOrder, getLedger, getOrder } from '../support/credits';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

for (const { operator, payerPhone, approvalCode } of [
  { operator: 'mtn', payerPhone: '6 71 23 45 67', approvalCode: '*126#' },
  { operator: 'orange', payerPhone: '691234567', approvalCode: '#150*50#' },
]) {
  test(`3. a pack paid with ${operator} adds 50 credits, once`, async ({ stack, openApp }) => {
    const account = await createAccount(stack);
    const page = await openApp('/account?tab=credits', { account });
    await expect(getVisibleText(page, /^0 credits$/)).toBeVisible();
    await checkScreen(page, 'credits-empty');

    await pressButton(page, 'Top up');
    const order = await submitCheckout(page, account, payerPhone);
    await expect(getVisibleText(page, approvalCode)).toBeVisible();
    await checkScreen(page, `order-pending-${operator}`);

    await answerOrder(stack, order, 'succeeded');
    await expect(page.getByRole('heading', { name: 'Success' })).toBeVisible();
    await checkScreen(page, `order-succeeded-${operator}`);
    await answerOrder(stack, order, 'succeeded');

    await pressButton(page, 'Continue');
    await expect(getVisibleText(page, 'Balance: 50')).toBeVisible();
    expect(await getOrder(account, order.id)).toMatchObject({ operator, status: 'succeeded' });
    expect(await getLedger(account)).toMatchObject({ balance: 50, items: [{ delta: 50 }] });
  });
}
