import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/kit/EmptyState';
import { ListingGrid } from '../../components/listings/ListingGrid';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { useSeller, useSellerListings, useSellerRatings } from '../../hooks/sellers';
import { getFailureCode } from '../../services/apiErrors';
import { RatingCard } from './RatingCard';
import { ReportUserButton } from './ReportUserButton';
import { SellerHeader, type SellerTab } from './SellerHeader';

export function SellerScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: profileId } = useLocalSearchParams<{ id: string }>();
  const sellerQuery = useSeller(profileId);
  const listings = useSellerListings(profileId);
  const ratings = useSellerRatings(profileId);
  const [tab, setTab] = useState<SellerTab>('listings');

  // The cache still holds a seller who has since been suspended or deleted.
  const seller = getFailureCode(sellerQuery.error) === 'not_found' ? undefined : sellerQuery.data;
  if (!seller) {
    return (
      <Screen title={t('seller.title')}>
        <QueryFallback query={sellerQuery} />
      </Screen>
    );
  }

  const header = <SellerHeader seller={seller} tab={tab} onTabChange={setTab} />;
  return (
    <Screen
      title={t('seller.title')}
      isScrollable={false}
      actions={<ReportUserButton userId={seller.userId} name={seller.name} variant="raised" />}
    >
      {tab === 'listings' ? (
        <ListingGrid
          query={listings}
          header={header}
          emptyState={
            <EmptyState
              icon={Store}
              title={t('seller.noListingsTitle')}
              body={t('seller.noListingsBody')}
            />
          }
        />
      ) : (
        <PagedList
          query={ratings}
          header={header}
          renderItem={(rating) => <RatingCard rating={rating} />}
          emptyState={
            <EmptyState icon={Star} title={t('seller.noRatings')} body={t('seller.ratingsRule')} />
          }
        />
      )}
    </Screen>
  );
}
