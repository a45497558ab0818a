import { createAdapters } from '@luumo/server/adapters/createAdapters';
import { buildApp } from '@luumo/server/app';
import { expect } from 'vitest';

import { createApiClient, getLatestCode } from '../../../dev/apiClient';
import { createAccount, generateEmail } from '../../support/accounts';
import { buyBoost } from '../../support/boosts';
import {
  connectSocket,
  createChat,
  sendMessage,
  startConversation,
  waitForEvent,
} from '../../support/chat';
import { answerOrder, getBalance, placeOrder, waitForOrderStatus } from '../../support/credits';
import { publishListing, uploadPhotos } from '../../support/listings';
import { addNotices } from '../../support/notices';
import { getPushes, registerPushToken } from '../../support/pushes';
import { test as serverTest } from '../../support/serverTest';

/** `second` is another instance with the settings of `stack`, which receives the callbacks. */
const test = serverTest.extend({
  second: [
    async ({ stack }, provide) => {
      const { settings, logger } = stack.app.context;
      const { server } = await buildApp(settings, createAdapters(settings), logger);
      await provide({ url: await server.listen({ host: '127.0.0.1', port: 0 }) });
      await server.close();
    },
    { scope: 'file' },
  ],
});

function connectAccount({ url }, session) {
  return { ...session, api: createApiClient(url, session.token) };
}

test('a seller signs in, publishes, pays and chats across two instances', async ({
  stack,
  second,
}) => {
  const email = generateEmail();
  await createApiClient(stack.url).post('/auth/otp/request', { email });
  const code = getLatestCode(stack, email);
  const { data: session } = await createApiClient(second.url).post('/auth/otp/verify', {
    email,
    code,
  });
  const sellerOnFirst = connectAccount(stack, session);
  const sellerOnSecond = connectAccount(second, session);

  const listing = await publishListing(sellerOnSecond, {
    photos: await uploadPhotos(sellerOnFirst),
  });

  const { id: orderId } = await placeOrder(sellerOnSecond);
  await answerOrder(
    stack,
    await waitForOrderStatus(sellerOnFirst, orderId, 'pending'),
    'succeeded',
  );
  await waitForOrderStatus(sellerOnSecond, orderId, 'succeeded');
  await buyBoost(sellerOnFirst, listing, ['priority']);
  expect(await getBalance(sellerOnSecond)).toBe(40);

  const buyer = await createAccount(stack);
  const conversation = await startConversation(buyer, listing.id);
  const delivery = waitForEvent(await connectSocket(second, session), 'message:new');
  const message = await sendMessage(buyer, conversation.id);
  expect(await delivery).toEqual(message);
});

test('a message too large for NOTIFY reaches the other instance', async ({ stack, second }) => {
  const { buyer, seller, conversationId } = await createChat(stack);
  const delivery = waitForEvent(await connectSocket(second, seller), 'message:new');
  const message = await sendMessage(buyer, conversationId, '🌽'.repeat(2000));
  expect(await delivery).toEqual(message);
});

test('each job runs once', async ({ stack, second }) => {
  const account = connectAccount(second, await createAccount(stack));
  const token = await registerPushToken(account);
  await addNotices(stack, account, {}, 100);
  const noticeIds = (await getPushes(stack, token)).map(({ data }) => data.noticeId);
  expect([noticeIds.length, new Set(noticeIds).size]).toEqual([100, 100]);
});

test('a rate limit counts simultaneous requests to both instances', async ({ stack, second }) => {
  const email = generateEmail();
  const responses = await Promise.all(
    Array.from({ length: 8 }, (_value, index) =>
      createApiClient([stack, second][index % 2].url).post(
        '/auth/otp/request',
        { email },
        { validateStatus: null },
      ),
    ),
  );
  expect(responses.filter(({ status }) => status === 429)).toHaveLength(3);
});

test('signing out closes the socket on the other instance', async ({ stack, second }) => {
  const account = await createAccount(stack);
  const socket = await connectSocket(second, account);
  await account.api.delete('/auth/session');
  await expect.poll(() => socket.connected).toBe(false);
});
