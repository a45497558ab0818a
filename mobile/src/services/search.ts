import type { Page } from '@luumo/contract/common';
import type { PriceGuide, PriceGuideQuery } from '@luumo/contract/priceGuide';
import type { SearchPage, SearchQuery, Suggestion, SuggestionsQuery } from '@luumo/contract/search';

import { httpClient } from './httpClient';

export async function searchListings(params: SearchQuery): Promise<SearchPage> {
  return (await httpClient.get<SearchPage>('/listings', { params })).data;
}

export async function fetchSuggestions(params: SuggestionsQuery): Promise<Suggestion[]> {
  return (await httpClient.get<Page<Suggestion>>('/products/suggestions', { params })).data.items;
}

export async function fetchPriceGuide(params: PriceGuideQuery): Promise<PriceGuide> {
  return (await httpClient.get<PriceGuide>('/price-guide', { params })).data;
}
