import type { Message, ReadReceipt } from '@luumo/contract/chat';

import { sessionStore } from '../sessionStore';
import { getSocket } from '../socket';
import { removeOutboxEntry } from './outboxStore';
import { applyMessage, applyReadReceipt, restartQueries } from './threadCache';

export const INBOX_KEY = ['conversations', 'inbox'];
export const UNREAD_COUNT_KEY = ['conversations', 'unreadCount'];

function isCurrentUser(userId: string): boolean {
  return sessionStore.getState().session?.user.id === userId;
}

export function handleNewMessage(message: Message): void {
  applyMessage(message);
  void restartQueries(INBOX_KEY);
  if (isCurrentUser(message.senderId)) removeOutboxEntry(message.id);
  else void restartQueries(UNREAD_COUNT_KEY);
}

export function handleReadReceipt(receipt: ReadReceipt): void {
  applyReadReceipt(receipt);
  if (!isCurrentUser(receipt.readerId)) return;
  for (const queryKey of [INBOX_KEY, UNREAD_COUNT_KEY, ['notices']]) void restartQueries(queryKey);
}

function handleConnect(): void {
  void restartQueries(['conversations']);
}

export function subscribeToChatEvents(): () => void {
  const socket = getSocket()
    .on('connect', handleConnect)
    .on('message:new', handleNewMessage)
    .on('message:read', handleReadReceipt);
  return () => {
    socket
      .off('connect', handleConnect)
      .off('message:new', handleNewMessage)
      .off('message:read', handleReadReceipt);
  };
}
