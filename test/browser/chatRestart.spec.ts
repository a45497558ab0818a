import { getConversationRoom } from '@luumo/server/realtime/rooms';
import { expect } from '@playwright/test';

import { startStack, type Stack } from '../../dev/stack';
import { test as browserTest } from '../support/browserTest';
import { createChat, getMessages } from '../support/chat';
import { getDisplayedTexts, sendText, waitForLiveStatus } from '../support/chatScreen';
import { getVisibleText } from '../support/screens';

const test = browserTest.extend<{ startInstance: (port?: string) => Promise<Stack> }>({
  /** Starts another server on the database of `stack`. */
  startInstance: async ({ stack: { databaseUrl, mediaDirectory } }, provide) => {
    const instances: Stack[] = [];
    await provide(async (port) => {
      const environment = { DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDirectory, PORT: port };
      const instance = await startStack(environment);
      instances.push(instance);
      return instance;
    });
    for (const instance of instances) await instance.close();
  },
});

test('after a server restart, the gap is fetched before "Live" shows', async ({
  stack,
  openApp,
  startInstance,
}) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const otherInstance = await startInstance();
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await waitForLiveStatus(page);
  // The route holds each catch-up request until it is removed.
  await page.route('**/messages?*', () => undefined);

  await stack.app.server.close();
  await seller.api.post(
    '/messages',
    { conversationId, kind: 'text', body: 'Text 1' },
    { baseURL: otherInstance.url },
  );
  const restarted = await startInstance(new URL(stack.url).port);

  const { rooms } = restarted.app.context.io.sockets.adapter;
  await expect.poll(() => rooms.has(getConversationRoom(conversationId))).toBe(true);
  await expect(getVisibleText(page, 'Connecting…')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await waitForLiveStatus(page);
  expect(await getDisplayedTexts(page, /^Text/)).toEqual(['Text 1']);
});

test('a message sent while the server is down is stored once after its restart', async ({
  stack,
  openApp,
  startInstance,
}) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await waitForLiveStatus(page);
  // Keeps Send enabled, as in the seconds before the app detects the outage.
  await page.route('**/health', (route) => route.fulfill());

  await stack.app.server.close();
  await sendText(page, 'Text 1');
  const retryButton = page.getByRole('button', { name: 'Not sent — tap to retry' });
  await retryButton.waitFor();
  await startInstance(new URL(stack.url).port);

  await retryButton.click();
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await getMessages(seller, conversationId)).toMatchObject([{ body: 'Text 1' }]);
});
