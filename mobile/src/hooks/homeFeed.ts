import type { Region } from '@luumo/contract/regions';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { fetchFeedPage, type FeedPage, type FeedPosition } from '../services/homeFeed';
import { preferencesStore } from '../services/preferencesStore';
import type { PagedQuery } from './paging';
import { useActiveProfile } from './session';

const STALE_TIME_PER_PAGE_MS = 60_000;

/** Undefined stands for the whole country. */
export function useHomeRegion(): Region | undefined {
  const pickedRegion = useStore(preferencesStore, ({ homeRegion }) => homeRegion);
  const profileRegion = useActiveProfile()?.region;
  return pickedRegion === 'all' ? undefined : (pickedRegion ?? profileRegion);
}

export function useHomeFeed(region: Region | undefined): PagedQuery<FeedPage> {
  const initialPageParam: FeedPosition = { section: region ? 'region' : 'country' };
  return useInfiniteQuery({
    queryKey: ['listings', 'feed', region],
    queryFn: ({ pageParam }) => fetchFeedPage(region, pageParam),
    initialPageParam,
    getNextPageParam: ({ section, nextCursor }) =>
      nextCursor === null ? null : { section, cursor: nextCursor },
    // A refetch downloads every loaded page again, so a longer feed is refetched less often.
    staleTime: ({ state }) => STALE_TIME_PER_PAGE_MS * (state.data?.pages.length ?? 0),
    meta: { isPinned: true },
  });
}
