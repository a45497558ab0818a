import type { Timestamp } from '@luumo/contract/common';
import { sql } from 'kysely';

import type { Database, Transaction } from '../../database/connection';
import { prepareTransactionQuery, type BindParameter } from '../../database/preparedQuery';
import { enqueueJob } from '../../jobs/queue';
import type { NewNotice } from './createNotice';

// A literal, because PostgreSQL does not match a parameter to the predicate of a partial index.
const MESSAGE_KIND = sql.lit('new_message');

interface MessageNotice extends Pick<NewNotice, 'userId' | 'text' | 'createdAt'> {
  conversationId: string;
  senderId: string;
}

const upsertNotice = prepareTransactionQuery((database, bind: BindParameter<MessageNotice>) => {
  const content = { text: bind('text', 'jsonb'), createdAt: bind('createdAt', 'timestamptz') };
  return database
    .insertInto('notices')
    .values({
      userId: bind('userId', 'uuid'),
      topic: 'messages',
      kind: MESSAGE_KIND,
      subjectType: 'conversation',
      subjectId: bind('conversationId', 'uuid'),
      quotedUserId: bind('senderId', 'uuid'),
      ...content,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'subjectId'])
        .where('kind', '=', MESSAGE_KIND)
        .doUpdateSet({ ...content, readAt: null }),
    )
    .returning('id');
});

/**
 * Moves the conversation's one notice to the top of the recipient's list, unread, and sends one
 * push. `text` appears in that push, so it must not quote the message.
 */
export async function upsertMessageNotice(
  transaction: Transaction,
  notice: MessageNotice,
): Promise<void> {
  const [row] = await upsertNotice(transaction, notice);
  if (row) await enqueueJob(transaction, 'deliver_notice', { noticeId: row.id });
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
