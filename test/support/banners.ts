import type { Banner } from '@luumo/contract/banners';
import { approveBanner } from '@luumo/server/modules/banners/review';

import type { Account } from '../../dev/apiClient';
import { topUpCredits } from './credits';
import { uploadPhotos } from './listings';
import type { TestStack } from './testStack';
import { runUseCase } from './useCases';

export async function postBanner(advertiser: Account, fields: Record<string, unknown> = {}) {
  const [imageKey] = await uploadPhotos(advertiser);
  return (await advertiser.api.post<Banner>('/banners', { imageKey, weeks: 1, ...fields })).data;
}

export async function listOwnBanners({ api }: Account): Promise<Banner[]> {
  return (await api.get('/me/banners')).data.items;
}

/** Buys the advertiser a pack of 50 credits, then submits a banner for review. */
export async function submitBanner(
  stack: TestStack,
  advertiser: Account,
  fields: Record<string, unknown> = {},
) {
  await topUpCredits(stack, advertiser);
  return postBanner(advertiser, fields);
}

export async function createLiveBanner(
  stack: TestStack,
  advertiser: Account,
  fields: Record<string, unknown> = {},
) {
  const banner = await submitBanner(stack, advertiser, fields);
  await runUseCase(stack, approveBanner, banner.id);
  return banner;
}
