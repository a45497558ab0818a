import { QueryClientProvider } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/kit/Button';
import { EmptyState } from '../components/kit/EmptyState';
import { Ground } from '../components/kit/Layout';
import { useCrashReports } from '../hooks/crashReports';
import { queryClient } from '../services/queryClient';
import { clearQueryCache } from '../services/queryPersister';
import { SystemThemeProvider } from '../theme/SystemThemeProvider';

function CrashMessage({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useCrashReports(error);

  // Cached data may be the cause, and would otherwise crash every later launch too.
  async function restartAtHome(): Promise<void> {
    await clearQueryCache();
    await retry();
    router.dismissTo('/');
  }

  return (
    <Ground $justify="center">
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('common.crashTitle')}
        body={t('common.crashBody')}
      >
        <Button label={t('common.goHome')} onPress={() => void restartAtHome()} />
      </EmptyState>
    </Ground>
  );
}

/** The root error boundary. It replaces the whole app, providers included. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <SystemThemeProvider>
      <QueryClientProvider client={queryClient}>
        <CrashMessage {...props} />
      </QueryClientProvider>
    </SystemThemeProvider>
  );
}
