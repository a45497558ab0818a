import type { RateLimitName } from '@luumo/contract/limits';

import type { MessageTable } from '../messageTable';

export const rateLimitErrors: MessageTable<RateLimitName> = {
  limit_codes_per_hour: {
    fr: 'Limite de 5 codes par heure atteinte. Réessayez plus tard.',
    en: 'You have reached the limit of 5 codes an hour. Try again later.',
  },
  limit_codes_per_day: {
    fr: 'Limite de 10 codes par jour atteinte. Réessayez demain.',
    en: 'You have reached the limit of 10 codes a day. Try again tomorrow.',
  },
  limit_codes_per_ip: {
    fr: 'Trop de codes ont été demandés depuis votre réseau. Réessayez dans une heure.',
    en: 'Too many codes were requested from your network. Try again in an hour.',
  },
  limit_sms_budget: {
    fr: 'Nous ne pouvons plus envoyer de SMS aujourd’hui. Réessayez demain.',
    en: 'We cannot send any more SMS today. Try again tomorrow.',
  },
  limit_sms_per_account: {
    fr: 'Limite de 10 codes par SMS et par jour atteinte. Réessayez demain.',
    en: 'You have reached the limit of 10 SMS codes a day. Try again tomorrow.',
  },
  limit_passkey_challenges: {
    fr: 'Trop d’essais depuis votre réseau. Connectez-vous avec un code.',
    en: 'Too many tries came from your network. Sign in with a code instead.',
  },
  limit_uploads: {
    fr: 'Limite de 500 photos par jour atteinte. Réessayez demain.',
    en: 'You have reached the limit of 500 photos a day. Try again tomorrow.',
  },
  limit_listings: {
    fr: 'Limite de 50 annonces par jour atteinte. Réessayez demain.',
    en: 'You have reached the limit of 50 listings a day. Try again tomorrow.',
  },
  limit_messages: {
    fr: 'Limite de 60 messages par minute atteinte. Patientez un instant.',
    en: 'You have reached the limit of 60 messages a minute. Wait a moment.',
  },
  limit_reports: {
    fr: 'Limite de 20 signalements par jour atteinte. Réessayez demain.',
    en: 'You have reached the limit of 20 reports a day. Try again tomorrow.',
  },
  limit_contacts: {
    fr: 'Limite de 100 numéros par jour atteinte. Écrivez au vendeur dans Luumo.',
    en: 'You have reached the limit of 100 numbers a day. Chat with the seller instead.',
  },
  limit_prompts_per_account: {
    fr: 'Limite de 10 demandes de paiement par heure atteinte. Réessayez plus tard.',
    en: 'You have reached the limit of 10 payment requests an hour. Try again later.',
  },
  limit_prompts_per_payer: {
    fr: 'Ce numéro a reçu 10 demandes de paiement en une heure. Réessayez plus tard.',
    en: 'This number has had 10 payment requests in an hour. Try again later.',
  },
  limit_payer_numbers: {
    fr: 'Limite de 3 numéros payeurs par jour atteinte. Utilisez l’un des précédents.',
    en: 'You have reached the limit of 3 payer numbers a day. Use one of the earlier ones.',
  },
};
