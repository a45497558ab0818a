import { expect } from '@playwright/test';

import { test as browserTest, type OpenApp } from '../support/browserTest';
import { createChat, sendMessage } from '../support/chat';
import { getMessageList, sendText, waitForLiveStatus } from '../support/chatScreen';
import { startCrashCollector, type CrashCollector } from '../support/crashCollector';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import { startTestStack, type TestStack } from '../support/testStack';

const PRIVATE_TEXT = 'zqprivate';
const CRASHING_TEXT = `${PRIVATE_TEXT}crash`;
const CRASH_TITLE = 'Luumo ran into a problem';

const test = browserTest.extend<{ collector: CrashCollector }>({
  collector: async ({}, provide) => {
    const collector = await startCrashCollector();
    await provide(collector);
    await collector.close();
  },
  stack: async ({ collector }, provide) => {
    const stack = await startTestStack({ WEB_DIR: 'dev/phone/dist', SENTRY_DSN: collector.dsn });
    await provide(stack);
    await stack.close();
  },
});

/** React cannot render an object, and quotes its keys in the error message. */
function corruptMessageBody(json: string) {
  return json.replaceAll(`"body":"${CRASHING_TEXT}"`, `"body":{"${CRASHING_TEXT}":1}`);
}

/** Opens a conversation that crashes whenever it shows a message with `CRASHING_TEXT`. */
async function openCorruptibleChat(stack: TestStack, openApp: OpenApp) {
  const chat = await createChat(stack);
  const page = await openApp('/', { account: chat.buyer });
  // React logs each error that a boundary catches.
  page.removeAllListeners('console');
  await page.route('**/conversations/*/messages*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: corruptMessageBody(await response.text()) });
  });
  await page.routeWebSocket(/socket\.io/, (client) => {
    client.connectToServer().onMessage((frame) => client.send(corruptMessageBody(String(frame))));
  });
  await page.goto(`/chat/${chat.conversationId}`);
  await waitForLiveStatus(page);
  return { ...chat, page };
}

test('the report of a crash in a chat holds the user id and no message text', async ({
  stack,
  openApp,
  collector,
}) => {
  const { page, buyer, seller, conversationId } = await openCorruptibleChat(stack, openApp);
  await sendText(page, PRIVATE_TEXT);
  await expect(getMessageList(page).getByText(PRIVATE_TEXT)).toBeVisible();

  await sendMessage(seller, conversationId, CRASHING_TEXT);

  await expect.poll(collector.getErrorEvents).toHaveLength(1);
  const [{ user, exception }] = collector.getErrorEvents();
  expect(user).toEqual({ id: buyer.user.id });
  expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
  for (const text of [PRIVATE_TEXT, buyer.user.email, buyer.user.displayName, buyer.token])
    expect(collector.envelopes.join()).not.toContain(text);
});

test('a crash at launch is reported', async ({ stack, openApp, collector }) => {
  const { page, seller, conversationId } = await openCorruptibleChat(stack, openApp);
  await sendMessage(seller, conversationId, CRASHING_TEXT);
  await expect.poll(collector.getErrorEvents).toHaveLength(1);

  await page.goto(`/chat/${conversationId}`);

  await expect.poll(collector.getErrorEvents).toHaveLength(2);
});

test('the crash screen leads back to a working Home', async ({ stack, openApp }) => {
  const { page, seller, listing, conversationId } = await openCorruptibleChat(stack, openApp);
  await sendMessage(seller, conversationId, CRASHING_TEXT);
  await expect(getVisibleText(page, CRASH_TITLE)).toBeVisible();
  await checkScreen(page, 'crash');

  await pressButton(page, 'Go to Home');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page).toHaveURL('/');
  await getVisibleText(page, listing.title).click();
  await expect(page).toHaveURL(`/ad/${listing.id}`);
});
