import { randomUUID } from 'node:crypto';

import { disconnectEndedSessions } from '@luumo/server/realtime/authentication';
import { expect, onTestFinished } from 'vitest';

import { startStack } from '../../../dev/stack';
import { createAccount } from '../../support/accounts';
import {
  connectSocket,
  createChat,
  getMessages,
  recordEvents,
  sendMessage,
  waitForEvent,
} from '../../support/chat';
import { getPushes, registerPushToken } from '../../support/pushes';
import { test } from '../../support/serverTest';

function buildText(conversationId: string, body = 'Bonjour') {
  return { id: randomUUID(), conversationId, kind: 'text', body };
}

test.for([undefined, 'unknown', { value: 1 }])('token %j is refused', async (token, { stack }) => {
  await expect(connectSocket(stack, { token })).rejects.toMatchObject({
    data: { error: { code: 'unauthenticated' } },
  });
});

test('a database fault in the handshake is not reported as a bad token', async ({ stack }) => {
  const account = await createAccount(stack);
  const { pool } = stack.app.context;
  await pool.query('ALTER TABLE sessions RENAME TO unavailable_sessions');
  onTestFinished(async () => {
    await pool.query('ALTER TABLE unavailable_sessions RENAME TO sessions');
  });
  await expect(connectSocket(stack, account)).rejects.toMatchObject({
    data: { error: { code: 'internal_error' } },
  });
});

test('a joined recipient receives a repeated message once', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const sellerSocket = await connectSocket(stack, seller);
  const buyerSocket = await connectSocket(stack, buyer);
  await sellerSocket.emitWithAck('conversation:join', { conversationId });
  const received = recordEvents(sellerSocket, 'message:new');

  const text = buildText(conversationId);
  const first = await buyerSocket.emitWithAck('message:send', text);
  await buyerSocket.emitWithAck('message:send', text);
  const second = await sendMessage(buyer, conversationId);

  await expect.poll(() => received, { timeout: 10_000 }).toContainEqual(second);
  expect(received).toEqual([first, second]);
});

test('the HTTP fallback after a lost acknowledgement gives one message and one push', async ({
  stack,
}) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const token = await registerPushToken(seller);
  const socket = await connectSocket(stack, buyer);
  const text = buildText(conversationId);

  socket.emit('message:send', text);
  await waitForEvent(socket, 'message:new');
  await buyer.api.post('/messages', text);

  expect(await getMessages(seller, conversationId)).toMatchObject([{ id: text.id }]);
  expect(await getPushes(stack, token)).toHaveLength(1);
});

test('a burst of messages on one socket is stored in the order sent', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const socket = await connectSocket(stack, buyer);
  const expectedSequences = Array.from({ length: 40 }, (_, index) => index + 1);

  const messages = await Promise.all(
    expectedSequences.map(() => socket.emitWithAck('message:send', buildText(conversationId))),
  );

  expect(messages.map(({ sequence }) => sequence)).toEqual(expectedSequences);
});

test('a recipient whose socket lingers still gets the push', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const token = await registerPushToken(seller);
  await (await connectSocket(stack, seller)).emitWithAck('conversation:join', { conversationId });
  await sendMessage(buyer, conversationId);
  expect(await getPushes(stack, token)).toHaveLength(1);
});

test('the sender is told when a message is read', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const socket = await connectSocket(stack, buyer);
  await socket.emitWithAck('conversation:join', { conversationId });
  await sendMessage(buyer, conversationId);
  const receipt = waitForEvent(socket, 'message:read');

  await seller.api.post(`/conversations/${conversationId}/read`, { sequence: 1 });

  expect(await receipt).toEqual({ conversationId, readerId: seller.user.id, sequence: 1 });
});

test('a message reaches a socket on another instance', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { databaseUrl, mediaDirectory } = stack;
  const otherStack = await startStack({ DATABASE_URL: databaseUrl, MEDIA_DIR: mediaDirectory });
  onTestFinished(() => otherStack.close());
  const received = waitForEvent(await connectSocket(otherStack, seller), 'message:new');

  const message = await sendMessage(buyer, conversationId);

  expect(await received).toEqual(message);
});

test('each bad event is refused, and the connection stays up', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { conversationId: foreignId } = await createChat(stack);
  const socket = await connectSocket(stack, buyer);
  const cases: [eventName: string, args: unknown[], expectedCode: string][] = [
    ['conversation:join', [], 'validation_failed'],
    ['conversation:join', [{ conversationId: 7 }], 'validation_failed'],
    ['conversation:join', [{ conversationId: foreignId }], 'not_found'],
    ['message:send', [null], 'validation_failed'],
    ['message:send', ['text', 'extra'], 'validation_failed'],
    ['message:send', [Buffer.from('bytes')], 'validation_failed'],
    ['message:send', [{ conversationId, kind: 'video' }], 'validation_failed'],
    ['message:send', [buildText(conversationId, '')], 'validation_failed'],
    ['message:send', [buildText(conversationId, 'a'.repeat(100_000))], 'body_too_large'],
    ['message:send', [buildText(foreignId)], 'not_found'],
    ['constructor', [{}], 'bad_request'],
  ];

  for (const [eventName, args, code] of cases) {
    const { error } = await socket.emitWithAck(eventName, ...args);
    expect(error).toMatchObject({ code, message: expect.any(String) });
  }

  const message = await socket.emitWithAck('message:send', buildText(conversationId));
  expect(message).toMatchObject({ sequence: 1 });
});

test('an event without an acknowledgement function leaves the connection up', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const socket = await connectSocket(stack, buyer);
  socket.emit('message:send');
  socket.emit('error', 'text');
  socket.emit('conversation:join', { conversationId }, 'not a function');
  expect(await socket.emitWithAck('conversation:join', { conversationId })).toEqual({ ok: true });
});

test('signing out closes the session’s sockets', async ({ stack }) => {
  const account = await createAccount(stack);
  const reason = waitForEvent(await connectSocket(stack, account), 'disconnect');
  await account.api.delete('/auth/session');
  expect(await reason).toBe('io server disconnect');
});

test('an expired session cannot send on its open socket', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const socket = await connectSocket(stack, buyer);
  stack.clock.advance({ days: 181 });
  const { error } = await socket.emitWithAck('message:send', buildText(conversationId));
  expect(error.code).toBe('unauthenticated');
});

test('an instance closes the idle socket of an expired session', async ({ stack }) => {
  const socket = await connectSocket(stack, await createAccount(stack));
  const reason = waitForEvent(socket, 'disconnect');
  stack.clock.advance({ days: 181 });
  await disconnectEndedSessions(stack.app.context);
  expect(await reason).toBe('io server disconnect');
});
