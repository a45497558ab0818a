import type { SearchPage, SearchQuery } from '@luumo/contract/search';

import { httpClient } from './httpClient';

export async function searchListings(params: SearchQuery): Promise<SearchPage> {
  return (await httpClient.get<SearchPage>('/listings', { params })).data;
}
