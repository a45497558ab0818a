import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveActionButton } from '../../components/DestructiveActionButton';
import { useUpdatePartnerLink } from '../../hooks/partners';

export function RevokeButton({ linkId }: { linkId: string }): ReactElement {
  const { t } = useTranslation();
  const revocation = useUpdatePartnerLink(linkId);
  return (
    <DestructiveActionButton
      label={t('partners.revoke')}
      title={t('partners.revokeTitle')}
      body={t('partners.revokeBody')}
      confirmLabel={t('partners.confirmRevoke')}
      mutation={revocation}
      onConfirm={() => revocation.mutate({ status: 'revoked' })}
    />
  );
}
