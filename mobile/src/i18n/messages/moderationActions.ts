import type { MessageTable } from '../messageTable';

/** For each staff action: its button, its explanation before confirming, and its log entry. */
export const moderationActions = {
  decisionReason: { fr: 'Motif communiqué', en: 'Reason they will see' },

  action_hide_listing: { fr: 'Masquer l’annonce', en: 'Hide listing' },
  effect_hide_listing: {
    fr: 'L’annonce de {{name}} sera masquée et ses discussions passeront en lecture seule. Vous pourrez annuler depuis l’historique.',
    en: 'The listing by {{name}} will be hidden and its chats become read-only. You can undo this from History.',
  },
  logged_hide_listing: { fr: 'Annonce masquée', en: 'Listing hidden' },

  action_suspend_user: { fr: 'Suspendre', en: 'Suspend user' },
  effect_suspend_user: {
    fr: '{{name}} ne pourra plus publier ni écrire, et ses annonces, bannières et recommandations ne seront plus visibles. Une annonce signalée est en plus masquée. Vous pourrez annuler depuis l’historique.',
    en: '{{name}} will be unable to publish or send messages, and their listings, banners and recommendations leave view. A reported listing is also hidden. You can undo this from History.',
  },
  logged_suspend_user: { fr: 'Utilisateur suspendu', en: 'User suspended' },

  action_dismiss: { fr: 'Classer sans suite', en: 'Dismiss' },
  effect_dismiss: {
    fr: 'Le dossier sera clos sans sanction pour {{name}}. Un masquage automatique sera levé, et les jours perdus rendus.',
    en: 'The case closes with no action against {{name}}. Any automatic hiding is lifted, and the days lost are given back.',
  },
  logged_dismiss: { fr: 'Dossier classé sans suite', en: 'Reports dismissed' },

  action_restore_listing: { fr: 'Rétablir l’annonce', en: 'Restore listing' },
  effect_restore_listing: {
    fr: 'L’annonce de {{name}} retrouvera son état d’avant, avec les jours perdus.',
    en: 'The listing by {{name}} returns to its earlier state, with the days it lost.',
  },
  logged_restore_listing: { fr: 'Annonce rétablie', en: 'Listing restored' },

  action_lift_suspension: { fr: 'Lever la suspension', en: 'Lift suspension' },
  effect_lift_suspension: {
    fr: '{{name}} pourra de nouveau publier et écrire. Ses annonces reviendront, sauf celles qui sont masquées.',
    en: '{{name}} can publish and send messages again. Their listings return, except hidden ones.',
  },
  logged_lift_suspension: { fr: 'Suspension levée', en: 'Suspension lifted' },

  action_approve_banner: { fr: 'Approuver', en: 'Approve' },
  effect_approve_banner: {
    fr: 'La bannière de {{name}} sera diffusée dès maintenant, pour toute la durée payée.',
    en: 'The banner by {{name}} starts now, and runs for all the weeks paid.',
  },
  logged_approve_banner: { fr: 'Bannière approuvée', en: 'Banner approved' },

  action_reject_banner: { fr: 'Refuser', en: 'Reject' },
  effect_reject_banner: {
    fr: 'La bannière ne sera pas diffusée, et {{name}} récupérera ses crédits.',
    en: 'The banner will not run, and {{name}} gets the credits back.',
  },
  logged_reject_banner: { fr: 'Bannière refusée', en: 'Banner rejected' },

  action_grant_partner: { fr: 'Accepter', en: 'Accept' },
  effect_grant_partner: {
    fr: '{{name}} deviendra partenaire de confiance et pourra recommander des annonces.',
    en: '{{name}} becomes a trusted partner and can recommend listings.',
  },
  logged_grant_partner: { fr: 'Statut de partenaire accordé', en: 'Partner status granted' },

  action_reject_partner: { fr: 'Refuser', en: 'Reject' },
  effect_reject_partner: {
    fr: '{{name}} ne deviendra pas partenaire, et recevra une notification.',
    en: '{{name}} will not become a partner, and will be told.',
  },
  logged_reject_partner: { fr: 'Candidature refusée', en: 'Application rejected' },

  action_revoke_partner: { fr: 'Retirer le statut', en: 'Withdraw partner status' },
  effect_revoke_partner: {
    fr: '{{name}} ne sera plus partenaire, et ses badges disparaîtront de toutes les annonces.',
    en: '{{name}} stops being a partner, and their badges leave every listing.',
  },
  logged_revoke_partner: { fr: 'Statut de partenaire retiré', en: 'Partner status withdrawn' },

  logged_grant_moderator: { fr: 'Rôle de modérateur accordé', en: 'Moderator role granted' },
  logged_revoke_moderator: { fr: 'Rôle de modérateur retiré', en: 'Moderator role revoked' },
  logged_check_order: { fr: 'Vérification de paiement', en: 'Payment check requested' },
} satisfies MessageTable;
