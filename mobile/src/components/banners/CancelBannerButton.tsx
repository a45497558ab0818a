import type { Banner } from '@luumo/contract/banners';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelBanner } from '../../hooks/banners';
import { useFormat } from '../../hooks/format';
import { DestructiveActionButton } from '../DestructiveActionButton';

export function CancelBannerButton({ banner }: { banner: Banner }): ReactElement {
  const { t } = useTranslation();
  const { formatCredits } = useFormat();
  const cancellation = useCancelBanner();
  return (
    <DestructiveActionButton
      label={t('banners.cancel')}
      title={t('banners.cancelTitle')}
      body={t('banners.cancelBody', { credits: formatCredits(banner.credits) })}
      confirmLabel={t('banners.confirmCancel')}
      mutation={cancellation}
      onConfirm={() => cancellation.mutate(banner.id)}
    />
  );
}
