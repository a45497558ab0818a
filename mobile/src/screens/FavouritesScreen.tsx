import type { FavouriteListing } from '@luumo/contract/favourites';
import Heart from 'lucide-react-native/icons/heart';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { HeartButton } from '../components/favourites/HeartButton';
import { Button } from '../components/kit/Button';
import { Callout } from '../components/kit/Callout';
import { EmptyState } from '../components/kit/EmptyState';
import { ListingGrid } from '../components/listings/ListingGrid';
import { ListingTile } from '../components/listings/ListingTile';
import { Screen } from '../components/Screen';
import { SignedInOnly } from '../components/SignedInOnly';
import { useFavourites } from '../hooks/favourites';
import { getPagedItems } from '../hooks/paging';
import { openSearch } from '../hooks/searchRoute';

const Corner = styled.View`
  position: absolute;
  top: 10px;
  right: 10px;
  overflow: hidden;
  border-radius: ${({ theme }) => theme.radius.pill}px;
`;

function FavouriteTile({ listing }: { listing: FavouriteListing }): ReactElement {
  const { t } = useTranslation();
  const { id, status } = listing;
  const isClosed = status === 'sold' || status === 'expired';
  return (
    <>
      <ListingTile
        listing={listing}
        badgePosition="bottom"
        statusLabel={isClosed ? t(`alerts.${status}`) : undefined}
      />
      <Corner>
        <HeartButton key={id} listingId={id} isFavourite />
      </Corner>
    </>
  );
}

function FavouriteGrid(): ReactElement {
  const { t } = useTranslation();
  const favourites = useFavourites();
  const hasFavourites = getPagedItems(favourites.data).length > 0;
  return (
    <ListingGrid
      query={favourites}
      header={hasFavourites && <Callout icon={TrendingDown} text={t('alerts.favouritesIntro')} />}
      renderItem={(listing) => <FavouriteTile listing={listing} />}
      emptyState={
        <EmptyState
          icon={Heart}
          title={t('alerts.noFavouritesTitle')}
          body={t('alerts.noFavouritesBody')}
        >
          <Button label={t('alerts.browse')} onPress={() => openSearch({})} />
        </EmptyState>
      }
    />
  );
}

export function FavouritesScreen(): ReactElement {
  const title = useTranslation().t('account.favourites');
  return (
    <SignedInOnly title={title}>
      <Screen title={title} isScrollable={false}>
        <FavouriteGrid />
      </Screen>
    </SignedInOnly>
  );
}
