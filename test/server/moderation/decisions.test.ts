import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { getFailure } from '../../support/failures';
import { publishListing } from '../../support/listings';
import {
  createModerator,
  createReportedListing,
  decideTarget,
  findCase,
  getAllItems,
  getHistory,
  postDecision,
  postUndo,
  reportListing,
  sendReport,
  undoLatestAction,
} from '../../support/moderation';
import { listNotices } from '../../support/notices';
import { test } from '../../support/serverTest';

test('a decision removes the case from the queue and is logged', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack);
  await decideTarget(moderator, listing.id, 'hide_listing');
  expect(await findCase(moderator, listing.id)).toBeUndefined();
  expect(await getHistory(moderator, listing.id)).toMatchObject([
    { kind: 'hide_listing', moderatorName: 'Test Moderator', reason: 'fraud', canUndo: true },
  ]);
});

test.for([
  ['hide_listing', 'Thank you for your report'],
  ['dismiss', 'Your report was reviewed'],
] as const)('the reporter is told of the decision %s', async ([action, title], { stack }) => {
  const { moderator, listing, reporters } = await createReportedListing(stack);
  await decideTarget(moderator, listing.id, action);
  expect(await listNotices(reporters[0], 'en')).toMatchObject([{ title }]);
});

test('two simultaneous decisions give one decision and one conflict', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack, 3);
  const colleague = await createModerator(stack);
  const { id } = await findCase(moderator, listing.id);
  const failure = await getFailure(
    Promise.all([
      postDecision(moderator, id, 'dismiss'),
      postDecision(colleague, id, 'hide_listing'),
    ]),
  );
  expect(failure).toMatchObject({ status: 409, code: 'case_already_decided' });
  expect(await getHistory(moderator, listing.id)).toHaveLength(1);
});

test('a retried decision succeeds and is logged once', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack);
  const { id: caseId } = await findCase(moderator, listing.id);
  const id = randomUUID();
  await postDecision(moderator, caseId, 'dismiss', id);
  await postDecision(moderator, caseId, 'dismiss', id);
  expect(await getHistory(moderator, listing.id)).toMatchObject([{ id }]);
});

test('a moderator cannot decide a case about their own listing', async ({ stack }) => {
  const [owner, colleague] = await Promise.all([createModerator(stack), createModerator(stack)]);
  const listing = await publishListing(owner);
  await reportListing(stack, listing.id, 1);
  const { id } = await findCase(colleague, listing.id);
  expect((await getFailure(postDecision(owner, id, 'dismiss'))).code).toBe('own_case');
});

test('a moderator cannot decide a case in which they reported', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack);
  await sendReport(moderator, 'listing', listing.id);
  const { id, isOwnCase } = await findCase(moderator, listing.id);
  expect(isOwnCase).toBe(true);
  expect((await getFailure(postDecision(moderator, id, 'hide_listing'))).code).toBe('own_case');
});

test('a moderator cannot undo the hiding of their own listing', async ({ stack }) => {
  const [owner, colleague] = await Promise.all([createModerator(stack), createModerator(stack)]);
  const listing = await publishListing(owner);
  await reportListing(stack, listing.id, 1);
  await decideTarget(colleague, listing.id, 'hide_listing');
  expect((await getFailure(undoLatestAction(owner, listing.id))).code).toBe('own_case');
});

test('hiding a deleted listing is refused and leaves the case open', async ({ stack }) => {
  const { seller, moderator, listing } = await createReportedListing(stack);
  await seller.api.delete(`/listings/${listing.id}`);
  const failure = await getFailure(decideTarget(moderator, listing.id, 'hide_listing'));
  expect(failure.code).toBe('no_listing_to_hide');
  expect(await findCase(moderator, listing.id)).toMatchObject({ reportCount: 1 });
});

test('an undo is logged and marks the original entry', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack);
  await decideTarget(moderator, listing.id, 'hide_listing');
  await undoLatestAction(moderator, listing.id);
  expect(await getHistory(moderator, listing.id)).toMatchObject([
    { kind: 'restore_listing' },
    { kind: 'hide_listing', canUndo: false, undoneAt: expect.any(String) },
  ]);
});

test('repeating an old undo does not lift a newer hiding', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack);
  await decideTarget(moderator, listing.id, 'hide_listing');
  const [firstHiding] = await getHistory(moderator, listing.id);
  await postUndo(moderator, firstHiding.id);
  await reportListing(stack, listing.id, 1);
  await decideTarget(moderator, listing.id, 'hide_listing');
  const failure = await getFailure(postUndo(moderator, firstHiding.id));
  expect(failure).toMatchObject({ status: 409, code: 'action_already_undone' });
});

test('a dismissal cannot be undone', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack);
  await decideTarget(moderator, listing.id, 'dismiss');
  const failure = await getFailure(undoLatestAction(moderator, listing.id));
  expect(failure.code).toBe('action_not_undoable');
});

test('the in_force filter lists a hiding until it is undone', async ({ stack }) => {
  const { moderator, listing } = await createReportedListing(stack);
  const getTargetIds = async () =>
    (await getAllItems(moderator, '/moderation/actions?filter=in_force')).map(
      ({ targetId }) => targetId,
    );
  await decideTarget(moderator, listing.id, 'hide_listing');
  expect(await getTargetIds()).toContain(listing.id);
  await undoLatestAction(moderator, listing.id);
  expect(await getTargetIds()).not.toContain(listing.id);
});
