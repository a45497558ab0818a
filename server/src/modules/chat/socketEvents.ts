import { conversationReferenceSchema, messageCreateSchema } from '@luumo/contract/chat';

import type { AppContext } from '../../context';
import { parsePayload, registerEventHandlers } from '../../realtime/events';
import { getConversationRoom } from '../../realtime/rooms';
import { getParticipants } from './participation';
import { sendMessage } from './sendMessage';

export function registerChatEvents(context: AppContext): void {
  registerEventHandlers(context, {
    'conversation:join': async (payload, { userId }, socket) => {
      const { conversationId } = parsePayload(conversationReferenceSchema, payload);
      await getParticipants(context.database, userId, conversationId);
      // A socket that closed during the query would stay in the room forever.
      if (socket.connected) await socket.join(getConversationRoom(conversationId));
      return { ok: true };
    },
    'message:send': (payload, { userId }) =>
      sendMessage(context, userId, parsePayload(messageCreateSchema, payload)),
  });
}
