import type { MessageTable } from '../messageTable';

export const alerts = {
  addFavourite: { fr: 'Ajouter aux favoris', en: 'Add to favourites' },
  removeFavourite: { fr: 'Retirer des favoris', en: 'Remove from favourites' },
  noFavouritesTitle: { fr: 'Pas encore de favoris', en: 'No favourites yet' },
  noFavouritesBody: {
    fr: 'Touchez le cœur d’une annonce pour la retrouver ici et savoir si son prix baisse.',
    en: 'Tap the heart on a listing to keep it here and hear when its price drops.',
  },
  favouritesIntro: {
    fr: 'Nous vous prévenons quand le prix d’un favori baisse.',
    en: 'We tell you when the price of a favourite drops.',
  },
  sold: { fr: 'Vendu', en: 'Sold' },
  expired: { fr: 'Expiré', en: 'Expired' },
  browse: { fr: 'Parcourir les annonces', en: 'Browse listings' },
  saveSearch: { fr: 'M’alerter', en: 'Alert me' },
  searchSaved: { fr: 'Alerte créée', en: 'Alert set' },
  manage: { fr: 'Gérer mes alertes', en: 'Manage my alerts' },
  intro: {
    fr: 'Nous vous prévenons dès qu’une nouvelle annonce correspond, au plus une fois par heure et par alerte.',
    en: 'We tell you when a new listing matches, at most once an hour for each alert.',
  },
  usage_one: { fr: '{{count}} alerte sur {{max}}', en: '{{count}} of {{max}} alerts' },
  usage_other: { fr: '{{count}} alertes sur {{max}}', en: '{{count}} of {{max}} alerts' },
  allListings: { fr: 'Toutes les annonces', en: 'All listings' },
  deleteAlert: { fr: 'Supprimer l’alerte {{name}}', en: 'Delete the alert {{name}}' },
  noAlertsTitle: { fr: 'Pas encore d’alertes', en: 'No alerts yet' },
  noAlertsBody: {
    fr: 'Cherchez un produit, puis touchez « M’alerter » pour ne pas manquer le prochain lot.',
    en: 'Search for a product, then tap “Alert me” to hear when the next lot appears.',
  },
} satisfies MessageTable;
