import type { ListingCard } from '@luumo/contract/listings';
import type { ReactElement } from 'react';

import { Skeleton } from '../kit/Skeleton';
import { PagedList, type PagedListProps } from '../PagedList';
import { ListingTile } from './ListingTile';

type ListingGridProps<Item> = Pick<PagedListProps<Item>, 'query' | 'header' | 'emptyState'> &
  Partial<Pick<PagedListProps<Item>, 'renderItem'>>;

export function ListingGridSkeleton(): ReactElement {
  return <Skeleton rowHeights={[200, 200]} columnCount={2} />;
}

/** An endless two-column list of listings. */
export function ListingGrid<Item extends ListingCard>(props: ListingGridProps<Item>): ReactElement {
  return (
    <PagedList<Item>
      columnCount={2}
      renderItem={(listing) => <ListingTile listing={listing} />}
      skeleton={<ListingGridSkeleton />}
      {...props}
    />
  );
}
