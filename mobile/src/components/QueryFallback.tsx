import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/connectivity';
import { getFailureCode } from '../services/apiErrors';
import { Button } from './kit/Button';
import { EmptyState } from './kit/EmptyState';
import { Skeleton } from './kit/Skeleton';
import { NotFoundState } from './NotFoundState';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  skeleton?: ReactElement;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton = <Skeleton />,
}: QueryFallbackProps): ReactElement {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('common.offlineTitle')}
        body={t('common.offlineBody')}
      />
    );
  }
  if (!query.error) return skeleton;

  const code = getFailureCode(query.error);
  if (code === 'not_found' || code === 'invalid_value') return <NotFoundState />;
  return (
    <EmptyState
      icon={CloudAlert}
      tone="danger"
      title={t('common.errorTitle')}
      body={t(`errors.${code}`)}
    >
      <Button label={t('common.retry')} variant="secondary" onPress={() => void query.refetch()} />
    </EmptyState>
  );
}
