import { randomUUID } from 'node:crypto';

import type { Message, MessageCreate } from '@luumo/contract/chat';

import type { AppContext } from '../../context';
import { assertOwnUploads, setAttachments } from '../media/attachments';
import { appendMessage } from './appendMessage';
import { replaceOpenOffer } from './offers';

/** The use case behind both `message:send` and `POST /messages`. */
export function sendMessage(
  context: AppContext,
  senderId: string,
  input: MessageCreate,
): Promise<Message> {
  const { id = randomUUID(), conversationId, kind } = input;
  return appendMessage(context, {
    senderId,
    conversationId,
    findStored: (transaction) =>
      transaction
        .selectFrom('messages')
        .selectAll()
        .where('id', '=', id)
        .where('senderId', '=', senderId)
        .executeTakeFirst(),
    async prepareContent(transaction, { listingUnit }) {
      switch (input.kind) {
        case 'text':
          return { id, kind, body: input.body };
        case 'photo': {
          const storageKeys = [input.storageKey];
          await assertOwnUploads(transaction, senderId, storageKeys, 'storageKey');
          await setAttachments(transaction, { targetType: 'message', targetId: id }, storageKeys);
          return { id, kind, photoKey: input.storageKey };
        }
        case 'offer': {
          const { offerXaf, offerQuantity } = input;
          await replaceOpenOffer(transaction, conversationId);
          return { id, kind, offerXaf, offerQuantity, offerUnit: listingUnit, offerStatus: 'open' };
        }
      }
    },
  });
}
