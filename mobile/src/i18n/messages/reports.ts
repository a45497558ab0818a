import { REPORT_REASON_NAMES } from '@luumo/contract/reports';

import type { MessageTable } from '../messageTable';

export const reports = {
  ...REPORT_REASON_NAMES,
  title_listing: { fr: 'Signaler cette annonce', en: 'Report this listing' },
  title_user: { fr: 'Signaler cet utilisateur', en: 'Report this user' },
  title_message: { fr: 'Signaler ce message', en: 'Report this message' },
  reason: { fr: 'Quel est le problème ?', en: 'What is wrong?' },
  note: { fr: 'Précisions (facultatif)', en: 'Note (optional)' },
  privacyHint: {
    fr: 'Seuls les modérateurs lisent votre signalement. La personne concernée ne verra pas votre nom.',
    en: 'Only moderators read your report. The person concerned will not see your name.',
  },
  send: { fr: 'Envoyer le signalement', en: 'Send report' },
  sentTitle: { fr: 'Signalement envoyé', en: 'Report sent' },
  sentBody: {
    fr: 'Merci. Un modérateur va l’examiner, et nous vous informerons de sa décision.',
    en: 'Thank you. A moderator will review it, and we will tell you the outcome.',
  },
  repeatTitle: { fr: 'Déjà signalé', en: 'Already reported' },
  done: { fr: 'Terminé', en: 'Done' },
  discardTitle: { fr: 'Abandonner le signalement ?', en: 'Discard this report?' },
  discardBody: {
    fr: 'Il n’a pas été envoyé. Ce que vous avez écrit sera perdu.',
    en: 'It has not been sent. Your note will be lost.',
  },
  resume: { fr: 'Reprendre le signalement', en: 'Back to the report' },
  discard: { fr: 'Abandonner', en: 'Discard' },
  suspendedTitle: { fr: 'Votre compte est suspendu', en: 'Your account is suspended' },
  suspendedBody: {
    fr: 'Vos annonces et bannières ne sont plus visibles, et vous ne pouvez ni publier ni écrire. Vous pouvez toujours consulter Luumo.',
    en: 'Your listings and banners are out of view, and you cannot publish or send messages. You can still browse and read.',
  },
  reasonLine: { fr: 'Motif : {{reason}}', en: 'Reason: {{reason}}' },
  inheritedSuspension: {
    fr: 'Motif : un ancien compte lié à cette adresse était suspendu.',
    en: 'Reason: an earlier account with this address was suspended.',
  },
  appeal: {
    fr: 'S’il s’agit d’une erreur, écrivez à {{supportEmail}}.',
    en: 'If this is a mistake, write to {{supportEmail}}.',
  },
  contactSupport: { fr: 'Écrire à l’assistance', en: 'Contact support' },
} satisfies MessageTable;
