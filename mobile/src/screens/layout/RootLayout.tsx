import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'styled-components/native';

import { SignInProvider } from '../../contexts/SignInContext';
import { useIsAppReady } from '../../hooks/startup';
import { queryClient } from '../../services/queryClient';
import { persistOptions } from '../../services/queryPersister';
import { darkTheme, lightTheme } from '../../theme/theme';
import { AppFrame } from './AppFrame';

export function RootLayout(): ReactElement | null {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  if (!useIsAppReady()) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider theme={theme}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <SignInProvider>
            <StatusBar style="auto" />
            <AppFrame />
          </SignInProvider>
        </PersistQueryClientProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
