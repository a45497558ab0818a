import type { Banner, BannerSettings, LiveBanner, LiveBannersQuery } from '@luumo/contract/banners';
import type { Page } from '@luumo/contract/common';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cancelBanner, createBanner, fetchLiveBanners, fetchOwnBanners } from '../services/banners';
import { uploadPhoto } from '../services/photos/uploadPhoto';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { useActiveProfile } from './session';

interface BannerInput extends BannerSettings {
  id: string;
  photoId: string;
}

async function invalidateBannersAndCredits(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: ['credits'] });
  await queryClient.invalidateQueries({ queryKey: ['banners'] });
}

export function useLiveBanners(query: LiveBannersQuery): UseQueryResult<LiveBanner[]> {
  return useQuery({ queryKey: ['banners', 'live', query], queryFn: () => fetchLiveBanners(query) });
}

export function useOwnBanners(): PagedQuery<Page<Banner>> {
  const profileId = useActiveProfile()?.id;
  return usePagedQuery({ queryKey: ['banners', 'own', profileId], fetchPage: fetchOwnBanners });
}

export function useCreateBanner(): UseMutationResult<Banner, Error, BannerInput> {
  return useMutation({
    mutationFn: async ({ photoId, ...fields }) =>
      createBanner({ ...fields, imageKey: await uploadPhoto(photoId) }),
    onSettled: () => void invalidateBannersAndCredits(),
  });
}

export function useCancelBanner(): UseMutationResult<Banner, Error, string> {
  return useMutation({ mutationFn: cancelBanner, onSuccess: invalidateBannersAndCredits });
}
