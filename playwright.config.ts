import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS } from './dev/chromium';

export default defineConfig({
  testDir: 'test',
  testMatch: ['acceptance/**/*.spec.ts', 'browser/**/*.spec.ts'],
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_OPTIONS,
    viewport: { width: 360, height: 800 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
