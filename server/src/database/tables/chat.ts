import type { Message, OfferStatus } from '@luumo/contract/chat';
import type { Timestamp } from '@luumo/contract/common';
import type { Generated } from 'kysely';

export interface ChatTables {
  conversations: {
    id: string;
    listingId: string | null;
    listingTitle: string | null;
    sellerProfileId: string | null;
    buyerUserId: string;
    sellerUserId: string;
    lastSequence: Generated<number>;
    lastMessageAt: Timestamp | null;
    hasAcceptedOffer: Generated<boolean>;
    createdAt: Timestamp;
  };
  conversationParticipants: {
    conversationId: string;
    userId: string;
    readSequence: Generated<number>;
    unreadCount: Generated<number>;
    lastActivityAt: Timestamp | null;
  };
  messages: {
    id: string;
    conversationId: string;
    sequence: number;
    senderId: string;
    kind: Message['kind'];
    body: string | null;
    photoKey: string | null;
    offerXaf: number | null;
    offerQuantity: number | null;
    offerUnit: string | null;
    offerStatus: OfferStatus | null;
    answeredOfferId: string | null;
    createdAt: Timestamp;
    readAt: Timestamp | null;
  };
  blocks: {
    blockerUserId: string;
    blockedUserId: string;
    blockedProfileId: string | null;
    createdAt: Timestamp;
  };
}
