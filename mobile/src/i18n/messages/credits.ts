import type { MessageTable } from '../messageTable';

export const credits = {
  balance: { fr: 'Solde', en: 'Balance' },
  balanceValue: { fr: 'Soit {{amount}}', en: 'Worth {{amount}}' },
  yourBalance: { fr: 'Votre solde : {{balance}}', en: 'Your balance: {{balance}}' },
  shortfall: {
    fr: 'Il faut {{price}}. Vous avez {{balance}}.',
    en: 'This costs {{price}}. You have {{balance}}.',
  },
  pay: { fr: 'Payer {{price}}', en: 'Pay {{price}}' },
  topUp: { fr: 'Recharger', en: 'Top up' },

  history: { fr: 'Historique', en: 'History' },
  noEntriesTitle: { fr: 'Aucune opération', en: 'No activity yet' },
  noEntriesBody: {
    fr: 'Publier est gratuit. Les crédits servent à booster vos annonces et à diffuser des bannières.',
    en: 'Publishing is free. Credits pay for boosts and banners.',
  },
  topUpEntry: { fr: 'Recharge', en: 'Top-up' },
  bannerEntry: { fr: 'Bannière', en: 'Banner' },
  refundEntry: { fr: 'Remboursement : {{item}}', en: 'Refund: {{item}}' },
  balanceAfter: { fr: 'Solde : {{amount}}', en: 'Balance: {{amount}}' },

  checkoutTitle: { fr: 'Acheter des crédits', en: 'Buy credits' },
  pack: { fr: 'Pack', en: 'Pack' },
  creditsUnit: { fr: 'crédits', en: 'credits' },
  operator: { fr: 'Opérateur', en: 'Operator' },
  payerPhone: { fr: 'Numéro du payeur', en: 'Payer’s phone number' },
  payerPhoneHint: {
    fr: 'Le vôtre ou celui d’un proche. La demande de paiement arrive sur ce téléphone.',
    en: 'Yours or someone else’s. The payment request goes to that phone.',
  },
  creditsScope: {
    fr: 'Les crédits paient uniquement la visibilité sur Luumo. Les marchandises se règlent directement entre acheteur et vendeur : Luumo ne garde l’argent de personne.',
    en: 'Credits pay only for visibility on Luumo. Goods are paid for directly between buyer and seller: Luumo holds no one’s money.',
  },
  creditTerms: { fr: 'Lire les conditions d’utilisation', en: 'Read the terms of use' },
  alreadyWaiting: { fr: 'Un paiement est déjà en attente', en: 'A payment is already waiting' },
  topUpUnavailableTitle: { fr: 'Recharge indisponible', en: 'Top-up is unavailable' },
  topUpUnavailableBody: {
    fr: 'Le paiement mobile n’est pas proposé pour le moment. Vos crédits restent utilisables, et publier reste gratuit.',
    en: 'Mobile money is not offered at the moment. Your credits still work, and publishing is still free.',
  },

  orderTitle: { fr: 'Paiement', en: 'Payment' },
  title_created: { fr: 'Connexion à l’opérateur', en: 'Contacting the operator' },
  title_pending: { fr: 'Validez sur votre téléphone', en: 'Approve on your phone' },
  title_succeeded: { fr: 'Paiement réussi', en: 'Success' },
  title_failed: { fr: 'Échec du paiement', en: 'Failed' },
  title_expired: { fr: 'Délai dépassé', en: 'Expired' },
  body_created: {
    fr: '{{operator}} tarde à répondre. Nous continuons d’essayer : inutile de recommencer.',
    en: '{{operator}} is slow to answer. We keep trying, so there is no need to start again.',
  },
  body_pending: {
    fr: '{{operator}} demande {{amount}} au {{phone}}. Saisissez le code secret sur ce téléphone.',
    en: '{{operator}} is asking {{phone}} for {{amount}}. Enter the PIN on that phone.',
  },
  body_succeeded: {
    fr: '{{credits}} ont été ajoutés à votre solde.',
    en: '{{credits}} were added to your balance.',
  },
  body_expired: {
    fr: 'Aucune confirmation en 10 minutes. Si vous avez été débité, ne payez pas à nouveau : un paiement tardif est quand même crédité, et nous vous préviendrons.',
    en: 'No confirmation came within 10 minutes. If you were charged, do not pay again: a late payment is still credited, and we will tell you.',
  },
  failure_insufficient_funds: {
    fr: 'Le solde {{operator}} est insuffisant. Faites un dépôt, ou payez avec un autre numéro.',
    en: 'The {{operator}} balance is too low. Add money, or pay with another number.',
  },
  failure_declined: {
    fr: 'Le paiement a été refusé sur le téléphone. Rien n’a été débité.',
    en: 'The payment was declined on the phone. Nothing was charged.',
  },
  failure_approval_timeout: {
    fr: 'Le paiement n’a pas été validé à temps. Gardez le téléphone à portée de main et réessayez.',
    en: 'The payment was not approved in time. Keep the phone at hand and retry.',
  },
  failure_wallet_not_found: {
    fr: 'Ce numéro n’a pas de compte {{operator}}. Vérifiez le numéro et l’opérateur.',
    en: 'This number has no {{operator}} account. Check the number and the operator.',
  },
  failure_wallet_blocked: {
    fr: 'Ce compte {{operator}} est bloqué. Contactez l’opérateur, ou payez avec un autre numéro.',
    en: 'This {{operator}} account is blocked. Contact the operator, or pay with another number.',
  },
  failure_wallet_limit_reached: {
    fr: 'Ce compte {{operator}} a atteint son plafond. Choisissez un pack plus petit ou un autre numéro.',
    en: 'This {{operator}} account has reached its limit. Choose a smaller pack or another number.',
  },
  failure_operator_error: {
    fr: '{{operator}} ne peut pas traiter ce paiement pour le moment. Rien n’a été débité. Réessayez plus tard.',
    en: '{{operator}} cannot take this payment at the moment. Nothing was charged. Retry later.',
  },
  failure_amount_mismatch: {
    fr: '{{operator}} annonce un montant différent de la commande. Ne payez pas à nouveau : envoyez la référence ci-dessous à {{supportEmail}}.',
    en: '{{operator}} reported a different amount from the order. Do not pay again: send the reference below to {{supportEmail}}.',
  },
  failure_unspecified: {
    fr: '{{operator}} a refusé le paiement. Vérifiez que le solde couvre {{amount}}, puis réessayez.',
    en: '{{operator}} refused the payment. Check that the balance covers {{amount}}, then retry.',
  },
  dialPrompt: { fr: 'Rien ne s’affiche ? Composez', en: 'No prompt? Dial' },
  waiting: { fr: 'En attente de la confirmation…', en: 'Waiting for confirmation…' },
  waitingAdvice: {
    fr: 'Vous pouvez quitter cet écran : les crédits arriveront quand même. Luumo ne demande jamais votre code secret.',
    en: 'You can leave this screen: the credits will still arrive. Luumo never asks for your PIN.',
  },
  changeDetails: { fr: 'Changer de numéro ou de pack', en: 'Change number or pack' },

  status_created: { fr: 'En cours d’envoi', en: 'Sending' },
  status_pending: { fr: 'À valider', en: 'Pending' },
  status_succeeded: { fr: 'Payée', en: 'Paid' },
  status_failed: { fr: 'Échouée', en: 'Failed' },
  status_expired: { fr: 'Expirée', en: 'Expired' },
  receipt: { fr: 'Reçu', en: 'Receipt' },
  orderDetails: { fr: 'Commande', en: 'Order' },
  amount: { fr: 'Montant', en: 'Amount' },
  payer: { fr: 'Payeur', en: 'Payer' },
  date: { fr: 'Date', en: 'Date' },
  receiptId: { fr: 'Nº de transaction', en: 'Transaction no.' },
  orderReference: { fr: 'Référence Luumo', en: 'Luumo reference' },
  noOrdersTitle: { fr: 'Aucune commande', en: 'No orders yet' },
  noOrdersBody: {
    fr: 'Vos achats de crédits et leurs reçus apparaîtront ici.',
    en: 'Your credit purchases and their receipts will appear here.',
  },
} satisfies MessageTable;
