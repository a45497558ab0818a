import { findSavedSearch, normalizeFilters } from '@luumo/contract/savedSearches';
import type { SearchFilters } from '@luumo/contract/search';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignInFlow } from '../../contexts/SignInContext';
import { useIsOnline } from '../../hooks/connectivity';
import { useCreateSavedSearch, useSavedSearches } from '../../hooks/savedSearches';
import { generateId } from '../../services/ids';
import { FailureSheet } from '../FailureSheet';
import { Button } from '../kit/Button';

/** Renders nothing until `filters` restrict the search. */
export function SaveSearchButton({ filters }: { filters: SearchFilters }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { requireSignIn } = useSignInFlow();
  const { data: savedSearches = [] } = useSavedSearches();
  const creation = useCreateSavedSearch();

  function openAlerts(): void {
    creation.reset();
    router.push('/my/searches');
  }

  if (!Object.values(normalizeFilters(filters)).some(Boolean)) return null;
  if (findSavedSearch(savedSearches, filters)) {
    return (
      <Button
        role="link"
        label={t('alerts.searchSaved')}
        icon={Check}
        variant="plain"
        size="compact"
        onPress={openAlerts}
      />
    );
  }
  return (
    <>
      <Button
        label={t('alerts.saveSearch')}
        icon={BellPlus}
        variant="plain"
        size="compact"
        disabled={!isOnline}
        isLoading={creation.isPending}
        onPress={() => requireSignIn(() => creation.mutate({ ...filters, id: generateId() }))}
      />
      <FailureSheet title={t('account.alerts')} mutation={creation}>
        <Button label={t('alerts.manage')} variant="secondary" onPress={openAlerts} />
      </FailureSheet>
    </>
  );
}
