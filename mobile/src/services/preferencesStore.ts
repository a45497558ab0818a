import type { LanguageSetting } from '@luumo/contract/accounts';
import { getLocaleLanguage, type Language } from '@luumo/contract/common';
import type { Region } from '@luumo/contract/regions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

interface Preferences {
  language: LanguageSetting;
  /** The region picked on Home. Null defers to the active profile's region. */
  homeRegion: Region | 'all' | null;
}

export const preferencesStore = createStore(
  persist<Preferences>(() => ({ language: 'system', homeRegion: null }), {
    name: 'luumo.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function getCurrentLanguage(): Language {
  const { language } = preferencesStore.getState();
  return language === 'system' ? getLocaleLanguage(getLocales()[0].languageTag) : language;
}
