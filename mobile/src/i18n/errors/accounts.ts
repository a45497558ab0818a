import type { ACCOUNT_ERRORS } from '@luumo/contract/errors/accounts';

import type { MessageTable } from '../messageTable';

export const accountErrors: MessageTable<keyof typeof ACCOUNT_ERRORS> = {
  account_deleted: { fr: 'Ce compte a été supprimé.', en: 'This account was deleted.' },
  email_invalid: {
    fr: 'Saisissez une adresse e-mail complète.',
    en: 'Enter a complete email address.',
  },
  code_format: { fr: 'Le code comporte six chiffres.', en: 'The code has six digits.' },
  code_invalid: {
    fr: 'Ce code est incorrect, expiré ou déjà utilisé.',
    en: 'This code is wrong, expired or already used.',
  },
  code_attempts_exhausted: {
    fr: 'Cinq essais incorrects. Demandez un nouveau code.',
    en: 'Five wrong tries. Ask for a new code.',
  },
  code_delivery_failed: {
    fr: 'Le code n’a pas pu être envoyé. Réessayez dans un instant.',
    en: 'We could not send the code. Try again in a moment.',
  },
  name_length: {
    fr: 'Le nom doit compter de 2 à 60 caractères.',
    en: 'The name must have 2 to 60 characters.',
  },
  phone_verification_unavailable: {
    fr: 'La vérification par SMS n’est pas disponible. Les acheteurs peuvent vous écrire dans Luumo.',
    en: 'Verification by SMS is not available. Buyers can write to you in Luumo.',
  },
  passkey_invalid: {
    fr: 'La clé d’accès a été refusée ou la demande a expiré. Réessayez.',
    en: 'The passkey was refused, or the request has expired. Try again.',
  },
  passkey_unknown: {
    fr: 'Cette clé d’accès n’est plus liée à un compte. Connectez-vous avec un code.',
    en: 'This passkey no longer belongs to an account. Sign in with a code.',
  },
  passkey_limit_reached: {
    fr: 'Vous avez déjà 10 clés d’accès. Retirez-en une dans les paramètres.',
    en: 'You already have 10 passkeys. Remove one in Settings.',
  },
};
