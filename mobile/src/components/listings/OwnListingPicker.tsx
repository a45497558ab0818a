import type { OwnListing } from '@luumo/contract/listings';
import { router } from 'expo-router';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/format';
import { useOwnListings } from '../../hooks/listings';
import { getPagedItems } from '../../hooks/paging';
import { Button } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { OptionList, type Option } from '../kit/OptionList';
import { NextPageButton } from '../NextPageButton';
import { QueryFallback } from '../QueryFallback';

interface OwnListingPickerProps {
  listingId: string | null | undefined;
  onChange: (listingId: string) => void;
}

/** Chooses one of the active profile's active listings. */
export function OwnListingPicker({ listingId, onChange }: OwnListingPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatXaf, formatUnit } = useFormat();
  const query = useOwnListings('active');
  if (!query.data) return <QueryFallback query={query} />;

  function buildOption({ id, title, priceXaf, unit, town }: OwnListing): Option<string> {
    return {
      value: id,
      label: title,
      detail: `${formatXaf(priceXaf)} / ${formatUnit(unit)} · ${town}`,
    };
  }

  const listings = getPagedItems(query.data).filter(({ status }) => status === 'active');
  return (
    <>
      {listings.length > 0 ? (
        <OptionList options={listings.map(buildOption)} value={listingId} onChange={onChange} />
      ) : (
        <EmptyState
          icon={PackageOpen}
          title={t('profiles.noListingsTitle')}
          body={t('profiles.noListingsBody')}
        >
          <Button
            label={t('profiles.publishListing')}
            variant="secondary"
            onPress={() => router.dismissTo('/publish')}
          />
        </EmptyState>
      )}
      <NextPageButton query={query} />
    </>
  );
}
