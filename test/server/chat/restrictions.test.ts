import { expect } from 'vitest';

import {
  connectSocket,
  createChat,
  getConversation,
  getMessages,
  sendMessage,
} from '../../support/chat';
import { getFailure } from '../../support/failures';
import { reportListing, suspendAccount } from '../../support/moderation';
import { verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';

test('a hidden listing’s conversation is read-only for both sides', async ({ stack }) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId);
  await reportListing(stack, listing.id, 3);
  for (const account of [seller, buyer]) {
    const { code } = await getFailure(sendMessage(account, conversationId));
    expect(code).toBe('chat_listing_hidden');
    expect(await getMessages(account, conversationId)).toHaveLength(1);
  }
});

test('a suspended user reads, but cannot send on a socket that was open', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId);
  const socket = await connectSocket(stack, buyer);
  await suspendAccount(stack, buyer);

  const text = { conversationId, kind: 'text', body: 'Bonjour' };
  const { error } = await socket.emitWithAck('message:send', text);

  expect(error.code).toBe('account_suspended');
  expect(await getMessages(buyer, conversationId)).toHaveLength(1);
});

test('a suspended seller’s number is withheld', async ({ stack }) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  await verifyPhone(stack, seller);
  await suspendAccount(stack, seller);
  expect((await getConversation(buyer, conversationId)).counterpart.canCall).toBe(false);
  expect((await getFailure(buyer.api.get(`/listings/${listing.id}/contact`))).status).toBe(404);
});
