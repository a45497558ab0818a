import { differenceInHours } from 'date-fns/differenceInHours';
import { expect } from 'vitest';

import { signInByEmail } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { createLiveBanner } from '../../support/banners';
import { connectSocket, createChat, getMessages, sendMessage } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import {
  createReportedListing,
  decideTarget,
  getAllItems,
  suspendAccount,
  undoLatestAction,
} from '../../support/moderation';
import { listNotices } from '../../support/notices';
import { test } from '../../support/serverTest';
import { getListing, getUser } from './queries';

async function getItemIds(account, path) {
  return (await getAllItems(account, path)).map(({ id }) => id);
}

test('a suspended user cannot publish with an existing session', async ({ stack }) => {
  const seller = await createAccount(stack);
  const photos = await uploadPhotos(seller);
  await suspendAccount(stack, seller);
  expect((await getFailure(publishListing(seller, { photos }))).code).toBe('account_suspended');
});

test('a suspension applies to a socket that is already open', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const socket = await connectSocket(stack, buyer);
  await suspendAccount(stack, buyer);
  const message = { conversationId, kind: 'text', body: 'Bonjour' };
  const { error } = await socket.emitWithAck('message:send', message);
  expect(error.code).toBe('account_suspended');
});

test('a suspended user can still read their chats', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { id } = await sendMessage(buyer, conversationId);
  await suspendAccount(stack, buyer);
  expect(await getMessages(buyer, conversationId)).toMatchObject([{ id }]);
});

test('a suspended user is told the reason', async ({ stack }) => {
  const seller = await createAccount(stack);
  await suspendAccount(stack, seller);
  expect((await seller.api.get('/me/suspension')).data).toEqual({ reason: 'fraud' });
  expect(await listNotices(seller, 'en')).toMatchObject([{ title: 'Your account is suspended' }]);
});

test('a suspended user’s listings and banners leave public view', async ({ stack }) => {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller);
  const banner = await createLiveBanner(stack, seller);
  const moderator = await suspendAccount(stack, seller);
  expect(await getItemIds(moderator, '/listings')).not.toContain(listing.id);
  expect(await getItemIds(moderator, '/banners')).not.toContain(banner.id);
});

test('lifting a suspension brings a listing back with the days it lost', async ({ stack }) => {
  const seller = await createAccount(stack);
  const listing = await publishListing(seller);
  const moderator = await suspendAccount(stack, seller);
  await stack.advanceTime({ days: 35 });

  await undoLatestAction(moderator, seller.user.id);

  expect(await getItemIds(moderator, '/listings')).toContain(listing.id);
  const { expiresAt } = await getListing(seller, listing.id);
  expect(differenceInHours(expiresAt, listing.expiresAt)).toBe(35 * 24);
});

test('lifting a suspension runs a banner for its remaining days', async ({ stack }) => {
  const seller = await createAccount(stack);
  const banner = await createLiveBanner(stack, seller);
  await stack.advanceTime({ days: 2 });
  const moderator = await suspendAccount(stack, seller);
  await stack.advanceTime({ days: 10 });

  await undoLatestAction(moderator, seller.user.id);

  await stack.advanceTime({ days: 4, hours: 23 });
  expect(await getItemIds(moderator, '/banners')).toContain(banner.id);
  await stack.advanceTime({ hours: 1 });
  expect(await getItemIds(moderator, '/banners')).not.toContain(banner.id);
});

test('days under both a hiding and a suspension are given back once', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack, 3);
  await stack.advanceTime({ days: 1 });
  await suspendAccount(stack, seller);
  await stack.advanceTime({ days: 2 });
  await decideTarget(moderator, listing.id, 'dismiss');
  await stack.advanceTime({ days: 4 });
  await undoLatestAction(moderator, seller.user.id);
  const { expiresAt } = await getListing(seller, listing.id);
  expect(differenceInHours(expiresAt, listing.expiresAt)).toBe(7 * 24);
});

test('the reported listing stays hidden after its owner’s suspension', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack, 3);
  await decideTarget(moderator, listing.id, 'suspend_user');
  await undoLatestAction(moderator, seller.user.id);
  expect((await getUser(seller)).status).toBe('active');
  expect((await getListing(seller, listing.id)).hiddenReason).toBe('fraud');
});

test('lifting a suspension clears the address for later accounts', async ({ stack }) => {
  const first = await createAccount(stack);
  await suspendAccount(stack, first);
  await first.api.delete('/me');
  const second = await signInByEmail(stack, first.user.email);
  await undoLatestAction(await suspendAccount(stack, second), second.user.id);
  await second.api.delete('/me');
  expect((await signInByEmail(stack, first.user.email)).user.status).toBe('active');
});
