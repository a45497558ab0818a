import 'i18next';

import type { MESSAGES } from './messages';

type Messages = typeof MESSAGES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof Messages]: Record<keyof Messages[Area], string> } };
  }
}
