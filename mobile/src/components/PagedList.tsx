import type { Page } from '@luumo/contract/common';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { useIsOnline } from '../hooks/connectivity';
import { getPagedItems, type PagedQuery } from '../hooks/paging';
import { NextPageButton } from './NextPageButton';
import { QueryFallback } from './QueryFallback';

export interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  header?: ReactNode;
  columnCount?: number;
}

// With the padding of a cell, these add up to the standard screen padding.
const LIST_CONTENT_STYLE = { paddingHorizontal: 10, paddingTop: 2, paddingBottom: 10 };

const ListCell = styled.View`
  flex-grow: 1;
  gap: ${({ theme }) => theme.space.md}px;
  padding: 6px;
`;

/** A virtualised, endless list that fills a `Screen` with `isScrollable={false}`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton,
  header,
  columnCount,
}: PagedListProps<Item>): ReactElement {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(() => getPagedItems(query.data), [query.data]);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ListCell>{renderItem(item)}</ListCell>}
      ListHeaderComponent={header ? <ListCell>{header}</ListCell> : null}
      ListEmptyComponent={
        <ListCell>
          {query.data ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </ListCell>
      }
      ListFooterComponent={
        <ListCell>
          <NextPageButton query={query} />
        </ListCell>
      }
      contentContainerStyle={LIST_CONTENT_STYLE}
      // New items at the top must come into view instead of being scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
    />
  );
}
