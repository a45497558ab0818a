import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SignInProvider } from '../../contexts/SignInContext';
import { useIsAppReady } from '../../hooks/startup';
import { queryClient } from '../../services/queryClient';
import { persistOptions } from '../../services/queryPersister';
import { SystemThemeProvider } from '../../theme/SystemThemeProvider';
import { AppFrame } from './AppFrame';

export function RootLayout(): ReactElement | null {
  if (!useIsAppReady()) return null;
  return (
    <GestureHandlerRootView>
      <SystemThemeProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SignInProvider>
            <StatusBar style="auto" />
            <AppFrame />
          </SignInProvider>
        </PersistQueryClientProvider>
      </SystemThemeProvider>
    </GestureHandlerRootView>
  );
}
