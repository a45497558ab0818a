import type { Database } from '../../database/connection';
import { AppError } from '../../errors';
import type { Viewer } from '../../viewer';
import { hasParticipant } from './participation';

/** A photo opens for the two participants, and for a moderator once a report holds it. */
export async function getViewablePhotoKey(
  database: Database,
  viewer: Viewer,
  messageId: string,
): Promise<string> {
  const message = await database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .select((eb) => [
      'photoKey',
      hasParticipant(viewer.userId).as('isParticipant'),
      eb
        .exists(
          eb
            .selectFrom('uploadAttachments')
            .select('targetId')
            .whereRef('storageKey', '=', 'messages.photoKey')
            .where('targetType', '=', 'report'),
        )
        .as('isReported'),
    ])
    .where('messages.id', '=', messageId)
    .executeTakeFirst();

  const isModerator = viewer.role === 'moderator' && viewer.status === 'active';
  if (message?.photoKey && (message.isParticipant || (isModerator && message.isReported))) {
    return message.photoKey;
  }
  throw new AppError('not_found');
}
