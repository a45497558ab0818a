import { foldText } from '@luumo/contract/text';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { subscribeToSessionEnd } from './sessionStore';

const MAX_RECENT_SEARCHES = 8;

export const recentSearchStore = createStore(
  persist<{ texts: string[] }>(() => ({ texts: [] }), {
    name: 'luumo.recentSearches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function addRecentSearch(text: string): void {
  const otherTexts = recentSearchStore
    .getState()
    .texts.filter((recentText) => foldText(recentText) !== foldText(text));
  void recentSearchStore.setState({ texts: [text, ...otherTexts].slice(0, MAX_RECENT_SEARCHES) });
}

export function clearRecentSearches(): void {
  void recentSearchStore.setState({ texts: [] });
}

subscribeToSessionEnd(clearRecentSearches);
