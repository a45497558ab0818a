import type { MODERATION_ERRORS } from '@luumo/contract/errors/moderation';

import type { MessageTable } from '../messageTable';

export const moderationErrors: MessageTable<keyof typeof MODERATION_ERRORS> = {
  own_case: {
    fr: 'Ce dossier vous concerne : un autre modérateur doit le traiter.',
    en: 'This case involves you, so another moderator must decide it.',
  },
};
