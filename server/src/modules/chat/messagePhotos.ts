import type { Database } from '../../database/connection';
import { AppError } from '../../errors';
import { hasParticipant } from './participation';

/** For the two participants only. Moderators open a reported photo through its report. */
export async function getViewablePhotoKey(
  database: Database,
  userId: string,
  messageId: string,
): Promise<string> {
  const message = await database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select('photoKey')
    .where('messages.id', '=', messageId)
    .where(hasParticipant(userId))
    .executeTakeFirst();
  if (!message?.photoKey) throw new AppError('not_found');
  return message.photoKey;
}
