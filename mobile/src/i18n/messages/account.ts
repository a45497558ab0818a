import type { MessageTable } from '../messageTable';

export const account = {
  title: { fr: 'Mon compte', en: 'My account' },
  signInTitle: { fr: 'Votre place au marché', en: 'Your place at the market' },
  signInBody: {
    fr: 'Connectez-vous pour retrouver vos annonces, vos favoris et vos crédits.',
    en: 'Sign in to find your listings, favourites and credits.',
  },
  activeTab: { fr: 'Annonces actives', en: 'Active ads' },
  inactiveTab: { fr: 'Expirées/vendues', en: 'Expired/sold' },
  bannersTab: { fr: 'Bannières', en: 'Banners' },
  creditsTab: { fr: 'Crédits', en: 'Credits' },
  ordersTab: { fr: 'Commandes', en: 'Orders' },
  favourites: { fr: 'Favoris', en: 'Favourites' },
  alerts: { fr: 'Alertes', en: 'Alerts' },
  partners: { fr: 'Partenaires', en: 'Partners' },
  moderation: { fr: 'Modération', en: 'Moderation' },
} satisfies MessageTable;
