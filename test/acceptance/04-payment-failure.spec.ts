import { OPERATORS } from '@luumo/contract/orders';
import { expect } from '@playwright/test';

import { test } from '../support/browserTest';
import { waitForApprovalRequest } from '../support/checkoutScreen';
import { answerOrder, createPendingOrder, getLedger, getOrder } from '../support/credits';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';

for (const operator of OPERATORS) {
  test(`4. a payment that ${operator} reports as failed adds nothing and offers Retry`, async ({
    stack,
    openApp,
  }) => {
    const { account, order } = await createPendingOrder(stack, operator);
    const page = await openApp(`/my/order/${order.id}`, { account });
    await waitForApprovalRequest(page, account);

    await answerOrder(stack, order, 'failed');

    await expect(page.getByRole('heading', { name: 'Failed' })).toBeVisible();
    await expect(getVisibleText(page, 'The payment was declined on the phone.')).toBeVisible();
    await checkScreen(page, `order-failed-${operator}`);
    expect((await getOrder(account, order.id)).status).toBe('failed');
    expect(await getLedger(account)).toMatchObject({ balance: 0, items: [] });

    await pressButton(page, 'Retry');
    const newOrder = await waitForApprovalRequest(page, account);
    expect(newOrder).toMatchObject({ operator, payerPhone: order.payerPhone, status: 'pending' });
    expect(newOrder.id).not.toBe(order.id);
  });
}
