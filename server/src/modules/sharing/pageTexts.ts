import type { Localized } from '@luumo/contract/common';

const FRENCH_TEXTS = {
  openGraphLocale: 'fr_FR',
  tagline: 'Le marché agricole du Cameroun',
  negotiable: 'Prix à débattre',
  seller: 'Vendeur',
  openApp: 'Ouvrir dans l’application',
  openWebApp: 'Continuer dans le navigateur',
  advice: 'Voyez la marchandise avant de payer. Luumo ne détient l’argent de personne.',
  sold: { label: 'Vendu', body: 'Ce produit a trouvé preneur.' },
  expired: { label: 'Annonce expirée', body: 'Le vendeur ne l’a pas renouvelée.' },
  unavailableTitle: 'Annonce introuvable',
  unavailableBody: 'Le lien est incorrect, ou l’annonce a été retirée.',
};

export const PAGE_TEXTS: Localized<typeof FRENCH_TEXTS> = {
  fr: FRENCH_TEXTS,
  en: {
    openGraphLocale: 'en_GB',
    tagline: 'Cameroon’s farm market',
    negotiable: 'Negotiable',
    seller: 'Seller',
    openApp: 'Open in the app',
    openWebApp: 'Continue in the browser',
    advice: 'See the goods before you pay. Luumo holds no one’s money.',
    sold: { label: 'Sold', body: 'This has found a buyer.' },
    expired: { label: 'Expired', body: 'The seller has not renewed this listing.' },
    unavailableTitle: 'Listing not found',
    unavailableBody: 'The link is wrong, or the listing has been removed.',
  },
};
