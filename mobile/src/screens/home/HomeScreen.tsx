import type { ReactElement } from 'react';

import { Skeleton } from '../../components/kit/Skeleton';
import { Wordmark } from '../../components/kit/Wordmark';
import { ListingTile } from '../../components/listings/ListingTile';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useListingSearch } from '../../hooks/search';

export function HomeScreen(): ReactElement {
  const feed = useListingSearch({});
  return (
    <Screen title={<Wordmark />} isTab isScrollable={false}>
      <PagedList
        query={feed}
        columnCount={2}
        renderItem={(listing) => <ListingTile listing={listing} />}
        skeleton={<Skeleton rowHeights={[200, 200]} columnCount={2} />}
        emptyState={<></>}
      />
    </Screen>
  );
}
