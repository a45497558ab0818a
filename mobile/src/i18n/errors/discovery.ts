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
};
