import type { SearchPage, SearchQuery } from '@luumo/contract/search';

import { searchListings } from '../services/search';
import { usePagedQuery, type PagedQuery } from './paging';

export function useListingSearch(query: SearchQuery): PagedQuery<SearchPage> {
  return usePagedQuery({
    queryKey: ['listings', 'search', query],
    fetchPage: (cursor) => searchListings({ ...query, cursor }),
  });
}
