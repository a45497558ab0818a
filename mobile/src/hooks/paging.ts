import type { Page } from '@luumo/contract/common';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type QueryMeta,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type PagedQuery<PageType extends Page<unknown>> = UseInfiniteQueryResult<
  InfiniteData<PageType>
>;

interface PagedQueryOptions<PageType> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<PageType>;
  enabled?: boolean;
  staleTime?: number;
  meta?: QueryMeta;
}

export function usePagedQuery<PageType extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<PageType>): PagedQuery<PageType> {
  return useInfiniteQuery({
    ...options,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getPagedItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap(({ items }) => items) ?? [];
}
