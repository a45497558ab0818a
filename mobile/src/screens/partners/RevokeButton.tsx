import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Button } from '../../components/kit/Button';
import { useIsOnline } from '../../hooks/connectivity';
import { useUpdatePartnerLink } from '../../hooks/partners';

export function RevokeButton({ linkId }: { linkId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const revocation = useUpdatePartnerLink(linkId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  return (
    <>
      <Button
        label={t('partners.revoke')}
        variant="plain"
        size="compact"
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('partners.revokeTitle')}
          body={t('partners.revokeBody')}
          confirmLabel={t('partners.confirmRevoke')}
          isDestructive
          mutation={revocation}
          onConfirm={() => revocation.mutate({ status: 'revoked' }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
