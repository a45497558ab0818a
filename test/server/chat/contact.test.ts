import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { agreeOffer, createChat, getConversation } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';
import type { TestStack } from '../../support/testStack';

async function createCallableChat(stack: TestStack) {
  const chat = await createChat(stack);
  const phone = await verifyPhone(stack, chat.seller);
  return { ...chat, phone, path: `/listings/${chat.listing.id}/contact` };
}

test('a seller without a verified phone has no number, even with WhatsApp on', async ({
  stack,
}) => {
  const { seller, buyer, listing } = await createChat(stack);
  await seller.api.patch('/me', { whatsappOptIn: true });
  const { data } = await buyer.api.get(`/listings/${listing.id}/contact`);
  expect(data).toEqual({ phone: null, whatsapp: null });
});

test('WhatsApp requires the seller’s opt-in', async ({ stack }) => {
  const { seller, buyer, phone, path } = await createCallableChat(stack);
  expect((await buyer.api.get(path)).data).toEqual({ phone, whatsapp: null });
  await seller.api.patch('/me', { whatsappOptIn: true });
  expect((await buyer.api.get(path)).data).toEqual({ phone, whatsapp: phone });
});

test('a visitor gets no number', async ({ stack }) => {
  const { path } = await createCallableChat(stack);
  expect((await getFailure(createApiClient(stack.url).get(path))).status).toBe(401);
});

test('a sold listing gives the number only to a buyer with a conversation', async ({ stack }) => {
  const { seller, buyer, listing, phone, path } = await createCallableChat(stack);
  const stranger = await createAccount(stack);
  await seller.api.patch(`/listings/${listing.id}`, { status: 'sold' });
  expect((await buyer.api.get(path)).data.phone).toBe(phone);
  expect((await getFailure(stranger.api.get(path))).code).toBe('listing_closed');
});

test('an accepted offer does not put the number in the conversation', async ({ stack }) => {
  const { seller, buyer, listing, conversationId, phone } = await createCallableChat(stack);
  await agreeOffer(buyer, seller, listing.id);
  const conversation = await getConversation(buyer, conversationId);
  expect(conversation.counterpart.canCall).toBe(true);
  expect(JSON.stringify(conversation)).not.toContain(phone);
});

test('the 101st number in a day is refused', async ({ stack }) => {
  const { buyer, path } = await createCallableChat(stack);
  for (let index = 0; index < 100; index += 1) await buyer.api.get(path);
  const failure = await getFailure(buyer.api.get(path));
  expect(failure).toMatchObject({ status: 429, code: 'limit_contacts' });
});
