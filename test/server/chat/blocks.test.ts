import { expect } from 'vitest';

import { createChat, sendMessage, startConversation } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { publishListing } from '../../support/listings';
import { verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function createBlockedChat(stack: TestStack, blocker: 'seller' | 'buyer' = 'seller') {
  const chat = await createChat(stack);
  await chat[blocker].api.put(`/conversations/${chat.conversationId}/block`, {});
  return chat;
}

test('a block stops messages in both directions', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createBlockedChat(stack);
  expect((await getFailure(sendMessage(buyer, conversationId))).code).toBe('blocked_by_user');
  expect((await getFailure(sendMessage(seller, conversationId))).code).toBe('blocked_by_you');
});

test('a blocked buyer cannot start a conversation on another listing', async ({ stack }) => {
  const { seller, buyer } = await createBlockedChat(stack);
  const { id } = await publishListing(seller);
  expect((await getFailure(startConversation(buyer, id))).code).toBe('blocked_by_user');
});

test.for(['seller', 'buyer'] as const)(
  'a block by the %s withholds the number',
  async (blocker, { stack }) => {
    const { seller, buyer, listing } = await createBlockedChat(stack, blocker);
    await verifyPhone(stack, seller);
    expect((await getFailure(buyer.api.get(`/listings/${listing.id}/contact`))).status).toBe(403);
  },
);

test('only the blocker’s list shows a block', async ({ stack }) => {
  const { seller, buyer } = await createBlockedChat(stack);
  const { data } = await seller.api.get('/me/blocks');
  expect(data.items).toMatchObject([{ id: buyer.user.id, name: 'Test Restaurant' }]);
  expect((await buyer.api.get('/me/blocks')).data.items).toEqual([]);
});

test('unblocking lets messages through again', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createBlockedChat(stack);
  await seller.api.delete(`/me/blocks/${buyer.user.id}`);
  expect(await sendMessage(buyer, conversationId)).toMatchObject({ sequence: 1 });
});

test('the blocked user cannot lift the block', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createBlockedChat(stack);
  await buyer.api.delete(`/me/blocks/${seller.user.id}`);
  expect((await getFailure(sendMessage(buyer, conversationId))).code).toBe('blocked_by_user');
});
