import type { Message, MessagesQuery } from '@luumo/contract/chat';
import { PAGE_SIZE, type Page } from '@luumo/contract/common';
import { sql } from 'kysely';

import type { AppContext } from '../../context';
import type { Database, Row } from '../../database/connection';
import { prepareQuery } from '../../database/preparedQuery';
import { getParticipants } from './participation';

/** Names each field, because a socket event does not pass through a response schema. */
export function buildMessage(row: Row<'messages'>): Message {
  const photoPath = `/messages/${row.id}/photo`;
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequence: row.sequence,
    senderId: row.senderId,
    kind: row.kind,
    body: row.body,
    photo: row.photoKey
      ? { url: `${photoPath}/full.jpg`, previewUrl: `${photoPath}/preview.webp` }
      : null,
    offerXaf: row.offerXaf,
    offerQuantity: row.offerQuantity,
    offerUnit: row.offerUnit,
    offerStatus: row.offerStatus,
    answeredOfferId: row.answeredOfferId,
    createdAt: row.createdAt,
    readAt: row.readAt,
  };
}

/** Newest first. `nextCursor` is the sequence of the page's oldest message. */
export async function listMessages(
  database: Database,
  userId: string,
  conversationId: string,
  { cursor, after = 0 }: MessagesQuery,
): Promise<Page<Message>> {
  await getParticipants(database, userId, conversationId);
  let query = database
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .where('sequence', '>', after);
  if (cursor) query = query.where('sequence', '<', cursor);
  const rows = await query.orderBy('sequence', 'desc').limit(PAGE_SIZE).execute();

  const oldestSequence = rows.at(-1)?.sequence ?? 0;
  return {
    items: rows.map(buildMessage),
    nextCursor: oldestSequence > after + 1 ? String(oldestSequence) : null,
  };
}

const listMessagesAt = prepareQuery<{ ids: string[]; sequences: number[] }, Row<'messages'>>(
  (database, bind) =>
    database.selectFrom('messages').selectAll().where(sql<boolean>`(conversation_id, sequence) IN (
      SELECT * FROM unnest(${bind('ids', 'uuid[]')}, ${bind('sequences', 'integer[]')})
    )`),
);

export async function listLastMessages(
  context: AppContext,
  conversations: Pick<Row<'conversations'>, 'id' | 'lastSequence'>[],
): Promise<Message[]> {
  const rows = await listMessagesAt(context, {
    ids: conversations.map(({ id }) => id),
    sequences: conversations.map(({ lastSequence }) => lastSequence),
  });
  return rows.map(buildMessage);
}
