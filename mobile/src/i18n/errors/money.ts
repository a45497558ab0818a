import type { MONEY_ERRORS } from '@luumo/contract/errors/money';

import type { MessageTable } from '../messageTable';

export const moneyErrors: MessageTable<keyof typeof MONEY_ERRORS> = {
  not_enough_credits: { fr: 'Crédits insuffisants', en: 'Not enough credits' },
  pack_unknown: { fr: 'Choisissez un pack.', en: 'Choose a pack.' },
  operator_required: { fr: 'Choisissez un opérateur.', en: 'Choose an operator.' },
  operator_not_offered: {
    fr: 'Cet opérateur n’est pas proposé pour le moment.',
    en: 'This operator is not offered at the moment.',
  },
  operator_unreachable: {
    fr: 'L’opérateur ne répond pas. Réessayez plus tard.',
    en: 'The operator is not answering. Try again later.',
  },
  options_invalid: { fr: 'Choisissez au moins une option.', en: 'Choose at least one option.' },
  boost_partner_required: { fr: 'Choisissez un partenaire.', en: 'Choose a partner.' },
  boost_listing_closed: {
    fr: 'Une annonce vendue ou masquée ne peut pas être boostée.',
    en: 'A sold or hidden listing cannot be boosted.',
  },
  boost_listing_unpublished: { fr: 'Publiez d’abord l’annonce.', en: 'Publish the listing first.' },
  boost_listing_expired: {
    fr: 'L’annonce a expiré : prolongez d’abord sa durée.',
    en: 'The listing has expired: extend its duration first.',
  },
  extra_images_owned: {
    fr: 'Cette annonce accepte déjà 10 photos.',
    en: 'This listing already takes 10 photos.',
  },
};
