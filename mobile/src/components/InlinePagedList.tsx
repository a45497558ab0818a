import { Fragment, type ReactElement } from 'react';

import { getPagedItems } from '../hooks/paging';
import { Column } from './kit/Layout';
import { NextPageButton } from './NextPageButton';
import type { PagedListProps } from './PagedList';
import { QueryFallback } from './QueryFallback';

/** A paged list inside a scrolling screen, extended by its "Show more" button. */
export function InlinePagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  skeleton,
}: Omit<PagedListProps<Item>, 'header' | 'columnCount'>): ReactElement {
  if (!query.data) return <QueryFallback query={query} skeleton={skeleton} />;
  const items = getPagedItems(query.data);
  if (items.length === 0) return emptyState;
  return (
    <Column $gap="md">
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      <NextPageButton query={query} />
    </Column>
  );
}
