import type { UnreadMessages } from '@luumo/contract/chat';

import type { AppContext } from '../../context';
import type { Database } from '../../database/connection';
import { AppError } from '../../errors';
import { getConversationRoom, getUserRoom } from '../../realtime/rooms';
import { markMessageNoticeRead } from '../notices/messageNotices';

export async function countUnreadMessages(
  database: Database,
  userId: string,
): Promise<UnreadMessages> {
  const { total } = await database
    .selectFrom('conversationParticipants')
    .select((eb) => eb.fn.sum<number | null>('unreadCount').as('total'))
    .where('userId', '=', userId)
    .where('unreadCount', '>', 0)
    .executeTakeFirstOrThrow();
  return { unreadCount: total ?? 0 };
}

/** Messages after `requestedSequence` stay unread: the reader's screen has not shown them. */
export async function markConversationRead(
  { database, clock, io }: AppContext,
  readerId: string,
  conversationId: string,
  requestedSequence: number,
): Promise<void> {
  const receipt = await database.transaction().execute(async (transaction) => {
    const { lastSequence, readSequence } = await transaction
      .selectFrom('conversations')
      .innerJoin('conversationParticipants', 'conversationId', 'conversations.id')
      .select(['lastSequence', 'readSequence'])
      .where('conversations.id', '=', conversationId)
      .where('userId', '=', readerId)
      .forNoKeyUpdate(['conversations', 'conversationParticipants'])
      .executeTakeFirstOrThrow(() => new AppError('not_found'));
    const sequence = Math.min(requestedSequence, lastSequence);
    if (sequence <= readSequence) return undefined;

    const readAt = clock.now();
    const { numUpdatedRows } = await transaction
      .updateTable('messages')
      .set({ readAt })
      .where('conversationId', '=', conversationId)
      .where((eb) => eb.between('sequence', readSequence + 1, sequence))
      .where('senderId', '<>', readerId)
      .executeTakeFirstOrThrow();
    const { unreadCount } = await transaction
      .updateTable('conversationParticipants')
      .set((eb) => ({
        readSequence: sequence,
        unreadCount: eb('unreadCount', '-', Number(numUpdatedRows)),
      }))
      .where('conversationId', '=', conversationId)
      .where('userId', '=', readerId)
      .returning('unreadCount')
      .executeTakeFirstOrThrow();
    if (unreadCount === 0) {
      await markMessageNoticeRead(transaction, readerId, conversationId, readAt);
    }
    return { conversationId, readerId, sequence };
  });

  const rooms = [getConversationRoom(conversationId), getUserRoom(readerId)];
  if (receipt) io.to(rooms).emit('message:read', receipt);
}
