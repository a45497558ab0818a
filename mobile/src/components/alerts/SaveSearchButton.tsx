import type { SearchFilters } from '@luumo/contract/search';

export function SaveSearchButton(_props: { filters: SearchFilters }): null {
  return null;
}
