import type { MessageTable } from '../messageTable';
import { moderationActions } from './moderationActions';

export const moderation = {
  ...moderationActions,
  title: { fr: 'Modération', en: 'Moderation' },
  tab_reports: { fr: 'Signalements', en: 'Reports' },
  tab_banners: { fr: 'Bannières', en: 'Banners' },
  tab_partners: { fr: 'Partenaires', en: 'Partners' },
  tab_history: { fr: 'Historique', en: 'History' },
  tab_payments: { fr: 'Paiements', en: 'Payments' },

  target_listing: { fr: 'Annonce signalée', en: 'Reported listing' },
  target_user: { fr: 'Utilisateur signalé', en: 'Reported user' },
  target_message: { fr: 'Message signalé', en: 'Reported message' },
  state_auto_hidden: { fr: 'Masquée automatiquement', en: 'Hidden automatically' },
  state_hidden: { fr: 'Masquée par un modérateur', en: 'Hidden by a moderator' },
  state_deleted: { fr: 'Supprimée par son auteur', en: 'Deleted by its owner' },
  suspended: { fr: 'Compte suspendu', en: 'Account suspended' },
  reportCount_one: { fr: '{{count}} signalement', en: '{{count}} report' },
  reportCount_other: { fr: '{{count}} signalements', en: '{{count}} reports' },
  openSince: { fr: 'Depuis le {{date}}', en: 'Since {{date}}' },
  seeReports: { fr: 'Tout voir', en: 'See all' },
  openListing: { fr: 'Voir l’annonce', en: 'Open listing' },
  openProfile: { fr: 'Voir le profil', en: 'Open profile' },
  photo: { fr: 'Photo signalée {{number}}', en: 'Reported photo {{number}}' },
  latestListings: { fr: 'Ses dernières annonces', en: 'Their latest listings' },
  latestComments: { fr: 'Ses derniers avis', en: 'Their latest rating comments' },
  noReportsTitle: { fr: 'Aucun signalement en attente', en: 'No open reports' },
  noReportsBody: {
    fr: 'Les nouveaux signalements s’afficheront ici, du plus ancien au plus récent.',
    en: 'New reports will appear here, oldest first.',
  },

  reviewDeadline: { fr: 'À examiner avant le {{date}}', en: 'Review by {{date}}' },
  noBannersTitle: { fr: 'Aucune bannière à examiner', en: 'No banners to review' },
  noBannersBody: {
    fr: 'Chaque bannière payée attend ici votre accord avant d’être diffusée.',
    en: 'Each paid banner waits here for approval before it runs.',
  },

  group_applicants: { fr: 'Candidatures', en: 'Applications' },
  group_current: { fr: 'Partenaires actuels', en: 'Current partners' },
  memberSince: { fr: 'Membre depuis {{month}}', en: 'Member since {{month}}' },
  phoneVerified: { fr: 'Numéro vérifié', en: 'Phone verified' },
  phoneUnverified: { fr: 'Numéro non vérifié', en: 'Phone not verified' },
  emptyTitle_applicants: { fr: 'Aucune candidature', en: 'No applications' },
  emptyTitle_current: { fr: 'Aucun partenaire', en: 'No partners yet' },
  noBusinessesBody: {
    fr: 'Une entreprise devient partenaire quand vous acceptez sa candidature.',
    en: 'A business becomes a partner when you accept its application.',
  },

  filter_all: { fr: 'Tout', en: 'All' },
  filter_in_force: { fr: 'Sanctions en cours', en: 'Sanctions in force' },
  deletedAccount: { fr: 'Compte supprimé', en: 'Deleted account' },
  adminCommand: { fr: 'Administration du serveur', en: 'Server administrator' },
  undoneOn: { fr: 'Décision annulée le {{date}}', en: 'Undone on {{date}}' },
  noHistoryTitle: { fr: 'Aucune décision à afficher', en: 'No decisions to show' },
  noHistoryBody: {
    fr: 'Chaque décision est consignée ici. Un masquage ou une suspension peut y être annulé.',
    en: 'Every decision is recorded here, where a hiding or suspension can be undone.',
  },

  lookupLabel: { fr: 'Numéro du payeur ou référence', en: 'Payer’s number or reference' },
  lookupSubmit: { fr: 'Chercher le paiement', en: 'Find payment' },
  lookupTitle: { fr: 'Retrouver un paiement', en: 'Look up a payment' },
  lookupBody: {
    fr: 'Saisissez le numéro qui a payé, la référence de la commande ou celle du SMS de l’opérateur.',
    en: 'Enter the number that paid, the order reference, or the reference in the operator’s SMS.',
  },
  noOrdersTitle: { fr: 'Aucun paiement trouvé', en: 'No payment found' },
  noOrdersBody: {
    fr: 'Vérifiez la référence, ou essayez les neuf chiffres du numéro qui a payé.',
    en: 'Check the reference, or try all nine digits of the number that paid.',
  },
  checkOrder: { fr: 'Réinterroger l’opérateur', en: 'Ask the operator again' },
  orderPaid: {
    fr: 'L’opérateur confirme le paiement.',
    en: 'The operator confirms the payment.',
  },
  orderUnpaid: {
    fr: 'L’opérateur ne confirme aucun paiement de ce montant.',
    en: 'The operator confirms no payment of this amount.',
  },
} satisfies MessageTable;
