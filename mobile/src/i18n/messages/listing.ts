import type { MessageTable } from '../messageTable';

export const listing = {
  title: { fr: 'Annonce', en: 'Listing' },
  photos: { fr: 'Photos', en: 'Photos' },
  photoLabel: { fr: 'Photo {{position}} sur {{total}}', en: 'Photo {{position}} of {{total}}' },
  previousPhoto: { fr: 'Photo précédente', en: 'Previous photo' },
  nextPhoto: { fr: 'Photo suivante', en: 'Next photo' },
  description: { fr: 'Description', en: 'Description' },
  negotiable: { fr: 'Prix négociable', en: 'Negotiable' },
  weightAndPrice: {
    fr: '{{weight}} kg par {{unit}} · {{price}} le kg',
    en: '{{weight}} kg per {{unit}} · {{price}} per kg',
  },
  available: { fr: 'Disponible : {{amount}} {{unit}}', en: 'Available: {{amount}} {{unit}}' },
  postedOn: { fr: 'Publiée le {{date}}', en: 'Posted on {{date}}' },
  expiresOn: { fr: 'Expire le {{date}}', en: 'Expires on {{date}}' },
  expiredOn: { fr: 'Expirée le {{date}}', en: 'Expired on {{date}}' },
  sold: { fr: 'Vendu', en: 'Sold' },
  hidden: { fr: 'Masquée', en: 'Hidden' },
  unlistedForOwner: {
    fr: 'Votre annonce n’apparaît plus dans les recherches.',
    en: 'Your listing no longer appears in searches.',
  },
  unlistedForBuyer: {
    fr: 'Ce produit n’est plus proposé à la vente.',
    en: 'This is no longer for sale.',
  },
  hiddenTitle: { fr: 'Annonce masquée aux acheteurs', en: 'Hidden from buyers' },
  hidden_pending_review_reason: {
    fr: 'Plusieurs personnes l’ont signalée. Un modérateur va l’examiner.',
    en: 'Several people reported it. A moderator will review it.',
  },
  hidden_fraud_reason: {
    fr: 'Un modérateur l’a masquée pour fraude.',
    en: 'A moderator hid it for fraud.',
  },
  hidden_prohibited_item_reason: {
    fr: 'Un modérateur l’a masquée : cet article est interdit.',
    en: 'A moderator hid it because the item is prohibited.',
  },
  hidden_offensive_content_reason: {
    fr: 'Un modérateur l’a masquée pour contenu offensant.',
    en: 'A moderator hid it for offensive content.',
  },
  hidden_spam_reason: {
    fr: 'Un modérateur l’a masquée pour spam.',
    en: 'A moderator hid it as spam.',
  },
  hidden_other_reason: {
    fr: 'Un modérateur l’a masquée : elle ne respecte pas les règles de Luumo.',
    en: 'A moderator hid it because it breaks Luumo’s rules.',
  },
  openMap: { fr: 'Voir sur la carte', en: 'Open in maps' },
  approximatePoint: {
    fr: '{{town}} · position à 1 km près',
    en: '{{town}} · position to about 1 km',
  },
  paymentAdvice: {
    fr: 'Luumo ne garde l’argent de personne : vous payez le vendeur directement. Vérifiez la marchandise et payez à la livraison.',
    en: 'Luumo holds no one’s money: you pay the seller directly. Check the goods and pay on delivery.',
  },
  report: { fr: 'Signaler', en: 'Report' },
  boost: { fr: 'Booster', en: 'Boost' },
  markSold: { fr: 'Marquer vendu', en: 'Mark sold' },
  markSoldTitle: { fr: 'Tout est vendu ?', en: 'Is it all sold?' },
  markSoldBody: {
    fr: 'L’annonce quitte les recherches et vos discussions restent ouvertes. Vous pourrez la remettre en vente depuis « Expirées/vendues ».',
    en: 'The listing leaves searches and your chats stay open. You can put it back on sale from “Expired/sold”.',
  },
  markSoldConfirm: { fr: 'Oui, c’est vendu', en: 'Yes, it is sold' },
  undoSold: { fr: 'Remettre en vente', en: 'Put back on sale' },
  renew: { fr: 'Renouveler gratuitement', en: 'Renew for free' },
  extend: { fr: 'Prolonger avec des crédits', en: 'Extend with credits' },
  delete: { fr: 'Supprimer l’annonce', en: 'Delete listing' },
  deleteTitle: { fr: 'Supprimer cette annonce ?', en: 'Delete this listing?' },
  deleteBody: {
    fr: '« {{title}} » et ses photos seront définitivement supprimées. Les options en cours ne sont pas remboursées.',
    en: '“{{title}}” and its photos will be deleted for good. Running options are not refunded.',
  },
  viewCount_one: { fr: '{{amount}} vue', en: '{{amount}} view' },
  viewCount_other: { fr: '{{amount}} vues', en: '{{amount}} views' },
  favouriteCount_one: { fr: '{{amount}} favori', en: '{{amount}} favourite' },
  favouriteCount_other: { fr: '{{amount}} favoris', en: '{{amount}} favourites' },
  contactCount_one: { fr: '{{amount}} contact', en: '{{amount}} contact' },
  contactCount_other: { fr: '{{amount}} contacts', en: '{{amount}} contacts' },
  noActiveTitle: { fr: 'Aucune annonce en ligne', en: 'No active ads' },
  noActiveBody: {
    fr: 'Une photo, un prix, et votre annonce est visible gratuitement pendant 30 jours.',
    en: 'Add a photo and a price, and buyers see your listing for 30 days, for free.',
  },
  publishOne: { fr: 'Publier une annonce', en: 'Publish a listing' },
  noInactiveTitle: { fr: 'Aucune annonce expirée ou vendue', en: 'Nothing expired or sold' },
  noInactiveBody: {
    fr: 'Vous les retrouverez ici pour les remettre en vente.',
    en: 'Those listings wait here, ready to go back on sale.',
  },
} satisfies MessageTable;
