import type { Message, MessageCreate, MessagesQuery, OfferAnswer } from '@luumo/contract/chat';
import type { Page } from '@luumo/contract/common';

import { httpClient } from '../httpClient';
import { ACKNOWLEDGEMENT_TIMEOUT_MS, getSocket } from '../socket';
import { getConversationPath } from './conversations';

/** Returns the newest page of the messages that match `params`. */
export async function fetchMessages(
  conversationId: string,
  params: MessagesQuery,
): Promise<Message[]> {
  const path = `${getConversationPath(conversationId)}/messages`;
  return (await httpClient.get<Page<Message>>(path, { params })).data.items;
}

/** Returns null on any failure: the HTTP fallback then stores the message or reports why not. */
export function emitMessage(message: MessageCreate): Promise<Message | null> {
  const socket = getSocket();
  if (!socket.connected) return Promise.resolve(null);
  return new Promise((resolve) => {
    socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('message:send', message, (error, response) =>
        resolve(error || 'error' in response ? null : response),
      );
  });
}

export async function postMessage(message: MessageCreate): Promise<Message> {
  return (await httpClient.post<Message>('/messages', message)).data;
}

export async function answerOffer(offerId: string, status: OfferAnswer): Promise<Message> {
  return (await httpClient.post<Message>(`/messages/${offerId}/answer`, { status })).data;
}
