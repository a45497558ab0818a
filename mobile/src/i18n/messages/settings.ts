import type { MessageTable } from '../messageTable';

export const settings = {
  title: { fr: 'Paramètres', en: 'Settings' },
  language: { fr: 'Langue', en: 'Language' },
  systemLanguage: { fr: 'Système', en: 'System' },
  signOut: { fr: 'Se déconnecter', en: 'Sign out' },
} satisfies MessageTable;
