import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnblockUser } from '../../hooks/blocks';
import { useIsOnline } from '../../hooks/connectivity';
import { FailureSheet } from '../FailureSheet';
import { Button } from '../kit/Button';

export function UnblockButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const unblock = useUnblockUser();
  return (
    <>
      <Button
        label={t('chat.unblock')}
        variant="secondary"
        size="compact"
        disabled={!isOnline}
        isLoading={unblock.isPending}
        onPress={() => unblock.mutate(userId)}
      />
      <FailureSheet title={t('chat.unblock')} mutation={unblock} />
    </>
  );
}
