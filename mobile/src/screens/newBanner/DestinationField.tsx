import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/kit/Card';
import { MenuRow } from '../../components/kit/MenuRow';
import { OptionList } from '../../components/kit/OptionList';
import { Sheet } from '../../components/kit/Sheet';
import { OwnListingPicker } from '../../components/listings/OwnListingPicker';
import { useOwnListings } from '../../hooks/listings';
import { getPagedItems } from '../../hooks/paging';
import { useActiveProfile } from '../../hooks/session';

interface DestinationFieldProps {
  /** Null opens the advertiser's page. */
  listingId: string | null;
  onChange: (listingId: string | null) => void;
}

export function DestinationField({ listingId, onChange }: DestinationFieldProps): ReactElement {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const listing = getPagedItems(useOwnListings('active').data).find(({ id }) => id === listingId);
  const [isOpen, setIsOpen] = useState(false);

  function selectDestination(selectedId: string | null): void {
    setIsOpen(false);
    onChange(selectedId);
  }

  return (
    <Card $padding="none">
      <MenuRow
        icon={listingId ? Tag : Store}
        label={t('banners.destination')}
        detail={listingId ? listing?.title : t('banners.ownPage')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('banners.destination')} onClose={() => setIsOpen(false)}>
          <OptionList
            options={[{ value: '', label: t('banners.ownPage'), detail: profile?.name }]}
            value={listingId ?? ''}
            onChange={() => selectDestination(null)}
          />
          <OwnListingPicker listingId={listingId} onChange={selectDestination} />
        </Sheet>
      )}
    </Card>
  );
}
