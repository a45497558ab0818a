import type { LanguageSetting } from '@luumo/contract/accounts';
import type { Language } from '@luumo/contract/common';

export function resolveLanguage(setting: LanguageSetting, deviceLanguage: Language): Language {
  return setting === 'system' ? deviceLanguage : setting;
}
