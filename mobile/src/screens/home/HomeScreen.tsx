import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BannerCarousel } from '../../components/banners/BannerCarousel';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Row } from '../../components/kit/Layout';
import { Wordmark } from '../../components/kit/Wordmark';
import { ListingGridSkeleton } from '../../components/listings/ListingGrid';
import { NoticeBell } from '../../components/notices/NoticeBell';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useHomeFeed, useHomeRegion } from '../../hooks/homeFeed';
import { useRefetchOnFocus } from '../../hooks/refetchOnFocus';
import { CategoryGrid } from './CategoryGrid';
import { HomeFeedRow } from './HomeFeedRow';
import { RegionPicker } from './RegionPicker';
import { SearchLink } from './SearchLink';

const RESOURCES = ['listings', 'banners', 'categories'];

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const region = useHomeRegion();
  const feed = useHomeFeed(region);
  useRefetchOnFocus(RESOURCES);

  return (
    <Screen
      isTab
      isScrollable={false}
      title={
        <Row $gap="sm" $justify="space-between">
          <Wordmark />
          <RegionPicker region={region} />
        </Row>
      }
      actions={<NoticeBell />}
    >
      <PagedList
        key={region}
        query={feed}
        header={
          <>
            <SearchLink />
            <CategoryGrid />
            <BannerCarousel region={region} />
          </>
        }
        renderItem={(row) => <HomeFeedRow row={row} />}
        skeleton={<ListingGridSkeleton />}
        emptyState={
          <EmptyState
            icon={Store}
            title={t('search.feedEmptyTitle')}
            body={t('search.feedEmptyBody')}
          >
            <Button
              label={t('search.publishListing')}
              onPress={() => router.navigate('/publish')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
