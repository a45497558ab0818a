import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { agreeOffer, createChat, sendMessage, sendPhoto } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import {
  createModerator,
  createReportedListing,
  findCase,
  getAllItems,
  reportListing,
  sendReport,
} from '../../support/moderation';
import { verifyPhone } from '../../support/phones';
import { test } from '../../support/serverTest';

test('the reports on one target are one case', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack, 2);
  expect(await findCase(moderator, listing.id)).toMatchObject({
    targetType: 'listing',
    listingState: 'visible',
    reportCount: 2,
    reports: [{ reason: 'fraud' }, { reason: 'fraud' }],
  });
});

test('the queue lists every case once, oldest first, across pages', async ({ stack }) => {
  const [seller, ...reporters] = await Promise.all([1, 2, 3].map(() => createAccount(stack)));
  const photos = await uploadPhotos(seller);
  const listingIds = [];
  for (let index = 0; index < 25; index += 1) {
    const { id } = await publishListing(seller, { photos });
    await sendReport(reporters[index % 2], 'listing', id);
    listingIds.push(id);
  }
  const cases = await getAllItems(await createModerator(stack), '/moderation/reports');
  expect(cases.map(({ targetId }) => targetId).slice(-25)).toEqual(listingIds);
});

test('each report keeps the listing as it was when reported', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack);
  await seller.api.patch(`/listings/${listing.id}`, { title: 'Haricots rouges' });
  await reportListing(stack, listing.id, 1);
  const { id } = await findCase(moderator, listing.id);
  const reports = await getAllItems(moderator, `/moderation/cases/${id}/reports`);
  expect(reports.map(({ content }) => content.title)).toEqual([listing.title, 'Haricots rouges']);
});

test('a report and its photo outlive the deleted listing', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack);
  await seller.api.delete(`/listings/${listing.id}`);
  await stack.advanceTime({ days: 8 });
  await stack.waitForJobs();

  const { listingState, content } = await findCase(moderator, listing.id);
  expect(listingState).toBe('deleted');
  const { headers } = await moderator.api.get(content.photos[0].url);
  expect(headers['content-type']).toBe('image/jpeg');
});

test('a reported message is copied', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const { id } = await sendMessage(buyer, conversationId, 'Envoyez votre code secret');
  await sendReport(seller, 'message', id);
  expect(await findCase(await createModerator(stack), id)).toMatchObject({
    authorName: buyer.user.displayName,
    content: { body: 'Envoyez votre code secret' },
  });
});

test('a chat photo opens for a moderator only once it is reported', async ({ stack }) => {
  const { seller, buyer, conversationId } = await createChat(stack);
  const [storageKey] = await uploadPhotos(buyer);
  const { id } = await sendPhoto(buyer, conversationId, storageKey);
  const moderator = await createModerator(stack);
  const photoPath = `/moderation/photos/${storageKey}/full.jpg`;
  expect((await getFailure(moderator.api.get(photoPath))).status).toBe(404);

  await sendReport(seller, 'message', id);

  expect((await moderator.api.get(photoPath)).status).toBe(200);
  expect((await getFailure(seller.api.get(`/media/${storageKey}/full.jpg`))).status).toBe(404);
});

test('a reported user is shown with their listings and rating comments', async ({ stack }) => {
  const { seller, buyer, listing } = await createChat(stack);
  const { id } = await agreeOffer(buyer, seller, listing.id);
  await verifyPhone(stack, buyer);
  await buyer.api.put(`/conversations/${id}/rating`, { stars: 1, comment: 'Voleur' });
  await publishListing(buyer, { title: 'Huile de palme' });
  await sendReport(seller, 'user', buyer.user.id);
  const { content } = await findCase(await createModerator(stack), buyer.user.id);
  expect(content).toMatchObject({ listingTitles: ['Huile de palme'], ratingComments: ['Voleur'] });
});

test('a moderator cannot read the reports against their own listing', async ({ stack }) => {
  const [owner, colleague] = await Promise.all([createModerator(stack), createModerator(stack)]);
  const listing = await publishListing(owner);
  await reportListing(stack, listing.id, 1);
  const { id } = await findCase(colleague, listing.id);
  expect(await findCase(owner, listing.id)).toBeUndefined();
  expect(await getAllItems(owner, `/moderation/cases/${id}/reports`)).toEqual([]);
});

test('the report count equals the length of the queue', async ({ stack }) => {
  const { moderator } = await createReportedListing(stack, 2);
  const { data: counts } = await moderator.api.get('/moderation/counts');
  expect(await getAllItems(moderator, '/moderation/reports')).toHaveLength(counts.reports);
});

test('the author’s account deletion removes the copy and the note', async ({ stack }) => {
  const [seller, moderator] = await Promise.all([createAccount(stack), createModerator(stack)]);
  const listing = await publishListing(seller);
  await sendReport(await createAccount(stack), 'listing', listing.id, { note: 'Test Farm ment' });
  const { id } = await findCase(moderator, listing.id);

  await seller.api.delete('/me');

  const reports = await getAllItems(moderator, `/moderation/cases/${id}/reports`);
  expect(reports).toMatchObject([{ content: null, note: null }]);
});
