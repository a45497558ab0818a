import type { Timestamp } from '@luumo/contract/common';
import { sql } from 'kysely';

import type { Database, Transaction } from '../../database/connection';
import { enqueueJob } from '../../jobs/queue';
import type { NewNotice } from './createNotice';

// A literal, because PostgreSQL does not match a parameter to the predicate of a partial index.
const MESSAGE_KIND = sql.lit('new_message');

interface MessageNotice extends Pick<NewNotice, 'userId' | 'text' | 'createdAt'> {
  conversationId: string;
  senderId: string;
}

/**
 * Moves the conversation's one notice to the top of the recipient's list, unread, and sends one
 * push. `text` appears in that push, so it must not quote the message.
 */
export async function upsertMessageNotice(
  transaction: Transaction,
  { userId, conversationId, senderId, text, createdAt }: MessageNotice,
): Promise<void> {
  const { id } = await transaction
    .insertInto('notices')
    .values({
      userId,
      topic: 'messages',
      kind: MESSAGE_KIND,
      text,
      subjectType: 'conversation',
      subjectId: conversationId,
      quotedUserId: senderId,
      createdAt,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'subjectId'])
        .where('kind', '=', MESSAGE_KIND)
        .doUpdateSet({ text, createdAt, readAt: null }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  await enqueueJob(transaction, 'deliver_notice', { noticeId: id });
}

export async function markMessageNoticeRead(
  database: Database,
  userId: string,
  conversationId: string,
  readAt: Timestamp,
): Promise<void> {
  await database
    .updateTable('notices')
    .set({ readAt })
    .where('userId', '=', userId)
    .where('subjectId', '=', conversationId)
    .where('kind', '=', MESSAGE_KIND)
    .where('readAt', 'is', null)
    .execute();
}
