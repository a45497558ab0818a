import type { Page } from '@luumo/contract/common';
import type { SavedSearch, SavedSearchCreate } from '@luumo/contract/savedSearches';

import { httpClient } from './httpClient';

export async function fetchSavedSearches(): Promise<SavedSearch[]> {
  return (await httpClient.get<Page<SavedSearch>>('/saved-searches')).data.items;
}

export async function createSavedSearch(search: SavedSearchCreate): Promise<void> {
  await httpClient.post('/saved-searches', search);
}

export async function deleteSavedSearch(searchId: string): Promise<void> {
  await httpClient.delete(`/saved-searches/${searchId}`);
}
