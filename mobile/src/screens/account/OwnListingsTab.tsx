import type { OwnListingsQuery } from '@luumo/contract/listings';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlinePagedList } from '../../components/InlinePagedList';
import { Button } from '../../components/kit/Button';
import { EmptyState } from '../../components/kit/EmptyState';
import { Skeleton } from '../../components/kit/Skeleton';
import { useOwnListings } from '../../hooks/listings';
import { OwnListingCard } from './OwnListingCard';

export function OwnListingsTab({ group }: Pick<OwnListingsQuery, 'group'>): ReactElement {
  const { t } = useTranslation();
  const query = useOwnListings(group);
  return (
    <InlinePagedList
      query={query}
      renderItem={(listing) => <OwnListingCard listing={listing} />}
      skeleton={<Skeleton rowHeights={[200, 200]} />}
      emptyState={
        group === 'active' ? (
          <EmptyState
            icon={Store}
            title={t('listing.noActiveTitle')}
            body={t('listing.noActiveBody')}
          >
            <Button label={t('listing.publishOne')} onPress={() => router.navigate('/publish')} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={Archive}
            title={t('listing.noInactiveTitle')}
            body={t('listing.noInactiveBody')}
          />
        )
      }
    />
  );
}
