import type { SearchQuery } from '@luumo/contract/search';
import SearchX from 'lucide-react-native/icons/search-x';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BannerCarousel } from '../../components/banners/BannerCarousel';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { EmptyState } from '../../components/kit/EmptyState';
import { Text } from '../../components/kit/Text';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { useFilterLabels } from '../../hooks/filterLabels';
import { useHomeRegion } from '../../hooks/homeFeed';
import { useListingSearch } from '../../hooks/search';
import { setSearchState } from '../../hooks/searchRoute';

export function SearchResults({ query }: { query: SearchQuery }): ReactElement {
  const { t } = useTranslation();
  const results = useListingSearch(query);
  const homeRegion = useHomeRegion();
  const filterLabels = useFilterLabels(query);
  const correctedQuery = results.data?.pages[0]?.correctedQuery ?? null;
  return (
    <ListingGrid
      query={results}
      header={
        <>
          {filterLabels.length > 0 && (
            <Text variant="small" color="textSecondary">
              {filterLabels.join(' · ')}
            </Text>
          )}
          {correctedQuery !== null && (
            <Callout icon={SpellCheck} text={t('search.corrected', { text: correctedQuery })} />
          )}
          {query.category !== undefined && (
            <BannerCarousel categoryId={query.category} region={query.region ?? homeRegion} />
          )}
        </>
      }
      emptyState={
        <EmptyState icon={SearchX} title={t('search.noMatchTitle')} body={t('search.noMatchBody')}>
          <Button label={t('search.clearFilters')} onPress={() => setSearchState({})} />
        </EmptyState>
      }
    />
  );
}
