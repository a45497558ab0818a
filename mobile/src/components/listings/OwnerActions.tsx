import type { ListingStatus, OwnListing } from '@luumo/contract/listings';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/connectivity';
import { useLifecycleAction } from '../../hooks/listings';
import { ConfirmSheet } from '../ConfirmSheet';
import { ErrorCallout } from '../ErrorCallout';
import { Button } from '../kit/Button';
import { Column, Row } from '../kit/Layout';

interface OwnerActionsProps {
  listing: Pick<OwnListing, 'id' | 'status' | 'freeRenewalUsed'>;
}

const UNSOLD_STATUSES: ListingStatus[] = ['active', 'expired'];

export function OwnerActions({
  listing: { id, status, freeRenewalUsed },
}: OwnerActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const action = useLifecycleAction(id);
  const [isConfirmingSale, setIsConfirmingSale] = useState(false);
  const buttonProps = { size: 'compact', isFlexible: true, disabled: !isOnline } as const;

  return (
    <Column $gap="sm">
      {!isConfirmingSale && <ErrorCallout error={action.error} />}
      <Row $gap="sm" $wrap>
        {status !== 'sold' && (
          <Button
            {...buttonProps}
            label={t('common.edit')}
            icon={Pencil}
            variant="secondary"
            disabled={false}
            onPress={() => router.push(`/ad/${id}/edit`)}
          />
        )}
        {UNSOLD_STATUSES.includes(status) && (
          <Button
            {...buttonProps}
            label={t('listing.markSold')}
            icon={Check}
            variant="secondary"
            onPress={() => setIsConfirmingSale(true)}
          />
        )}
        {status === 'active' && (
          <Button
            {...buttonProps}
            label={t('listing.boost')}
            icon={Zap}
            onPress={() => router.push(`/ad/${id}/boost`)}
          />
        )}
        {status === 'sold' && (
          <Button
            {...buttonProps}
            label={t('listing.undoSold')}
            icon={Undo2}
            variant="secondary"
            isLoading={action.isPending}
            onPress={() => action.mutate('undoSold')}
          />
        )}
        {status === 'expired' && !freeRenewalUsed && (
          <Button
            {...buttonProps}
            label={t('listing.renew')}
            icon={RefreshCw}
            isLoading={action.isPending}
            onPress={() => action.mutate('renew')}
          />
        )}
        {status === 'expired' && freeRenewalUsed && (
          <Button
            {...buttonProps}
            label={t('listing.extend')}
            icon={CalendarPlus}
            onPress={() => router.push(`/ad/${id}/boost?option=extend_duration`)}
          />
        )}
      </Row>
      {isConfirmingSale && (
        <ConfirmSheet
          title={t('listing.markSoldTitle')}
          body={t('listing.markSoldBody')}
          confirmLabel={t('listing.markSoldConfirm')}
          mutation={action}
          onConfirm={() =>
            action.mutate('markSold', { onSuccess: () => setIsConfirmingSale(false) })
          }
          onClose={() => setIsConfirmingSale(false)}
        />
      )}
    </Column>
  );
}
