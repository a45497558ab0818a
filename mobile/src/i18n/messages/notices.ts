import type { MessageTable } from '../messageTable';

export const notices = {
  title: { fr: 'Notifications', en: 'Notifications' },
  emptyTitle: { fr: 'Rien de nouveau', en: 'Nothing new' },
  emptyBody: {
    fr: 'Vos messages, vos paiements et les nouvelles de vos annonces s’afficheront ici.',
    en: 'Messages, payment results and news of your listings will appear here.',
  },
  unread: { fr: 'Nouveau', en: 'New' },
  unreadCount_one: { fr: '{{count}} non lue', en: '{{count}} unread' },
  unreadCount_other: { fr: '{{count}} non lues', en: '{{count}} unread' },
  dismiss: { fr: 'Fermer la notification', en: 'Close the notification' },
  markAllRead: { fr: 'Tout marquer comme lu', en: 'Mark all as read' },

  permissionMissing: {
    fr: 'Ce téléphone ne vous prévient pas quand un message arrive.',
    en: 'This phone does not tell you when a message arrives.',
  },
  allow: { fr: 'Autoriser les notifications', en: 'Allow notifications' },
  openPhoneSettings: { fr: 'Ouvrir les réglages du téléphone', en: 'Open the phone’s settings' },

  switchesIntro: {
    fr: 'Choisissez ce qui fait sonner votre téléphone. Tout reste visible sous la cloche de l’accueil.',
    en: 'Choose what makes your phone ring. Everything still appears under the bell on Home.',
  },
  messages: { fr: 'Messages', en: 'Messages' },
  messagesDetail: { fr: 'Questions et offres', en: 'Questions and offers' },
  payments: { fr: 'Paiements', en: 'Payments' },
  paymentsDetail: { fr: 'Achats de crédits', en: 'Credit purchases' },
  listings: { fr: 'Mes annonces', en: 'My listings' },
  listingsDetail: { fr: 'Expiration, modération', en: 'Expiry and moderation' },
  partners: { fr: 'Partenaires', en: 'Partners' },
  partnersDetail: { fr: 'Demandes, réponses', en: 'Requests and answers' },
  alerts: { fr: 'Alertes', en: 'Alerts' },
  alertsDetail: { fr: 'Nouveautés, baisses de prix', en: 'New matches, price drops' },
  account: { fr: 'Mon compte', en: 'My account' },
  accountDetail: { fr: 'Numéro et statut', en: 'Number and status' },
} satisfies MessageTable;
