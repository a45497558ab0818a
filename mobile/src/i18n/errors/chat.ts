import type { CHAT_ERRORS } from '@luumo/contract/errors/chat';

import type { MessageTable } from '../messageTable';

export const chatErrors: MessageTable<keyof typeof CHAT_ERRORS> = {
  own_listing: { fr: 'Il s’agit de votre propre annonce.', en: 'This is your own listing.' },
};
