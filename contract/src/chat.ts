import { z } from 'zod';

import { allowBlank, priceSchema, quantitySchema } from './amounts';
import { idSchema, pageQuerySchema, timestampSchema } from './common';
import { MAX_TEXT_LENGTH } from './limits';
import { listingSchema } from './listings';
import { storageKeySchema } from './media';
import { multilineTextSchema } from './text';

const offerStatusSchema = z.enum(['open', 'accepted', 'declined', 'replaced']);
export type OfferStatus = z.infer<typeof offerStatusSchema>;

/** The content fields of a deleted user's message are all null. */
export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  sequence: z.number().describe('Position in the conversation, from 1 and without gaps'),
  senderId: z.string(),
  kind: z.enum(['text', 'photo', 'offer']),
  body: z.string().nullable(),
  photo: z.object({ url: z.string(), previewUrl: z.string() }).nullable(),
  offerXaf: z.number().nullable().describe('Price of one offerUnit'),
  offerQuantity: z.number().nullable(),
  offerUnit: z.string().nullable(),
  offerStatus: offerStatusSchema.nullable(),
  answeredOfferId: z
    .string()
    .nullable()
    .describe('The offer that this message accepts or declines'),
  createdAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const messageBodySchema = multilineTextSchema
  .min(1, 'message_empty')
  .max(MAX_TEXT_LENGTH, 'text_too_long');

export const offerTermsSchema = z.object({
  offerXaf: priceSchema,
  offerQuantity: allowBlank(quantitySchema).default(null),
});
export type OfferTerms = z.infer<typeof offerTermsSchema>;

export function getOfferTotal({ offerXaf, offerQuantity }: OfferTerms): number {
  return offerXaf * (offerQuantity ?? 1);
}

export const conversationReferenceSchema = z.object({ conversationId: idSchema });

const messageAddressSchema = conversationReferenceSchema.extend({ id: idSchema.optional() });

export const messageCreateSchema = z.discriminatedUnion('kind', [
  messageAddressSchema.extend({ kind: z.literal('text'), body: messageBodySchema }),
  messageAddressSchema.extend({ kind: z.literal('photo'), storageKey: storageKeySchema }),
  messageAddressSchema.extend({ kind: z.literal('offer'), ...offerTermsSchema.shape }),
]);
export type MessageCreate = z.infer<typeof messageCreateSchema>;

export const offerAnswerSchema = z.object({
  status: offerStatusSchema.extract(['accepted', 'declined']),
});
export type OfferAnswer = z.infer<typeof offerAnswerSchema>['status'];

const sequenceSchema = z.int32().min(0);

export const messagesQuerySchema = z.object({
  cursor: z.coerce
    .number('cursor_invalid')
    .pipe(sequenceSchema)
    .optional()
    .describe('Returns only messages with a lower sequence'),
  after: z.coerce
    .number()
    .pipe(sequenceSchema)
    .optional()
    .describe('Returns only messages with a higher sequence'),
});
export type MessagesQuery = z.infer<typeof messagesQuerySchema>;

export const readPositionSchema = z.object({ sequence: sequenceSchema });

/** `readerId` has read every message up to and including `sequence`. */
export interface ReadReceipt {
  conversationId: string;
  readerId: string;
  sequence: number;
}

/** Each reason is also the error code of a refused message. */
const readOnlyReasonSchema = z.enum([
  'chat_user_deleted',
  'chat_listing_deleted',
  'chat_listing_hidden',
  'blocked_by_you',
  'blocked_by_user',
]);
export type ReadOnlyReason = z.infer<typeof readOnlyReasonSchema>;

/** A conversation as one of its two participants sees it. */
export const conversationSchema = z.object({
  id: z.string(),
  listingId: z.string().nullable(),
  listingTitle: z.string().nullable(),
  listing: listingSchema
    .pick({ id: true, status: true, priceXaf: true, unit: true, thumbnailUrl: true })
    .nullable()
    .describe('Null when the listing is deleted or out of public view'),
  buyerUserId: z.string(),
  sellerUserId: z.string(),
  counterpart: z.object({
    userId: z.string(),
    name: z.string().nullable().describe('Null for a deleted user'),
    logoUrl: z.string().nullable(),
    isSeller: z.boolean(),
    isBlocked: z.boolean(),
    canCall: z.boolean(),
    readSequence: z.number(),
  }),
  readOnlyReason: readOnlyReasonSchema.nullable(),
  hasAcceptedOffer: z.boolean(),
  readSequence: z.number(),
  unreadCount: z.number(),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: timestampSchema.nullable(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const conversationCreateSchema = z.object({ id: idSchema.optional(), listingId: idSchema });
export type ConversationCreate = z.infer<typeof conversationCreateSchema>;

export const conversationsQuerySchema = pageQuerySchema.extend({ listingId: idSchema.optional() });
export type ConversationsQuery = z.infer<typeof conversationsQuerySchema>;

export const unreadMessagesSchema = z.object({ unreadCount: z.number() });
export type UnreadMessages = z.infer<typeof unreadMessagesSchema>;

export const blockedUserSchema = z.object({
  id: z.string(),
  name: z.string(),
  blockedAt: timestampSchema,
});
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const sellerContactSchema = z.object({
  phone: z.string().nullable().describe('E.164; null unless the seller has verified a number'),
  whatsapp: z.string().nullable().describe('The same number; null without whatsappOptIn'),
});
export type SellerContact = z.infer<typeof sellerContactSchema>;
