import type { CORE_ERRORS } from '@luumo/contract/errors/core';

import type { MessageTable } from '../messageTable';

export const coreErrors: MessageTable<keyof typeof CORE_ERRORS | 'network_failed'> = {
  network_failed: {
    fr: 'Pas de réponse. Vérifiez votre connexion, puis réessayez.',
    en: 'No answer came. Check your connection, then try again.',
  },
  bad_request: {
    fr: 'La demande n’a pas abouti. Réessayez.',
    en: 'That did not go through. Try again.',
  },
  validation_failed: { fr: 'Vérifiez les champs signalés.', en: 'Check the marked fields.' },
  unauthenticated: { fr: 'Reconnectez-vous pour continuer.', en: 'Sign in again to continue.' },
  forbidden: { fr: 'Votre compte ne permet pas cette action.', en: 'Your account cannot do this.' },
  account_suspended: { fr: 'Votre compte est suspendu.', en: 'Your account is suspended.' },
  not_found: { fr: 'Ce contenu n’est plus disponible.', en: 'This is no longer available.' },
  id_conflict: {
    fr: 'La demande n’a pas abouti. Recommencez.',
    en: 'That did not go through. Start again.',
  },
  body_too_large: {
    fr: 'Le texte est trop long pour être envoyé.',
    en: 'The text is too long to send.',
  },
  internal_error: {
    fr: 'Un problème est survenu. Réessayez dans un instant.',
    en: 'Something went wrong. Try again in a moment.',
  },
  service_unavailable: {
    fr: 'Le service est momentanément indisponible. Réessayez bientôt.',
    en: 'The service is unavailable for now. Try again soon.',
  },
  required: { fr: 'Ce champ est obligatoire.', en: 'This field is required.' },
  invalid_value: { fr: 'Cette valeur n’est pas acceptée.', en: 'This value is not accepted.' },
  text_too_long: { fr: '2 000 caractères au maximum.', en: 'Use 2,000 characters at most.' },
  cursor_invalid: {
    fr: 'La liste a changé. Actualisez-la.',
    en: 'The list has changed. Refresh it.',
  },
  region_required: { fr: 'Choisissez une région.', en: 'Choose a region.' },
  number_invalid: { fr: 'Écrivez un nombre en chiffres.', en: 'Write a number in digits.' },
  number_not_whole: {
    fr: 'Écrivez un nombre entier, sans décimales.',
    en: 'Write a whole number, with no decimals.',
  },
  price_out_of_range: {
    fr: 'Le prix doit être compris entre 1 et 100 000 000 FCFA.',
    en: 'The price must be from 1 to 100,000,000 FCFA.',
  },
  quantity_out_of_range: {
    fr: 'La quantité doit être comprise entre 1 et 1 000 000.',
    en: 'The quantity must be from 1 to 1,000,000.',
  },
  weight_out_of_range: {
    fr: 'Le poids doit être compris entre 0,01 et 100 000 kg.',
    en: 'The weight must be from 0.01 to 100,000 kg.',
  },
  weight_ambiguous: {
    fr: 'Ce poids peut se lire de deux façons. Écrivez par exemple 1500 ou 1,5.',
    en: 'This weight reads two ways. Write, for example, 1500 or 1.5.',
  },
  phone_invalid: {
    fr: 'Saisissez un seul numéro mobile : neuf chiffres, commençant par 6.',
    en: 'Enter one mobile number: nine digits, starting with 6.',
  },
  phone_foreign: {
    fr: 'Utilisez un numéro camerounais (+237).',
    en: 'Use a Cameroonian number (+237).',
  },
  phone_fixed_line: {
    fr: 'C’est un numéro fixe. Utilisez un numéro mobile.',
    en: 'This is a fixed line. Use a mobile number.',
  },
  phone_missing_leading_six: {
    fr: 'Les numéros ont neuf chiffres : ajoutez le 6 au début.',
    en: 'Numbers have nine digits: add the leading 6.',
  },
};
