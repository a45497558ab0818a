import type { ListingCard } from '@luumo/contract/listings';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/connectivity';
import { useDeleteListing } from '../../hooks/listings';
import { ConfirmSheet } from '../ConfirmSheet';
import { IconButton } from '../kit/IconButton';

interface DeleteListingButtonProps {
  listing: ListingCard;
  variant?: 'raised' | 'plain';
  onDeleted?: () => void;
}

export function DeleteListingButton({
  listing,
  variant,
  onDeleted,
}: DeleteListingButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeleteListing();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted(): void {
    setIsConfirming(false);
    onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        variant={variant}
        label={t('listing.delete')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('listing.deleteTitle')}
          body={t('listing.deleteBody', { title: listing.title })}
          confirmLabel={t('common.delete')}
          mutation={deletion}
          onConfirm={() => deletion.mutate(listing.id, { onSuccess: handleDeleted })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
