import type { OfferAnswer } from '@luumo/contract/chat';

import type { SampleAccountKey } from './accounts';

/** A text, an offer, the answer to the preceding offer, or a copy of one of the listing's photos. */
export type SampleContent =
  | string
  | { offerXaf: number; offerQuantity: number }
  | { status: OfferAnswer }
  | { photoIndex: number };

export interface SampleChat {
  title: string;
  buyer: SampleAccountKey;
  seller: SampleAccountKey;
  messages: [sender: 'buyer' | 'seller', content: SampleContent][];
  /** Leaves the last message unread. */
  isUnread?: boolean;
}

/** Oldest first. */
export const SAMPLE_CHATS: SampleChat[] = [
  {
    title: 'Régimes de plantain',
    buyer: 'buyer',
    seller: 'lekie',
    messages: [
      ['buyer', { offerXaf: 4000, offerQuantity: 12 }],
      ['seller', { status: 'declined' }],
      ['seller', 'Ce sont de gros régimes, je ne peux pas descendre autant.'],
      ['buyer', { offerXaf: 5000, offerQuantity: 12 }],
      ['seller', { status: 'accepted' }],
    ],
  },
  {
    title: 'Irish potatoes, freshly dug',
    buyer: 'buyer',
    seller: 'mezam',
    isUnread: true,
    messages: [
      ['buyer', 'Good morning. Can you deliver to Douala?'],
      ['seller', 'Yes, our truck goes down every Thursday.'],
      ['buyer', { offerXaf: 21000, offerQuantity: 4 }],
      ['seller', { offerXaf: 23000, offerQuantity: 4 }],
    ],
  },
  {
    title: 'Tomates fraîches du Noun',
    buyer: 'lekie',
    seller: 'noun',
    messages: [
      ['buyer', { offerXaf: 8000, offerQuantity: 15 }],
      ['seller', { status: 'accepted' }],
      ['buyer', 'Merci, les cageots sont bien arrivés.'],
    ],
  },
  {
    title: 'Maïs sec en grains',
    buyer: 'moungo',
    seller: 'noun',
    messages: [
      ['buyer', { offerXaf: 20500, offerQuantity: 3 }],
      ['seller', { status: 'accepted' }],
    ],
  },
  {
    title: 'Maïs sec en grains',
    buyer: 'wouri',
    seller: 'noun',
    messages: [
      ['buyer', { offerXaf: 20000, offerQuantity: 20 }],
      ['seller', { status: 'accepted' }],
      ['seller', 'Le camion part de Foumbot lundi matin.'],
    ],
  },
  {
    title: 'Maïs sec en grains',
    buyer: 'buyer',
    seller: 'noun',
    isUnread: true,
    messages: [
      ['buyer', 'Bonjour, c’est encore disponible ?'],
      ['seller', 'Bonjour ! Oui, voici le stock de ce matin.'],
      ['seller', { photoIndex: 0 }],
      ['buyer', { offerXaf: 19000, offerQuantity: 5 }],
      ['seller', { offerXaf: 20000, offerQuantity: 5 }],
      ['buyer', { status: 'accepted' }],
      ['seller', 'Je livre samedi vers 9 h. Vous paierez à la réception.'],
    ],
  },
  {
    title: 'Tomates fraîches du Noun',
    buyer: 'buyer',
    seller: 'noun',
    isUnread: true,
    messages: [
      ['buyer', 'Pouvez-vous ajouter des tomates à la livraison de samedi ?'],
      ['buyer', { offerXaf: 7500, offerQuantity: 6 }],
    ],
  },
];
