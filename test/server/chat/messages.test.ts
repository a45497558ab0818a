import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createChat, getMessages, sendMessage } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { getPushes, registerPushToken } from '../../support/pushes';
import { test } from '../../support/serverTest';

test('simultaneous messages from both sides get sequences without gaps', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const senders = [seller, buyer, seller, buyer, seller, buyer];
  await Promise.all(senders.map((sender) => sendMessage(sender, conversationId)));
  const messages = await getMessages(buyer, conversationId);
  expect(messages.map(({ sequence }) => sequence)).toEqual([6, 5, 4, 3, 2, 1]);
});

test('history pages through every message once while new ones arrive', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const path = `/conversations/${conversationId}/messages`;
  for (let index = 0; index < 23; index += 1) await sendMessage(buyer, conversationId);

  const { data: first } = await buyer.api.get(path);
  await sendMessage(buyer, conversationId);
  const { data: second } = await buyer.api.get(`${path}?cursor=${first.nextCursor}`);

  expect(first.items).toHaveLength(20);
  expect(second).toMatchObject({
    items: [{ sequence: 3 }, { sequence: 2 }, { sequence: 1 }],
    nextCursor: null,
  });
});

test('`after` returns only the messages that a client missed', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  for (const body of ['un', 'deux', 'trois']) await sendMessage(buyer, conversationId, body);
  const { data } = await buyer.api.get(`/conversations/${conversationId}/messages?after=1`);
  expect(data).toMatchObject({ items: [{ body: 'trois' }, { body: 'deux' }], nextCursor: null });
});

test.for(['abc', '-1', '1.5', '99999999999'])('cursor %s is refused', async (cursor, { stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const request = buyer.api.get(`/conversations/${conversationId}/messages?cursor=${cursor}`);
  expect((await getFailure(request)).status).toBe(400);
});

test('another user’s message id is refused', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const message = { id: randomUUID(), conversationId, kind: 'text', body: 'Bonjour' };
  await buyer.api.post('/messages', message);
  expect((await getFailure(seller.api.post('/messages', message))).code).toBe('id_conflict');
});

test.for([
  { body: ' \n\u0000 ', code: 'message_empty' },
  { body: 'a'.repeat(2001), code: 'text_too_long' },
])('an invalid body is refused with $code', async ({ body, code }, { stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { fields } = await getFailure(sendMessage(buyer, conversationId, body));
  expect(fields).toEqual({ body: code });
});

test('the 61st message in a minute is refused', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  for (let index = 0; index < 60; index += 1) await sendMessage(buyer, conversationId);
  const failure = await getFailure(sendMessage(buyer, conversationId));
  expect(failure).toMatchObject({ status: 429, code: 'limit_messages' });
});

test('each message gives the recipient one push, without its text', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const token = await registerPushToken(seller);
  await sendMessage(buyer, conversationId, 'Rendez-vous au marché');
  await sendMessage(buyer, conversationId, 'Rendez-vous à midi');
  const pushes = await getPushes(stack, token);
  expect(pushes).toHaveLength(2);
  expect(JSON.stringify(pushes)).not.toContain('Rendez-vous');
});

test('reading up to a sequence leaves later messages unread', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId);
  await sendMessage(buyer, conversationId);

  await seller.api.post(`/conversations/${conversationId}/read`, { sequence: 1 });

  expect((await seller.api.get('/conversations/unread-count')).data).toEqual({ unreadCount: 1 });
  expect(await getMessages(buyer, conversationId)).toMatchObject([
    { readAt: null },
    { readAt: expect.any(String) },
  ]);
});

test('simultaneous reads past the end do not hide a later message', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId);
  const markRead = () => seller.api.post(`/conversations/${conversationId}/read`, { sequence: 9 });
  await Promise.all([markRead(), markRead()]);

  await sendMessage(buyer, conversationId);

  expect((await seller.api.get('/conversations/unread-count')).data).toEqual({ unreadCount: 1 });
});

test('reading a conversation marks its notice as read', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId);
  await seller.api.post(`/conversations/${conversationId}/read`, { sequence: 1 });
  const { data } = await seller.api.get('/notices');
  expect(data.items).toMatchObject([{ readAt: expect.any(String) }]);
});
