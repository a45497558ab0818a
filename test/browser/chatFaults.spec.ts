import { expect, type Page } from '@playwright/test';

import { test } from '../support/browserTest';
import { createChat, getMessages, sendMessage } from '../support/chat';
import {
  getDisplayedTexts,
  getMessageList,
  sendText,
  waitForLiveStatus,
} from '../support/chatScreen';
import { pickFromGallery } from '../support/photoPicker';
import { getPushes, registerPushToken } from '../support/pushes';
import { checkScreen, getVisibleText, pressButton } from '../support/screens';
import { submitSignInCode } from '../support/signInScreen';

const RETRY_TEXT = 'Not sent — tap to retry';

async function blockSocket(page: Page) {
  await page.routeWebSocket(/socket\.io/, (client) => client.close());
  await page.reload();
}

/** Drops each frame from the server that contains `text`. */
async function dropSocketFrames(page: Page, text: string) {
  await page.routeWebSocket(/socket\.io/, (client) => {
    client.connectToServer().onMessage((frame) => {
      if (!frame.includes(text)) client.send(frame);
    });
  });
  await page.reload();
  await waitForLiveStatus(page);
}

test('a lost acknowledgement leaves one message and one push', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const pushToken = await registerPushToken(seller);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await dropSocketFrames(page, 'Text 1');

  await sendText(page, 'Text 1');

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await getDisplayedTexts(page, /^Text/)).toEqual(['Text 1']);
  expect(await getMessages(seller, conversationId)).toHaveLength(1);
  expect(await getPushes(stack, pushToken)).toHaveLength(1);
});

test('a lost event is fetched when the next one shows the gap', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await dropSocketFrames(page, 'Text 1');

  await sendMessage(seller, conversationId, 'Text 1');
  await sendMessage(seller, conversationId, 'Text 2');

  await expect.poll(() => getDisplayedTexts(page, /^Text/)).toEqual(['Text 1', 'Text 2']);
});

test('a refused message says why, and can be sent once the cause is gone', async ({
  stack,
  openApp,
}) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await waitForLiveStatus(page);
  await seller.api.put(`/conversations/${conversationId}/block`, {});

  await sendText(page, 'Text 1');
  const retryButton = page.getByRole('button', { name: `Text 1 ${RETRY_TEXT}` });
  await expect(retryButton).toContainText('You can no longer contact this person.');
  await checkScreen(page, 'conversation-refused');
  await seller.api.delete(`/me/blocks/${buyer.user.id}`);
  await retryButton.click();

  await expect.poll(() => getMessages(seller, conversationId)).toMatchObject([{ body: 'Text 1' }]);
  await expect(page.getByRole('textbox')).toBeVisible();
});

test('a refused photo does not block the messages after it', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await page.route(`${stack.url}/media`, (route) =>
    route.fulfill({ status: 400, json: { error: { code: 'upload_not_image' } } }),
  );
  await pressButton(page, 'Send a photo');
  await pickFromGallery(page);
  await expect(page.getByText(RETRY_TEXT)).toBeVisible();

  await sendText(page, 'Text 1');

  await expect.poll(() => getMessages(seller, conversationId)).toMatchObject([{ body: 'Text 1' }]);
  await expect(page.getByText(RETRY_TEXT)).toHaveCount(1);
});

test('without a socket, the order holds on a phone whose clock is two days slow', async ({
  stack,
  openApp,
}) => {
  stack.clock.advance({ days: 2 });
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(seller, conversationId, 'Text 1');
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await blockSocket(page);

  await sendText(page, 'Text 2');
  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  await sendMessage(seller, conversationId, 'Text 3');

  await expect.poll(() => getDisplayedTexts(page, /^Text/)).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

test('unsent messages and a draft survive a restart, and are retried in order', async ({
  stack,
  openApp,
}) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await blockSocket(page);
  await page.route(`${stack.url}/messages`, (route) => route.fulfill({ status: 503 }));
  await sendText(page, 'Text 1');
  await sendText(page, 'Text 2');
  await page.getByRole('textbox').fill('Half typed');
  await expect(page.getByText(RETRY_TEXT)).toHaveCount(2);

  await page.reload();
  await page.unrouteAll();
  await expect(page.getByRole('textbox')).toHaveValue('Half typed');
  await checkScreen(page, 'conversation-unsent');
  await page.getByRole('button', { name: `Text 2 ${RETRY_TEXT}` }).click();

  await expect
    .poll(() => getMessages(seller, conversationId))
    .toMatchObject([{ body: 'Text 2' }, { body: 'Text 1' }]);
});

test('after a 401, an unsent message shows only to its author', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await blockSocket(page);
  await page.route(`${stack.url}/messages`, (route) => route.fulfill({ status: 401 }));

  await sendText(page, 'Text of the buyer');
  await submitSignInCode(page, stack, seller.user.email);
  await expect(page.getByRole('heading', { name: 'Test Restaurant' })).toBeVisible();
  expect(await getDisplayedTexts(page, /^Text/)).toEqual([]);
  await sendText(page, 'Text of the seller');
  await submitSignInCode(page, stack, buyer.user.email);

  await expect(getVisibleText(page, RETRY_TEXT)).toBeVisible();
  expect(await getDisplayedTexts(page, /^Text/)).toEqual(['Text of the buyer']);
});

test('offline, messages stay readable and Send is disabled', async ({ stack, openApp }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(seller, conversationId, 'Text 1');
  const page = await openApp(`/chat/${conversationId}`, { account: buyer });
  await page.waitForFunction(() => localStorage.getItem('luumo.cache')?.includes('Text 1'));

  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await blockSocket(page);
  await page.getByRole('textbox').fill('Bonjour');

  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await expect(getMessageList(page).getByText('Text 1')).toBeVisible();
});

test('the field and Send stay visible in the space that a keyboard leaves', async ({
  stack,
  openApp,
}) => {
  const { buyer, conversationId } = await createChat(stack);
  const viewport = { width: 320, height: 290 };
  const page = await openApp(`/chat/${conversationId}`, { account: buyer, viewport });
  await page.addStyleTag({
    content: '* { font-size: 24px !important; line-height: 32px !important }',
  });

  await page.getByRole('textbox').fill('Un long message. '.repeat(30));

  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('a handshake that fails on the server is retried, and signs no one out', async ({
  stack,
  openApp,
}) => {
  const { buyer, conversationId } = await createChat(stack);
  let handshakeCount = 0;
  stack.app.context.io.use((_socket, next) => {
    handshakeCount += 1;
    next(handshakeCount === 1 ? new Error('The database is unavailable') : undefined);
  });

  await waitForLiveStatus(await openApp(`/chat/${conversationId}`, { account: buyer }));

  expect(handshakeCount).toBe(2);
});
