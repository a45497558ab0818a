import { expect, type Page } from '@playwright/test';

import { pressButton } from './screens';

export function waitForLiveStatus(page: Page) {
  return expect(page.getByRole('status').filter({ hasText: /^(Live|En direct)$/ })).toBeVisible();
}

export function getMessageList(page: Page) {
  return page.getByRole('log');
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Your message' }).fill(text);
  await pressButton(page, 'Send');
}

/** The matching texts from the top of the screen down. The list's document order is inverted. */
export function getDisplayedTexts(page: Page, pattern: RegExp) {
  return getMessageList(page)
    .getByText(pattern)
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map(({ textContent }) => textContent),
    );
}

/** In a browser, React Native's AppState follows the document's visibility. */
export function setAppVisibility(page: Page, visibilityState: 'visible' | 'hidden') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}
