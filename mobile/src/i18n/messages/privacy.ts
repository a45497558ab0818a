import type { MessageTable } from '../messageTable';

export const privacy = {
  title: { fr: 'Mes données', en: 'My data' },
  downloadTitle: { fr: 'Garder une copie', en: 'Keep a copy' },
  downloadBody: {
    fr: 'Un fichier JSON avec ce que Luumo conserve sur vous : profils, annonces, messages envoyés, paiements et le reste.',
    en: 'One JSON file with what Luumo holds about you: profiles, listings, sent messages, payments and the rest.',
  },
  download: { fr: 'Télécharger mes données', en: 'Download my data' },
  deleteTitle: { fr: 'Quitter Luumo', en: 'Leave Luumo' },
  deleteBody: {
    fr: 'Vos profils, annonces, photos et messages sont effacés. Les commandes restent dans notre comptabilité, sans votre nom ni votre numéro.',
    en: 'Your profiles, listings, photos and messages are erased. Orders stay in our accounts, without your name or number.',
  },
  delete: { fr: 'Supprimer mon compte et mes données', en: 'Delete my account and data' },
  confirmTitle: { fr: 'Supprimer votre compte ?', en: 'Delete your account?' },
  confirmBody: {
    fr: 'C’est définitif. Si vous vous reconnectez, vous aurez un nouveau compte, vide.',
    en: 'This cannot be undone. If you sign in again, you get a new, empty account.',
  },
  creditsLost: {
    fr: 'Vous perdrez votre solde : {{credits}}.',
    en: 'You will lose your balance: {{credits}}.',
  },
  paymentPending: {
    fr: 'Un paiement de {{amount}} est en attente. S’il aboutit, vous ne recevrez ni crédits ni remboursement.',
    en: 'A payment of {{amount}} is pending. If it goes through, you get no credits and no refund.',
  },
  confirm: { fr: 'Supprimer définitivement', en: 'Delete permanently' },
  deletedTitle: { fr: 'Votre compte est supprimé', en: 'Your account is deleted' },
  deletedBody: {
    fr: 'Vous pouvez toujours parcourir les annonces.',
    en: 'You can still browse the listings.',
  },
} satisfies MessageTable;
