import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCallout } from '../../components/ErrorCallout';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { useIsOnline } from '../../hooks/connectivity';
import { useLifecycleAction } from '../../hooks/listings';

/** Keeps an owner from paying for the 30 days that they can still have for free. */
export function FreeRenewalOffer({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lifecycleAction = useLifecycleAction(listingId);
  return (
    <Callout text={t('boost.freeRenewal')}>
      <ErrorCallout error={lifecycleAction.error} />
      <Button
        label={t('boost.renew')}
        variant="secondary"
        size="compact"
        disabled={!isOnline}
        isLoading={lifecycleAction.isPending}
        onPress={() => lifecycleAction.mutate('renew')}
      />
    </Callout>
  );
}
