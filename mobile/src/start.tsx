import './polyfills';
// Routes load lazily, and these modules must subscribe before any sign-out.
import './services/exportFile';
import './services/recentSearches';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext, type Services } from './contexts/ServicesContext';
import { startI18n } from './i18n/startI18n';
import { setApiUrl } from './services/httpClient';
import { startConnectivityMonitor } from './services/connectivity';

const routes = require.context('../app');

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  setApiUrl(services.apiUrl);
  startConnectivityMonitor();
  startI18n();

  function Root(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  }
  registerRootComponent(Root);
}
