import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { submitBanner } from '../../support/banners';
import { getBalance } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { createModerator, getAllItems, getHistory } from '../../support/moderation';
import { createBusinessProfile, createPartner } from '../../support/partners';
import { test } from '../../support/serverTest';

function decideBanner({ api }, bannerId, action) {
  return api.post(`/moderation/banners/${bannerId}/decision`, { action, reason: 'spam' });
}

function decidePartner({ api }, profileId, action) {
  return api.post(`/moderation/partners/${profileId}/decision`, { action });
}

async function findItem(moderator, path, id) {
  return (await getAllItems(moderator, path)).find((item) => item.id === id);
}

async function submitApplication(account) {
  const profile = await createBusinessProfile(account);
  await account.api.put('/me/partner-application', { note: '120 membres' });
  return profile;
}

test('an approved banner moves from the queue to the carousel', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const { id } = await submitBanner(stack, await createAccount(stack));
  expect(await findItem(moderator, '/moderation/banners', id)).toMatchObject({ weeks: 1 });
  await decideBanner(moderator, id, 'approve_banner');
  expect(await findItem(moderator, '/moderation/banners', id)).toBeUndefined();
  expect(await findItem(moderator, '/banners', id)).toMatchObject({ advertiserName: 'Test Farm' });
});

test('two simultaneous rejections refund and log once', async ({ stack }) => {
  const moderators = await Promise.all([createModerator(stack), createModerator(stack)]);
  const advertiser = await createAccount(stack);
  const { id } = await submitBanner(stack, advertiser);
  const failure = await getFailure(
    Promise.all(moderators.map((moderator) => decideBanner(moderator, id, 'reject_banner'))),
  );
  expect(failure.code).toBe('banner_review_closed');
  expect(await getBalance(advertiser)).toBe(50);
  expect(await getHistory(moderators[0], id)).toMatchObject([{ kind: 'reject_banner' }]);
});

test('a moderator cannot approve their own banner', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const { id } = await submitBanner(stack, moderator);
  expect((await getFailure(decideBanner(moderator, id, 'approve_banner'))).code).toBe('own_case');
});

test('an accepted applicant moves to the current partners', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const { id } = await submitApplication(await createAccount(stack));
  const applicant = await findItem(moderator, '/moderation/partners', id);
  expect(applicant.applicationNote).toBe('120 membres');

  await decidePartner(moderator, id, 'grant_partner');

  expect(await findItem(moderator, '/moderation/partners', id)).toBeUndefined();
  const partner = await findItem(moderator, '/moderation/partners?group=current', id);
  expect(partner.isPartner).toBe(true);
});

test('a rejected application cannot then be accepted', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const { id } = await submitApplication(await createAccount(stack));
  await decidePartner(moderator, id, 'reject_partner');
  const failure = await getFailure(decidePartner(moderator, id, 'grant_partner'));
  expect(failure.code).toBe('partner_application_closed');
});

test('the partner flag is withdrawn once', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const { profile } = await createPartner(stack);
  await decidePartner(moderator, profile.id, 'revoke_partner');
  const failure = await getFailure(decidePartner(moderator, profile.id, 'revoke_partner'));
  expect(failure.code).toBe('case_already_decided');
  expect(await getHistory(moderator, profile.id)).toMatchObject([{ kind: 'revoke_partner' }]);
});

test('a moderator cannot accept their own application', async ({ stack }) => {
  const moderator = await createModerator(stack);
  const { id } = await submitApplication(moderator);
  expect((await getFailure(decidePartner(moderator, id, 'grant_partner'))).code).toBe('own_case');
});
