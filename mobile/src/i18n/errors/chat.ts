import type { CHAT_ERRORS } from '@luumo/contract/errors/chat';

import type { MessageTable } from '../messageTable';

export const chatErrors: MessageTable<keyof typeof CHAT_ERRORS> = {
  own_listing: { fr: 'Il s’agit de votre propre annonce.', en: 'This is your own listing.' },
  listing_closed: {
    fr: 'Cette annonce n’est plus en vente.',
    en: 'This listing is no longer for sale.',
  },
  message_empty: { fr: 'Écrivez un message.', en: 'Write a message.' },
  own_offer: {
    fr: 'Vous ne pouvez pas répondre à votre propre offre.',
    en: 'You cannot answer your own offer.',
  },
  offer_not_open: {
    fr: 'Cette offre a déjà reçu une réponse ou a été remplacée.',
    en: 'This offer has already been answered or replaced.',
  },
  chat_user_deleted: {
    fr: 'Cette personne a supprimé son compte. Vous ne pouvez plus lui écrire.',
    en: 'This person deleted their account. You can no longer write to them.',
  },
  chat_listing_deleted: {
    fr: 'L’annonce a été supprimée. Cette discussion est en lecture seule.',
    en: 'The listing was deleted. This chat is read-only.',
  },
  chat_listing_hidden: {
    fr: 'L’annonce a été masquée. Cette discussion est en lecture seule.',
    en: 'The listing was hidden. This chat is read-only.',
  },
  blocked_by_you: {
    fr: 'Vous avez bloqué cette personne. Débloquez-la pour la contacter.',
    en: 'You blocked this person. Unblock them to get in touch.',
  },
  blocked_by_user: {
    fr: 'Vous ne pouvez plus contacter cette personne.',
    en: 'You can no longer contact this person.',
  },
};
