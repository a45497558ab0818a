import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import {
  createChat,
  getConversation,
  getMessages,
  sendMessage,
  startConversation,
} from '../../support/chat';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { test } from '../../support/serverTest';

test('simultaneous starts give a buyer one conversation about a listing', async ({ stack }) => {
  const listing = await publishListing(await createAccount(stack));
  const buyer = await createAccount(stack);
  const [first, second] = await Promise.all([
    startConversation(buyer, listing.id),
    startConversation(buyer, listing.id),
  ]);
  expect(second.id).toBe(first.id);
});

test('another user’s conversation id is refused', async ({ stack }) => {
  const { listing, conversationId } = await createChat(stack);
  const { api } = await createAccount(stack);
  const request = api.post('/conversations', { id: conversationId, listingId: listing.id });
  expect(await getFailure(request)).toMatchObject({ status: 409, code: 'id_conflict' });
});

test('a seller cannot chat about their own listing', async ({ stack }) => {
  const { seller, listing } = await createChat(stack);
  expect((await getFailure(startConversation(seller, listing.id))).code).toBe('own_listing');
});

test('an unknown listing starts no conversation', async ({ stack }) => {
  const buyer = await createAccount(stack);
  expect((await getFailure(startConversation(buyer, randomUUID()))).status).toBe(404);
});

test('a stranger gets 404 from every route of a conversation', async ({ stack }) => {
  const { conversationId } = await createChat(stack);
  const stranger = await createAccount(stack);
  const failures = await Promise.all(
    [
      getConversation(stranger, conversationId),
      getMessages(stranger, conversationId),
      sendMessage(stranger, conversationId),
      stranger.api.post(`/conversations/${conversationId}/read`, { sequence: 1 }),
      stranger.api.put(`/conversations/${conversationId}/block`, {}),
    ].map(getFailure),
  );
  expect(failures.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test('a conversation enters the seller’s inbox with its first message', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  expect((await seller.api.get('/conversations')).data.items).toEqual([]);

  await sendMessage(buyer, conversationId, 'Bonjour');

  expect((await seller.api.get('/conversations')).data.items).toMatchObject([
    { counterpart: { name: 'Test Restaurant' }, lastMessage: { body: 'Bonjour' }, unreadCount: 1 },
  ]);
});

test('a buyer who writes counts once among the listing’s contacts', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendMessage(buyer, conversationId);
  await sendMessage(buyer, conversationId);
  expect((await seller.api.get('/me/listings')).data.items).toMatchObject([{ contactCount: 1 }]);
});

test('the inbox pages through every conversation, latest activity first', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const photos = await uploadPhotos(seller);
  const laterIds: string[] = [];
  for (let index = 0; index < 22; index += 1) {
    const listing = await publishListing(seller, { photos });
    laterIds.unshift((await startConversation(buyer, listing.id)).id);
  }
  await sendMessage(buyer, conversationId);

  const { data: first } = await buyer.api.get('/conversations');
  const { data: second } = await buyer.api.get(`/conversations?cursor=${first.nextCursor}`);

  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect(ids).toEqual([conversationId, ...laterIds]);
});

test('the inbox can be filtered by listing', async ({ stack }) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  await startConversation(buyer, (await publishListing(seller)).id);
  const { data } = await buyer.api.get(`/conversations?listingId=${listing.id}`);
  expect(data.items).toMatchObject([{ id: conversationId }]);
});

test('a sold listing starts no new conversation', async ({ stack }) => {
  const { seller, listing } = await createChat(stack);
  await seller.api.patch(`/listings/${listing.id}`, { status: 'sold' });
  const request = startConversation(await createAccount(stack), listing.id);
  expect((await getFailure(request)).code).toBe('listing_closed');
});

test('a sold listing reopens an existing conversation for delivery talk', async ({ stack }) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  await seller.api.patch(`/listings/${listing.id}`, { status: 'sold' });
  const { id } = await startConversation(buyer, listing.id);
  expect(await sendMessage(buyer, id)).toMatchObject({ conversationId });
});

test('an expired listing starts no new conversation, even before the sweep', async ({ stack }) => {
  const { listing } = await createChat(stack);
  stack.clock.advance({ days: 31 });
  const request = startConversation(await createAccount(stack), listing.id);
  expect((await getFailure(request)).code).toBe('listing_closed');
});

test('a deleted listing leaves a read-only conversation under its title', async ({ stack }) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  await seller.api.delete(`/listings/${listing.id}`);
  expect(await getConversation(buyer, conversationId)).toMatchObject({
    listing: null,
    listingTitle: listing.title,
    readOnlyReason: 'chat_listing_deleted',
  });
  expect((await getFailure(sendMessage(buyer, conversationId))).code).toBe('chat_listing_deleted');
});

test('a seller appears under the profile that owns the listing', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { data: business } = await seller.api.post('/profiles', {
    kind: 'business',
    name: 'Test Cooperative',
    businessType: 'cooperative',
    region: 'west',
  });
  await seller.api.patch('/me', { activeProfileId: business.id });

  const { counterpart } = await startConversation(buyer, (await publishListing(seller)).id);

  expect(counterpart.name).toBe('Test Cooperative');
  expect((await getConversation(buyer, conversationId)).counterpart.name).toBe('Test Farm');
});
