import type { OwnListing } from '@luumo/contract/listings';
import type { ReactElement } from 'react';

import { useFormat } from '../../hooks/format';
import { useOwnListings } from '../../hooks/listings';
import { getPagedItems } from '../../hooks/paging';
import { OptionList, type Option } from '../kit/OptionList';
import { NextPageButton } from '../NextPageButton';
import { QueryFallback } from '../QueryFallback';

interface OwnListingPickerProps {
  listingId: string | null | undefined;
  onChange: (listingId: string) => void;
  emptyState?: ReactElement;
}

/** Chooses one of the active profile's active listings. */
export function OwnListingPicker({
  listingId,
  onChange,
  emptyState,
}: OwnListingPickerProps): ReactElement {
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
        emptyState
      )}
      <NextPageButton query={query} />
    </>
  );
}
