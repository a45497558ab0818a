import { test as baseTest } from 'vitest';

import { startTestStack, type TestStack } from './testStack';

/** The tests of one file share a stack, so each test creates the accounts that it needs. */
export const test = baseTest.extend<{ stack: TestStack }>({
  stack: [
    async ({}, provide) => {
      const stack = await startTestStack();
      await provide(stack);
      await stack.close();
    },
    { scope: 'file' },
  ],
});
