import { expect, type Page, type Route } from '@playwright/test';

import { createAccount } from '../support/accounts';
import { test } from '../support/browserTest';
import { publishListing } from '../support/listings';
import { checkScreen, getVisibleText } from '../support/screens';

const NETWORK_FAULTS = {
  fail: (route: Route) => route.abort(),
  hang: () => undefined,
};

/** The app's own files still load, as they do on a phone. */
function interceptApiRequests(page: Page, handleRequest: (route: Route) => unknown) {
  return page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType())
      ? handleRequest(route)
      : route.continue(),
  );
}

for (const [faultName, handleRequest] of Object.entries(NETWORK_FAULTS)) {
  test(`a restart shows the saved feed when all requests ${faultName}`, async ({
    stack,
    openApp,
  }) => {
    const { title } = await publishListing(await createAccount(stack));
    const page = await openApp('/');
    await expect
      .poll(() => page.evaluate(() => localStorage['luumo.cache'] ?? ''))
      .toContain(title);

    await interceptApiRequests(page, handleRequest);
    await page.reload();

    await expect(getVisibleText(page, 'Offline — showing saved results')).toBeVisible();
    await expect(page.getByRole('link', { name: title })).toBeVisible();
  });
}

test('after a first launch offline, the form gets its categories on reconnection', async ({
  openApp,
}) => {
  const page = await openApp('/health');
  await interceptApiRequests(page, NETWORK_FAULTS.fail);
  await page.goto('/publish');
  await expect(getVisibleText(page, 'choose the category when the network is back')).toBeVisible();
  await checkScreen(page, 'publish-first-launch-offline');

  await page.unrouteAll();

  await expect(page.getByRole('button', { name: 'Category, ' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit' })).toBeEnabled();
});
