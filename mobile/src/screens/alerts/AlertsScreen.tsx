import { MAX_SAVED_SEARCHES } from '@luumo/contract/savedSearches';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { EmptyState } from '../../components/kit/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SignedInOnly } from '../../components/SignedInOnly';
import { useSavedSearches } from '../../hooks/savedSearches';
import { openSearch } from '../../hooks/searchRoute';
import { SavedSearchCard } from './SavedSearchCard';

function SavedSearchList(): ReactElement {
  const { t } = useTranslation();
  const savedSearches = useSavedSearches();
  if (!savedSearches.data) return <QueryFallback query={savedSearches} />;
  if (savedSearches.data.length === 0) {
    return (
      <EmptyState icon={BellRing} title={t('alerts.noAlertsTitle')} body={t('alerts.noAlertsBody')}>
        <Button label={t('alerts.browse')} onPress={() => openSearch({})} />
      </EmptyState>
    );
  }
  return (
    <>
      <Callout
        icon={BellRing}
        title={t('alerts.usage', { count: savedSearches.data.length, max: MAX_SAVED_SEARCHES })}
        text={t('alerts.intro')}
      />
      {savedSearches.data.map((search) => (
        <SavedSearchCard key={search.id} search={search} />
      ))}
    </>
  );
}

export function AlertsScreen(): ReactElement {
  const title = useTranslation().t('account.alerts');
  return (
    <SignedInOnly title={title}>
      <Screen title={title}>
        <SavedSearchList />
      </Screen>
    </SignedInOnly>
  );
}
