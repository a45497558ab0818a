import type { MODERATION_ERRORS } from '@luumo/contract/errors/moderation';

import type { MessageTable } from '../messageTable';

export const moderationErrors: MessageTable<keyof typeof MODERATION_ERRORS> = {
  reason_required: { fr: 'Choisissez un motif.', en: 'Choose a reason.' },
  report_own_content: {
    fr: 'Vous ne pouvez pas signaler votre propre compte ni ce que vous avez publié.',
    en: 'You cannot report your own account or what you posted.',
  },
  already_reported: {
    fr: 'Vous avez déjà fait ce signalement. Un modérateur va l’examiner.',
    en: 'You have already reported this. A moderator will review it.',
  },
  own_case: {
    fr: 'Ce dossier vous concerne : un autre modérateur doit le traiter.',
    en: 'This case involves you, so another moderator must decide it.',
  },
  case_already_decided: {
    fr: 'Ce dossier a déjà été traité. La décision figure dans l’historique.',
    en: 'This case has already been decided. The decision is in the history.',
  },
  no_listing_to_hide: {
    fr: 'L’annonce a été supprimée : il n’y a plus rien à masquer.',
    en: 'The listing was deleted, so there is nothing to hide.',
  },
  action_already_undone: {
    fr: 'Cette décision a déjà été annulée.',
    en: 'This decision has already been undone.',
  },
  action_not_undoable: {
    fr: 'Impossible d’annuler : l’annonce ou le compte n’existe plus.',
    en: 'This cannot be undone: the listing or account no longer exists.',
  },
};
