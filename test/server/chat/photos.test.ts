import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { createChat, sendPhoto } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { uploadPhotos } from '../../support/listings';
import { createModerator } from '../../support/moderation';
import { test } from '../../support/serverTest';

test('a photo opens for both participants', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { photo } = await sendPhoto(buyer, conversationId);
  for (const { api } of [seller, buyer]) {
    expect((await api.get(photo.url)).headers['content-type']).toBe('image/jpeg');
  }
});

test('a photo does not open for a stranger', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { photo } = await sendPhoto(buyer, conversationId);
  const stranger = await createAccount(stack);
  expect((await getFailure(stranger.api.get(photo.url))).status).toBe(404);
});

test('a photo is not served by the public media route', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const [storageKey] = await uploadPhotos(buyer);
  await sendPhoto(buyer, conversationId, storageKey);
  const request = createApiClient(stack.url).get(`/media/${storageKey}/full.jpg`);
  expect((await getFailure(request)).status).toBe(404);
});

test('an unreported photo does not open for a moderator', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { photo } = await sendPhoto(buyer, conversationId);
  const moderator = await createModerator(stack);
  expect((await getFailure(moderator.api.get(photo.url))).status).toBe(404);
});

test('another user’s upload cannot be sent', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const [storageKey] = await uploadPhotos(seller);
  const { fields } = await getFailure(sendPhoto(buyer, conversationId, storageKey));
  expect(fields).toEqual({ storageKey: 'upload_not_found' });
});

test('a sent photo survives the sweep of unattached uploads', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { photo } = await sendPhoto(buyer, conversationId);
  await stack.advanceTime({ days: 8 });
  await stack.waitForJobs();
  expect((await seller.api.get(photo.url)).status).toBe(200);
});
