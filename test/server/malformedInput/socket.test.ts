import { expect } from 'vitest';

import { connectSocket, createChat, waitForEvent } from '../../support/chat';
import { uploadPhotos } from '../../support/listings';
import { test } from '../../support/serverTest';
import { HOSTILE_VALUES } from './hostileValues';

const DEEP_JSON = '['.repeat(100_000) + ']'.repeat(100_000);

test('every hostile payload is acknowledged, never with a server error', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const [storageKey] = await uploadPhotos(buyer);
  const validEvents = [
    ['conversation:join', { conversationId }],
    ['message:send', { conversationId, id: undefined, kind: 'text', body: 'Bonjour' }],
    ['message:send', { conversationId, kind: 'photo', storageKey }],
    ['message:send', { conversationId, kind: 'offer', offerXaf: 9000, offerQuantity: 2 }],
  ];
  const socket = await connectSocket(stack, buyer);

  for (const [eventName, validPayload] of validEvents) {
    const payloads = HOSTILE_VALUES.flatMap((value) => [
      value,
      ...Object.keys(validPayload).map((field) => ({ ...validPayload, [field]: value })),
    ]);
    for (const payload of [...payloads, Buffer.alloc(100), 'a'.repeat(70_000)]) {
      const { error } = await socket.emitWithAck(eventName, payload);
      expect(error?.code, JSON.stringify(payload)).not.toBe('internal_error');
    }
  }
});

test('a hostile token is refused as unauthenticated', async ({ stack }) => {
  for (const token of HOSTILE_VALUES) {
    await expect(connectSocket(stack, { token })).rejects.toMatchObject({
      data: { error: { code: 'unauthenticated' } },
    });
  }
});

test.for([
  ['an unknown type', '9'],
  ['broken JSON', '2["message:send",{'],
  ['an object as the event name', '2[{"toString":1}]'],
  ['a reserved event name', '2["disconnect"]'],
  ['the event name error', '2["error",{}]'],
  ['deep JSON', `21["message:send",${DEEP_JSON}]`],
  ['a missing attachment', '51-["message:send",{"_placeholder":true,"num":7}]'],
  ['2 MB', `2["message:send","${'a'.repeat(2_000_000)}"]`],
])('the server still accepts sockets after a packet with %s', async ([, packet], { stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const hostileSocket = await connectSocket(stack, buyer);
  hostileSocket.io.engine.send(packet);
  await Promise.any([
    hostileSocket.emitWithAck('conversation:join', { conversationId }),
    waitForEvent(hostileSocket, 'disconnect'),
  ]);

  const socket = await connectSocket(stack, buyer);
  expect(await socket.emitWithAck('conversation:join', { conversationId })).toEqual({ ok: true });
});
