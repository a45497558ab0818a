import type { Banner, BannerCreate, LiveBanner, LiveBannersQuery } from '@luumo/contract/banners';
import type { Page } from '@luumo/contract/common';

import { httpClient } from './httpClient';

export async function fetchLiveBanners(params: LiveBannersQuery): Promise<LiveBanner[]> {
  return (await httpClient.get<Page<LiveBanner>>('/banners', { params })).data.items;
}

export async function fetchOwnBanners(cursor: string | undefined): Promise<Page<Banner>> {
  return (await httpClient.get<Page<Banner>>('/me/banners', { params: { cursor } })).data;
}

export async function createBanner(banner: BannerCreate): Promise<Banner> {
  return (await httpClient.post<Banner>('/banners', banner)).data;
}

export async function cancelBanner(id: string): Promise<Banner> {
  return (await httpClient.post<Banner>(`/banners/${id}/cancellation`, {})).data;
}
