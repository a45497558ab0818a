import type { LanguageSetting } from '@luumo/contract/accounts';
import { getLocaleLanguage, type Language } from '@luumo/contract/common';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { preferencesStore } from '../services/preferencesStore';
import { useUpdateUser } from './account';
import { useIsOnline } from './connectivity';
import { useUser } from './session';

export function useLanguage(): Language {
  return getLocaleLanguage(useTranslation().i18n.language);
}

export function useLanguageSetting(): [LanguageSetting, (language: LanguageSetting) => void] {
  const setting = useStore(preferencesStore, ({ language }) => language);
  return [setting, (language) => void preferencesStore.setState({ language })];
}

/** Copies the phone's language setting to the user, whose pushes are written in it. */
export function useLanguageSync(): void {
  const [language] = useLanguageSetting();
  const userLanguage = useUser()?.language;
  const isOnline = useIsOnline();
  const { mutate: updateUser } = useUpdateUser();
  useEffect(() => {
    if (isOnline && userLanguage && userLanguage !== language) updateUser({ language });
  }, [isOnline, language, userLanguage, updateUser]);
}
