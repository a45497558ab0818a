import type { DISCOVERY_ERRORS } from '@luumo/contract/errors/discovery';

import type { MessageTable } from '../messageTable';

export const discoveryErrors: MessageTable<keyof typeof DISCOVERY_ERRORS> = {
  search_too_long: {
    fr: 'La recherche est limitée à 100 caractères.',
    en: 'A search is limited to 100 characters.',
  },
  price_range_inverted: {
    fr: 'Le prix minimum dépasse le prix maximum.',
    en: 'The minimum price is above the maximum.',
  },
  position_required: {
    fr: 'Indiquez où vous êtes pour trier par distance.',
    en: 'Say where you are to sort by distance.',
  },
  saved_search_limit: {
    fr: 'Vous avez déjà 20 alertes. Supprimez-en une pour en créer une autre.',
    en: 'You already have 20 alerts. Delete one to make another.',
  },
  stars_required: { fr: 'Choisissez de 1 à 5 étoiles.', en: 'Choose from 1 to 5 stars.' },
  comment_too_long: {
    fr: 'Le commentaire est limité à 500 caractères.',
    en: 'A comment is limited to 500 characters.',
  },
  rating_requires_offer: {
    fr: 'Vous pourrez noter ce vendeur une fois une offre acceptée.',
    en: 'You can rate this seller once an offer is accepted.',
  },
  rating_requires_phone: {
    fr: 'Vérifiez votre numéro pour noter ce vendeur.',
    en: 'Verify your phone number to rate this seller.',
  },
};
