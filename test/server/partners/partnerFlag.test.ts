import {
  approvePartnerApplication,
  rejectPartnerApplication,
  withdrawPartnerFlag,
} from '@luumo/server/modules/partners/partnerFlag';
import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { getBalance } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { getNoticesOfKind } from '../../support/noticeKinds';
import { createBusinessProfile, createPendingLink, updateLink } from '../../support/partners';
import { test } from '../../support/serverTest';
import { runUseCase } from '../../support/useCases';

async function submitApplication({ api }) {
  return (await api.put('/me/partner-application', { note: '120 members' })).data;
}

async function createApplicant(stack) {
  const account = await createAccount(stack);
  const profile = await createBusinessProfile(account);
  return { account, profile, application: await submitApplication(account) };
}

test('an account without a business profile cannot apply', async ({ stack }) => {
  const failure = await getFailure(submitApplication(await createAccount(stack)));
  expect(failure.code).toBe('business_profile_required');
});

test('a repeated application keeps its date', async ({ stack }) => {
  const { account, application } = await createApplicant(stack);
  stack.clock.advance({ days: 1 });
  expect(await submitApplication(account)).toEqual(application);
});

test('an approved applicant becomes a partner and is notified', async ({ stack }) => {
  const { account, profile } = await createApplicant(stack);
  await runUseCase(stack, approvePartnerApplication, profile.id);
  expect((await account.api.get('/me')).data.profiles[1].isPartner).toBe(true);
  expect(await getNoticesOfKind(account, 'partner_flag_granted')).toHaveLength(1);
});

test('of two simultaneous decisions, one is refused', async ({ stack }) => {
  const { profile } = await createApplicant(stack);
  const results = await Promise.allSettled([
    runUseCase(stack, approvePartnerApplication, profile.id),
    runUseCase(stack, rejectPartnerApplication, profile.id),
  ]);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'partner_application_closed' } },
  ]);
});

test('a rejected applicant can apply again', async ({ stack }) => {
  const { account, profile } = await createApplicant(stack);
  await runUseCase(stack, rejectPartnerApplication, profile.id);
  expect((await account.api.get('/me/partner-application')).data.status).toBe('rejected');
  expect((await submitApplication(account)).status).toBe('pending');
});

test('withdrawing the flag removes the badges, with no refund', async ({ stack }) => {
  const { seller, partner, listing, link } = await createPendingLink(stack);
  await updateLink(partner, link, 'accepted');
  await runUseCase(stack, withdrawPartnerFlag, partner.profile.id);
  const { data } = await seller.api.get(`/listings/${listing.id}`);
  expect(data).toMatchObject({ isRecommended: false, partners: [] });
  expect(await getBalance(seller)).toBe(45);
});
