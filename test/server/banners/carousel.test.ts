import { rejectBanner } from '@luumo/server/modules/banners/review';
import { expect } from 'vitest';

import { createApiClient } from '../../../dev/apiClient';
import { createAccount } from '../../support/accounts';
import { createLiveBanner, listOwnBanners, submitBanner } from '../../support/banners';
import { publishListing } from '../../support/listings';
import { suspendAccount } from '../../support/moderation';
import { test } from '../../support/serverTest';
import { runUseCase } from '../../support/useCases';

async function findPublicBanner(stack, banner, params = {}) {
  const { data } = await createApiClient(stack.url).get('/banners', { params });
  return data.items.find(({ id }) => id === banner.id);
}

// The carousel has a limited number of slides, so each test starts after earlier banners end.
test.beforeEach(({ stack }) => stack.advanceTime({ weeks: 1 }));

test('an unreviewed banner is not listed', async ({ stack }) => {
  const banner = await submitBanner(stack, await createAccount(stack));
  expect(await findPublicBanner(stack, banner)).toBeUndefined();
});

test('a rejected banner is not listed', async ({ stack }) => {
  const banner = await submitBanner(stack, await createAccount(stack));
  await runUseCase(stack, rejectBanner, banner.id, 'spam');
  expect(await findPublicBanner(stack, banner)).toBeUndefined();
});

test.for([
  [{}, {}, true],
  [{}, { region: 'west' }, true],
  [{}, { category: 'grains' }, false],
  [{ targetRegion: 'west' }, { region: 'west' }, true],
  [{ targetRegion: 'west' }, { region: 'east' }, false],
  [{ targetRegion: 'west' }, {}, false],
  [{ targetCategory: 'grains' }, { region: 'west' }, true],
  [{ targetCategory: 'grains' }, { category: 'grains' }, true],
  [{ targetCategory: 'grains' }, { category: 'inputs' }, false],
  [
    { targetCategory: 'grains', targetRegion: 'west' },
    { category: 'grains', region: 'east' },
    false,
  ],
])(
  'a banner targeting %j is listed for %j: %s',
  async ([target, params, isExpected], { stack }) => {
    const banner = await createLiveBanner(stack, await createAccount(stack), target);
    expect(Boolean(await findPublicBanner(stack, banner, params))).toBe(isExpected);
  },
);

test('a banner ends on time before the sweep runs', async ({ stack }) => {
  const advertiser = await createAccount(stack);
  const banner = await createLiveBanner(stack, advertiser);
  stack.clock.advance({ days: 7 });
  expect(await findPublicBanner(stack, banner)).toBeUndefined();
  expect(await listOwnBanners(advertiser)).toMatchObject([{ status: 'ended', refundReason: null }]);
});

test('a suspended user’s banner is not listed', async ({ stack }) => {
  const advertiser = await createAccount(stack);
  const banner = await createLiveBanner(stack, advertiser);
  await suspendAccount(stack, advertiser);
  expect(await findPublicBanner(stack, banner)).toBeUndefined();
});

test('a banner opens its listing only while that is on sale', async ({ stack }) => {
  const advertiser = await createAccount(stack);
  const { id: listingId } = await publishListing(advertiser);
  const banner = await createLiveBanner(stack, advertiser, { listingId });
  expect(await findPublicBanner(stack, banner)).toMatchObject({ listingId });

  await advertiser.api.patch(`/listings/${listingId}`, { status: 'sold' });
  expect(await findPublicBanner(stack, banner)).toMatchObject({ listingId: null });
});
