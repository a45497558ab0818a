import type { MessageTable } from '../messageTable';

export const boost = {
  title: { fr: 'Booster l’annonce', en: 'Boost' },
  publishedTitle: { fr: 'Votre annonce est publiée', en: 'Your listing is published' },
  publishedBody: {
    fr: 'Visible jusqu’au {{date}}. Les options ci-dessous sont facultatives.',
    en: 'Buyers can see it until {{date}}. The options below are up to you.',
  },
  skip: { fr: 'Passer et voir l’annonce', en: 'Skip and view listing' },
  viewListing: { fr: 'Voir l’annonce', en: 'View listing' },
  optionsTitle: { fr: 'Touchez plus d’acheteurs', en: 'Reach more buyers' },
  chooseOption: { fr: 'Choisissez une option', en: 'Choose an option' },

  option_priority: { fr: 'Priorité', en: 'Priority' },
  option_extra_images: { fr: 'Photos en plus', en: 'Extra images' },
  option_extend_duration: { fr: 'Prolongation', en: 'Extend duration' },
  option_partner_reco: { fr: 'Recommandation d’un partenaire', en: 'Partner recommendation' },
  detail_priority: {
    fr: 'En tête des résultats pendant 7 jours.',
    en: 'At the top of results for 7 days.',
  },
  detail_extra_images: {
    fr: 'Jusqu’à 10 photos sur cette annonce, sans limite de durée.',
    en: 'Up to 10 photos, with no end date.',
  },
  detail_extend_duration: { fr: 'Visible 30 jours de plus.', en: 'Visible for 30 more days.' },
  detail_partner_reco: {
    fr: 'Un badge de confiance. Remboursée en cas de refus ou sans réponse sous 7 jours.',
    en: 'A badge of trust. Refunded if declined or unanswered for 7 days.',
  },
  freePhotoLimit: {
    fr: 'Une annonce gratuite est limitée à 3 photos',
    en: 'A free listing takes up to 3 photos',
  },

  visibleUntil: { fr: 'Visible jusqu’au {{date}}', en: 'Visible until {{date}}' },
  expiredOn: { fr: 'Expirée le {{date}}', en: 'Expired on {{date}}' },
  priorityUntil: { fr: 'En tête jusqu’au {{date}}', en: 'On top until {{date}}' },
  priorityMovesExpiry: {
    fr: 'En tête jusqu’au {{date}}. L’expiration de l’annonce sera repoussée à cette date, sans frais.',
    en: 'On top until {{date}}. The listing’s expiry will move to that date, at no extra cost.',
  },
  partnerChosen: {
    fr: 'La demande sera envoyée à {{name}}',
    en: 'The request will go to {{name}}',
  },
  freeRenewal: {
    fr: 'Vous pouvez encore renouveler cette annonce pour 30 jours sans payer.',
    en: 'You can still renew this listing for 30 days without paying.',
  },
  renew: { fr: 'Renouveler gratuitement', en: 'Renew for free' },
  unavailableTitle: { fr: 'Aucune option disponible', en: 'No options available' },

  paidTitle: { fr: 'Achat confirmé', en: 'Purchase confirmed' },
  paid: { fr: 'Vous avez payé {{price}}.', en: 'You paid {{price}}.' },
  paidWithPartner: {
    fr: 'Vous avez payé {{price}}. Le partenaire a 7 jours pour répondre.',
    en: 'You paid {{price}}. The partner has 7 days to answer.',
  },
} satisfies MessageTable;
