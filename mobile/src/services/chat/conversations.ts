import type { Conversation, ConversationsQuery, UnreadMessages } from '@luumo/contract/chat';
import type { Page } from '@luumo/contract/common';

import { httpClient } from '../httpClient';
import { ACKNOWLEDGEMENT_TIMEOUT_MS, getSocket } from '../socket';

export function getConversationPath(conversationId: string): string {
  return `/conversations/${encodeURIComponent(conversationId)}`;
}

/** Idempotent: a buyer has one conversation for each listing. */
export async function startConversation(listingId: string): Promise<Conversation> {
  return (await httpClient.post<Conversation>('/conversations', { listingId })).data;
}

export async function fetchConversation(conversationId: string): Promise<Conversation> {
  return (await httpClient.get<Conversation>(getConversationPath(conversationId))).data;
}

export async function fetchConversations(params: ConversationsQuery): Promise<Page<Conversation>> {
  return (await httpClient.get<Page<Conversation>>('/conversations', { params })).data;
}

export async function fetchUnreadMessageCount(): Promise<number> {
  return (await httpClient.get<UnreadMessages>('/conversations/unread-count')).data.unreadCount;
}

export async function markConversationRead(
  conversationId: string,
  sequence: number,
): Promise<void> {
  await httpClient.post(`${getConversationPath(conversationId)}/read`, { sequence });
}

/** Returns the id of the connection that joined the room, or null if none did. */
export function joinConversation(conversationId: string): Promise<string | null> {
  const socket = getSocket();
  const socketId = socket.id;
  if (socketId === undefined) return Promise.resolve(null);
  return new Promise((resolve) => {
    socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('conversation:join', { conversationId }, (error, response) =>
        resolve(error || 'error' in response ? null : socketId),
      );
  });
}
