import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import {
  answerOffer,
  createChat,
  getConversation,
  getMessages,
  sendOffer,
} from '../../support/chat';
import { getFailure } from '../../support/failures';
import { getPushes, registerPushToken } from '../../support/pushes';
import { test } from '../../support/serverTest';

test('an offer takes a price as people type it', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const offer = await sendOffer(buyer, conversationId, '12 000 FCFA', 10);
  expect(offer).toMatchObject({ offerXaf: 12000, offerQuantity: 10, offerStatus: 'open' });
});

test.for([0, 100_000_001, '15,5'])('an offer of %s is refused', async (offerXaf, { stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { fields } = await getFailure(sendOffer(buyer, conversationId, offerXaf));
  expect(fields).toHaveProperty('offerXaf');
});

test('a counter-offer replaces the open offer', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await sendOffer(buyer, conversationId, 12000);
  await sendOffer(seller, conversationId, 13500);
  expect(await getMessages(buyer, conversationId)).toMatchObject([
    { offerXaf: 13500, offerStatus: 'open' },
    { offerXaf: 12000, offerStatus: 'replaced' },
  ]);
});

test('simultaneous offers leave one open', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  await Promise.all([buyer, seller, buyer].map((sender) => sendOffer(sender, conversationId)));
  const offers = await getMessages(buyer, conversationId);
  expect(offers.map(({ offerStatus }) => offerStatus)).toEqual(['open', 'replaced', 'replaced']);
});

test('a replaced offer cannot be accepted', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { id } = await sendOffer(buyer, conversationId, 14000);
  await sendOffer(buyer, conversationId, 12000);
  expect((await getFailure(answerOffer(seller, id, 'accepted'))).code).toBe('offer_not_open');
});

test('an acceptance records the agreed terms', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { id } = await sendOffer(buyer, conversationId, 12000, 10);
  await answerOffer(seller, id, 'accepted');
  expect(await getConversation(buyer, conversationId)).toMatchObject({
    hasAcceptedOffer: true,
    lastMessage: { answeredOfferId: id, offerStatus: 'accepted', offerQuantity: 10 },
  });
});

test('a repeated answer gives the first result and one push', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const token = await registerPushToken(buyer);
  const { id } = await sendOffer(buyer, conversationId);
  const [first, second] = await Promise.all([
    answerOffer(seller, id, 'accepted'),
    answerOffer(seller, id, 'accepted'),
  ]);
  expect(second).toEqual(first);
  expect(await getPushes(stack, token)).toHaveLength(1);
});

test('a declined offer cannot be accepted afterwards', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { id } = await sendOffer(buyer, conversationId);
  await answerOffer(seller, id, 'declined');
  expect((await getFailure(answerOffer(seller, id, 'accepted'))).code).toBe('offer_not_open');
});

test('no one accepts their own offer', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { id } = await sendOffer(buyer, conversationId);
  expect((await getFailure(answerOffer(buyer, id, 'accepted'))).code).toBe('own_offer');
});

test('a stranger cannot answer an offer', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { id } = await sendOffer(buyer, conversationId);
  const stranger = await createAccount(stack);
  expect((await getFailure(answerOffer(stranger, id, 'accepted'))).status).toBe(404);
});

test('editing the listing’s unit does not change an earlier offer', async ({ stack }) => {
  const { seller, buyer, listing, conversationId } = await createChat(stack);
  await sendOffer(buyer, conversationId);
  await seller.api.patch(`/listings/${listing.id}`, { unit: 'kg' });
  expect(await getMessages(buyer, conversationId)).toMatchObject([{ offerUnit: 'bag' }]);
});
