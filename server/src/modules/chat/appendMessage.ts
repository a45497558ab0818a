import type { Message } from '@luumo/contract/chat';
import { sql, type Insertable } from 'kysely';

import type { AppContext } from '../../context';
import type { Row, Transaction } from '../../database/connection';
import { prepareTransactionQuery } from '../../database/preparedQuery';
import type { Tables } from '../../database/tables';
import { AppError } from '../../errors';
import { getUserRoom } from '../../realtime/rooms';
import { lockActiveUser } from '../accounts/users';
import { upsertMessageNotice } from '../notices/messageNotices';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { selectBlockReason } from './blocks';
import { recordListingContact } from './listingContacts';
import { buildMessage } from './messages';
import { buildNoticeText } from './noticeText';
import {
  getReadOnlyReason,
  hasParticipant,
  selectCounterpartId,
  type ConversationRestrictions,
} from './participation';

export interface LockedConversation extends Row<'conversations'>, ConversationRestrictions {
  recipientId: string;
  senderName: string;
  listingUnit: string | null;
}

export type MessageContent = Omit<
  Insertable<Tables['messages']>,
  'conversationId' | 'sequence' | 'senderId' | 'createdAt' | 'readAt'
>;

interface MessageRequest {
  senderId: string;
  conversationId: string;
  /** Finds the message that an earlier attempt of the same request stored. */
  findStored: (transaction: Transaction) => Promise<Row<'messages'> | undefined>;
  /** Runs under the conversation's lock, once the sender is known to be allowed to write. */
  prepareContent: (
    transaction: Transaction,
    conversation: LockedConversation,
  ) => Promise<MessageContent>;
}

const lockConversation = prepareTransactionQuery<MessageRequest, LockedConversation>(
  (database, bind) => {
    const senderId = bind('senderId', 'uuid');
    return database
      .selectFrom('conversations')
      .innerJoin('users', (join) => join.on('users.id', '=', selectCounterpartId(senderId)))
      .leftJoin('listings', 'listings.id', 'conversations.listingId')
      .selectAll('conversations')
      .select((eb) => [
        'users.id as recipientId',
        'users.status as counterpartStatus',
        'listings.status as listingStatus',
        'listings.unit as listingUnit',
        selectBlockReason(senderId, eb.ref('users.id')).as('blockReason'),
        sql<string>`coalesce(
        (SELECT name FROM profiles WHERE id = seller_profile_id AND user_id = ${senderId}),
        (SELECT display_name FROM users WHERE id = ${senderId})
      )`.as('senderName'),
      ])
      .where('conversations.id', '=', bind('conversationId', 'uuid'))
      .where(hasParticipant(senderId))
      .forNoKeyUpdate('conversations');
  },
);

/** Stores the message, and updates its conversation and both inboxes, in one statement. */
const insertMessage = prepareTransactionQuery<Insertable<Tables['messages']>, Row<'messages'>>(
  (database, bind) => {
    const conversationId = bind('conversationId', 'uuid');
    const sequence = bind('sequence', 'integer');
    const senderId = bind('senderId', 'uuid');
    const createdAt = bind('createdAt', 'timestamptz');
    const offerStatus = bind('offerStatus', 'text');
    return database
      .with('updatedConversation', (query) =>
        query
          .updateTable('conversations')
          .set({
            lastSequence: sequence,
            lastMessageAt: createdAt,
            hasAcceptedOffer: sql`has_accepted_offer OR (${offerStatus} = 'accepted') IS TRUE`,
          })
          .where('id', '=', conversationId),
      )
      .with('updatedParticipants', (query) =>
        query
          .updateTable('conversationParticipants')
          .set({
            lastActivityAt: createdAt,
            unreadCount: sql`unread_count + (user_id <> ${senderId})::integer`,
          })
          .where('conversationId', '=', conversationId),
      )
      .insertInto('messages')
      .values({
        id: bind('id', 'uuid'),
        conversationId,
        sequence,
        senderId,
        createdAt,
        kind: bind('kind', 'text'),
        body: bind('body', 'text'),
        photoKey: bind('photoKey', 'text'),
        offerXaf: bind('offerXaf', 'integer'),
        offerQuantity: bind('offerQuantity', 'integer'),
        offerUnit: bind('offerUnit', 'text'),
        offerStatus,
        answeredOfferId: bind('answeredOfferId', 'uuid'),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll();
  },
);

/** Stores a message and notifies both participants. A repeat returns the stored message only. */
export async function appendMessage(
  context: AppContext,
  request: MessageRequest,
): Promise<Message> {
  const { database, clock, io } = context;
  const { senderId, conversationId } = request;
  const { row, conversation } = await database.transaction().execute(async (transaction) => {
    await lockActiveUser(transaction, senderId);
    const storedRow = await request.findStored(transaction);
    if (storedRow) return { row: storedRow };

    const [conversation] = await lockConversation(transaction, request);
    if (!conversation) throw new AppError('not_found');
    const readOnlyReason = getReadOnlyReason(conversation);
    if (readOnlyReason) throw new AppError(readOnlyReason);
    await consumeRateLimit(context, transaction, 'limit_messages', senderId);
    const [row] = await insertMessage(transaction, {
      ...(await request.prepareContent(transaction, conversation)),
      conversationId,
      senderId,
      sequence: conversation.lastSequence + 1,
      createdAt: clock.now(),
    });
    if (!row) throw new AppError('id_conflict');
    await upsertMessageNotice(transaction, {
      userId: conversation.recipientId,
      conversationId,
      senderId,
      text: buildNoticeText(row, conversation.senderName),
      createdAt: row.createdAt,
    });
    return { row, conversation };
  });

  const message = buildMessage(row);
  if (conversation) {
    io.to([senderId, conversation.recipientId].map(getUserRoom)).emit('message:new', message);
    // Outside the transaction, because a listing's lock must never follow a conversation's.
    if (row.sequence === 1 && conversation.listingId) {
      const { listingId, buyerUserId } = conversation;
      await recordListingContact(database, listingId, buyerUserId, row.createdAt);
    }
  }
  return message;
}
