import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { preferencesStore } from '../services/preferencesStore';
import { restoreSession } from '../services/sessionStore';
import { FONTS } from '../theme/fonts';

/** Loads the fonts, the session and the preferences behind the splash screen. */
export function useIsAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void Promise.allSettled([restoreSession(), preferencesStore.persist.rehydrate()]).then(() =>
      setIsRestored(true),
    );
  }, []);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);
  return isReady;
}
