import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { createAccount } from '../../support/accounts';
import { listOwnBanners, postBanner, submitBanner } from '../../support/banners';
import { getBalance, topUpCredits } from '../../support/credits';
import { getFailure } from '../../support/failures';
import { publishListing, uploadPhotos } from '../../support/listings';
import { createBusinessProfile } from '../../support/partners';
import { test } from '../../support/serverTest';

test('a banner costs 20 credits a week', async ({ stack }) => {
  const advertiser = await createAccount(stack);
  await submitBanner(stack, advertiser, { weeks: 2 });
  expect(await getBalance(advertiser)).toBe(10);
});

test('simultaneous repeats of one id charge once', async ({ stack }) => {
  const advertiser = await createAccount(stack);
  await topUpCredits(stack, advertiser);
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => postBanner(advertiser, { id })));
  expect(await getBalance(advertiser)).toBe(30);
});

test('the id of another user’s banner is a conflict', async ({ stack }) => {
  const { id } = await submitBanner(stack, await createAccount(stack));
  expect((await getFailure(postBanner(await createAccount(stack), { id }))).code).toBe(
    'id_conflict',
  );
});

test('without enough credits no banner is created', async ({ stack }) => {
  const advertiser = await createAccount(stack);
  const failure = await getFailure(submitBanner(stack, advertiser, { weeks: 3 }));
  expect(failure.message).toBe('Not enough credits');
  expect(await listOwnBanners(advertiser)).toEqual([]);
});

test.for([
  ['weeks', 0, 'banner_weeks_out_of_range'],
  ['weeks', 1.5, 'banner_weeks_out_of_range'],
  ['weeks', 5, 'banner_weeks_out_of_range'],
  ['targetCategory', 'unknown', 'category_required'],
  ['imageKey', undefined, 'banner_image_required'],
])('%s = %s is refused with %s', async ([field, value, expectedCode], { stack }) => {
  const failure = await getFailure(postBanner(await createAccount(stack), { [field]: value }));
  expect(failure.fields).toEqual({ [field]: expectedCode });
});

test('a banner cannot use another user’s upload', async ({ stack }) => {
  const [imageKey] = await uploadPhotos(await createAccount(stack));
  const failure = await getFailure(postBanner(await createAccount(stack), { imageKey }));
  expect(failure.fields).toEqual({ imageKey: 'upload_not_found' });
});

test('a banner cannot open another user’s listing', async ({ stack }) => {
  const { id: listingId } = await publishListing(await createAccount(stack));
  const failure = await getFailure(postBanner(await createAccount(stack), { listingId }));
  expect(failure.fields).toEqual({ listingId: 'listing_required' });
});

test('the list of own banners follows the active profile', async ({ stack }) => {
  const advertiser = await createAccount(stack);
  await submitBanner(stack, advertiser);
  const profile = await createBusinessProfile(advertiser);
  const { id } = await postBanner(advertiser);
  expect(await listOwnBanners(advertiser)).toMatchObject([{ id, profileId: profile.id }]);
});
