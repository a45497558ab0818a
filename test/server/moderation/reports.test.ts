import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { createChat, sendMessage } from '../../support/chat';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { createReportedListing, findCase, sendReport } from '../../support/moderation';
import { test } from '../../support/serverTest';

test('a new report is open and keeps its cleaned note', async ({ stack }) => {
  const { id } = await publishListing(await createAccount(stack));
  const report = await sendReport(await createAccount(stack), 'listing', id, { note: ' Faux\0 ' });
  expect(report).toMatchObject({ targetId: id, reason: 'fraud', note: 'Faux', status: 'open' });
});

test('a second report by the same user is refused and counts once', async ({ stack }) => {
  const { moderator, listing, reporters } = await createReportedListing(stack);
  const failure = await getFailure(sendReport(reporters[0], 'listing', listing.id));
  expect(failure).toMatchObject({ status: 409, code: 'already_reported' });
  expect(await findCase(moderator, listing.id)).toMatchObject({ reportCount: 1 });
});

test('simultaneous repeats of one id give the same report', async ({ stack }) => {
  const [reporter, { user }] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const id = randomUUID();
  const [first, second] = await Promise.all([
    sendReport(reporter, 'user', user.id, { id }),
    sendReport(reporter, 'user', user.id, { id }),
  ]);
  expect(second).toEqual(first);
});

test('another user’s report id is a conflict', async ({ stack }) => {
  const [first, second] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const { id } = await sendReport(first, 'user', second.user.id);
  const failure = await getFailure(sendReport(second, 'user', first.user.id, { id }));
  expect(failure).toMatchObject({ status: 409, code: 'id_conflict' });
});

test('two users can report each other simultaneously', async ({ stack }) => {
  const [first, second] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const reports = await Promise.all([
    sendReport(first, 'user', second.user.id),
    sendReport(second, 'user', first.user.id),
  ]);
  expect(reports).toMatchObject([{ status: 'open' }, { status: 'open' }]);
});

test.for(['listing', 'user', 'message'] as const)(
  'a %s cannot be reported by its author',
  async (targetType, { stack }) => {
    const { seller, listing, conversationId } = await createChat(stack);
    const message = await sendMessage(seller, conversationId);
    const targets = { listing, user: seller.user, message };
    const failure = await getFailure(sendReport(seller, targetType, targets[targetType].id));
    expect(failure.code).toBe('report_own_content');
  },
);

test.for(['listing', 'user', 'message'] as const)(
  'an unknown %s is not found',
  async (targetType, { stack }) => {
    const reporter = await createAccount(stack);
    expect((await getFailure(sendReport(reporter, targetType, randomUUID()))).status).toBe(404);
  },
);

test('a message cannot be reported from outside its conversation', async ({ stack }) => {
  const { buyer, conversationId } = await createChat(stack);
  const { id } = await sendMessage(buyer, conversationId);
  const stranger = await createAccount(stack);
  expect((await getFailure(sendReport(stranger, 'message', id))).status).toBe(404);
});

test('an unknown reason and a note over 2,000 characters are field errors', async ({ stack }) => {
  const fields = { reason: 'boring', note: 'x'.repeat(2001) };
  const reporter = await createAccount(stack);
  const failure = await getFailure(sendReport(reporter, 'user', randomUUID(), fields));
  expect(failure.fields).toEqual({ reason: 'reason_required', note: 'text_too_long' });
});

test('the 21st report of a day is refused', async ({ stack }) => {
  const [seller, reporter] = await Promise.all([createAccount(stack), createAccount(stack)]);
  const photos = await uploadPhotos(seller);
  for (let index = 0; index < 20; index += 1) {
    await sendReport(reporter, 'listing', (await publishListing(seller, { photos })).id);
  }
  const failure = await getFailure(sendReport(reporter, 'user', seller.user.id));
  expect(failure).toMatchObject({ status: 429, code: 'limit_reports' });
});
