import type { Banner } from '@luumo/contract/banners';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelBanner } from '../../hooks/banners';
import { useIsOnline } from '../../hooks/connectivity';
import { useFormat } from '../../hooks/format';
import { ConfirmSheet } from '../ConfirmSheet';
import { Button } from '../kit/Button';

export function CancelBannerButton({ banner }: { banner: Banner }): ReactElement {
  const { t } = useTranslation();
  const { formatCredits } = useFormat();
  const isOnline = useIsOnline();
  const cancellation = useCancelBanner();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <Button
        label={t('banners.cancel')}
        variant="plain"
        size="compact"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('banners.cancelTitle')}
          body={t('banners.cancelBody', { credits: formatCredits(banner.credits) })}
          confirmLabel={t('banners.confirmCancel')}
          isDestructive
          mutation={cancellation}
          onConfirm={() => cancellation.mutate(banner.id, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
