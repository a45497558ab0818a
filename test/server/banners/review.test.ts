import { approveBanner, rejectBanner } from '@luumo/server/modules/banners/review';
import { addDuration } from '@luumo/server/time';
import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { listOwnBanners, submitBanner } from '../../support/banners';
import { getBalance } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { getNoticesOfKind } from '../../support/noticeKinds';
import { test } from '../../support/serverTest';
import { runUseCase } from '../../support/useCases';

async function createPendingBanner(stack) {
  const advertiser = await createAccount(stack);
  return { advertiser, banner: await submitBanner(stack, advertiser, { weeks: 2 }) };
}

function cancelBanner({ api }, banner) {
  return api.post(`/banners/${banner.id}/cancellation`, {});
}

test('the weeks count from approval', async ({ stack }) => {
  const { advertiser, banner } = await createPendingBanner(stack);
  await stack.advanceTime({ days: 3 });
  await runUseCase(stack, approveBanner, banner.id);
  const [{ startsAt, endsAt }] = await listOwnBanners(advertiser);
  expect(startsAt >= addDuration(banner.createdAt, { days: 3 })).toBe(true);
  expect(endsAt).toBe(addDuration(startsAt, { days: 14 }));
});

test('an approval notifies the advertiser', async ({ stack }) => {
  const { advertiser, banner } = await createPendingBanner(stack);
  await runUseCase(stack, approveBanner, banner.id);
  expect(await getNoticesOfKind(advertiser, 'banner_approved')).toHaveLength(1);
});

test('a rejection refunds the advertiser and gives the reason', async ({ stack }) => {
  const { advertiser, banner } = await createPendingBanner(stack);
  await runUseCase(stack, rejectBanner, banner.id, 'spam');
  expect(await getBalance(advertiser)).toBe(50);
  expect(await listOwnBanners(advertiser)).toMatchObject([
    { status: 'rejected', rejectionReason: 'spam' },
  ]);
  expect(await getNoticesOfKind(advertiser, 'banner_rejected')).toHaveLength(1);
});

test('repeated cancellations refund once', async ({ stack }) => {
  const { advertiser, banner } = await createPendingBanner(stack);
  await Promise.all([1, 2, 3].map(() => cancelBanner(advertiser, banner)));
  expect(await getBalance(advertiser)).toBe(50);
});

test('a cancellation racing a rejection refunds once', async ({ stack }) => {
  const { advertiser, banner } = await createPendingBanner(stack);
  const results = await Promise.allSettled([
    cancelBanner(advertiser, banner),
    runUseCase(stack, rejectBanner, banner.id, 'spam'),
  ]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect(await getBalance(advertiser)).toBe(50);
});

test('a live banner cannot be cancelled', async ({ stack }) => {
  const { advertiser, banner } = await createPendingBanner(stack);
  await runUseCase(stack, approveBanner, banner.id);
  expect((await getFailure(cancelBanner(advertiser, banner))).code).toBe('banner_review_closed');
});

test('a cancelled banner cannot be approved', async ({ stack }) => {
  const { advertiser, banner } = await createPendingBanner(stack);
  await cancelBanner(advertiser, banner);
  await expect(runUseCase(stack, approveBanner, banner.id)).rejects.toMatchObject({
    code: 'banner_review_closed',
  });
});

test('another user cannot cancel a banner', async ({ stack }) => {
  const { banner } = await createPendingBanner(stack);
  expect((await getFailure(cancelBanner(await createAccount(stack), banner))).status).toBe(404);
});

test('a banner unreviewed for 7 days is refunded once', async ({ stack }) => {
  const { advertiser } = await createPendingBanner(stack);
  stack.clock.advance({ days: 7 });
  await Promise.all([stack.app.runSweeps(), stack.app.runSweeps()]);
  expect(await getBalance(advertiser)).toBe(50);
  expect(await getNoticesOfKind(advertiser, 'banner_unreviewed')).toHaveLength(1);
});

test('a late approval is refused before the sweep runs', async ({ stack }) => {
  const { banner } = await createPendingBanner(stack);
  stack.clock.advance({ days: 7 });
  await expect(runUseCase(stack, approveBanner, banner.id)).rejects.toMatchObject({
    code: 'banner_review_closed',
  });
});
