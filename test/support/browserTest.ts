import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { Account } from '../../dev/apiClient';
import { startTestStack, type TestStack } from './testStack';

interface AppOptions extends BrowserContextOptions {
  /** Opens the app with this account's session, which came from a real sign-in. */
  account?: Account;
}

export type OpenApp = (path: string, options?: AppOptions) => Promise<Page>;

// Chromium logs these for every failed request, including the ones that a test provokes.
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to/;

function buildStorageState(origin: string, { token, user }: Account) {
  const localStorage = [
    { name: 'luumo.token', value: token },
    { name: 'luumo.user', value: JSON.stringify(user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Each test has its own stack, and fails on any error or warning in a browser console. */
export const test = baseTest.extend<{ stack: TestStack; openApp: OpenApp }>({
  stack: async ({}, provide) => {
    const stack = await startTestStack({ WEB_DIR: 'dev/phone/dist' });
    await provide(stack);
    await stack.close();
  },

  openApp: async ({ browser, stack }, provide) => {
    const pages: Page[] = [];
    const consoleProblems: string[] = [];
    await provide(async (path, { account, ...options } = {}) => {
      const storageState = account && buildStorageState(stack.url, account);
      const context = await browser.newContext({ baseURL: stack.url, storageState, ...options });
      const page = await context.newPage();
      page.on('pageerror', (error) => consoleProblems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !NETWORK_LOG_PATTERN.test(message.text()))
          consoleProblems.push(message.text());
      });
      pages.push(page);
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(consoleProblems).toEqual([]);
  },
});
