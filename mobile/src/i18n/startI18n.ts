import type { Language } from '@luumo/contract/common';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { AppState, Platform } from 'react-native';

import { getCurrentLanguage, preferencesStore } from '../services/preferencesStore';
import { MESSAGES } from './messages';
import type { MessageTable } from './messageTable';

function buildTranslations(language: Language): Record<string, string> {
  const translations: Record<string, string> = {};
  for (const [area, table] of Object.entries<MessageTable>(MESSAGES)) {
    for (const [key, message] of Object.entries(table)) {
      // French punctuation is preceded by a space, at which a line must not break.
      const text = message[language].replace(/ ([?!:;»])/g, '\u00a0$1').replace(/« /g, '«\u00a0');
      translations[`${area}.${key}`] = text;
      // French has a `many` plural category for millions, worded like `other`.
      translations[`${area}.${key.replace(/_other$/, '_many')}`] = text;
    }
  }
  return translations;
}

function applyCurrentLanguage(): void {
  const language = getCurrentLanguage();
  if (language !== i18next.language) void i18next.changeLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
}

export function startI18n(): void {
  void i18next.use(initReactI18next).init({
    lng: getCurrentLanguage(),
    resources: {
      fr: { translation: buildTranslations('fr') },
      en: { translation: buildTranslations('en') },
    },
    // React renders every string as text.
    interpolation: { escapeValue: false },
  });
  preferencesStore.subscribe(applyCurrentLanguage);
  // Android can change its language without restarting the app.
  AppState.addEventListener('change', applyCurrentLanguage);
}
