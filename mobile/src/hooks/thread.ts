import type { Message, OfferAnswer, ReadReceipt } from '@luumo/contract/chat';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { handleNewMessage, handleReadReceipt } from '../services/chat/chatEvents';
import { markConversationRead } from '../services/chat/conversations';
import { answerOffer } from '../services/chat/messages';
import { getOutboxScope } from '../services/chat/outboxStore';
import {
  getThreadKey,
  loadEarlierMessages,
  restartQueries,
  syncThread,
  trimThread,
  type Thread,
} from '../services/chat/threadCache';
import { useIsForeground, useSocketId } from './chatSync';
import { useIsOnline } from './connectivity';

// A lost event that no later one follows leaves no gap to detect, so a live thread polls too.
const POLL_INTERVALS_MS = { live: 45_000, delayed: 8000 };

export function useThread(conversationId: string): UseQueryResult<Thread> {
  const socketId = useSocketId();
  useEffect(() => () => trimThread(conversationId), [conversationId]);
  return useQuery({
    queryKey: getThreadKey(conversationId),
    queryFn: () => syncThread(conversationId),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      POLL_INTERVALS_MS[state.data?.socketId === socketId ? 'live' : 'delayed'],
  });
}

/** True once the current connection has joined the room and the thread has been caught up. */
export function useIsLive(thread: Thread): boolean {
  return useSocketId() === thread.socketId;
}

/** Marks received messages as read while they are on screen. */
export function useReadMarker({ conversation, messages }: Thread): void {
  const { userId: readerId, conversationId } = getOutboxScope(conversation);
  const sequence = messages.findLast(({ senderId }) => senderId !== readerId)?.sequence ?? 0;
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isDue = isFocused && isForeground && isOnline && sequence > conversation.readSequence;
  const { mutate: markRead } = useMutation({
    mutationFn: (receipt: ReadReceipt) =>
      markConversationRead(receipt.conversationId, receipt.sequence),
    onSuccess: (_result, receipt) => handleReadReceipt(receipt),
  });
  useEffect(() => {
    if (isDue) markRead({ conversationId, readerId, sequence });
  }, [isDue, conversationId, readerId, sequence, markRead]);
}

export function useEarlierMessages(conversationId: string): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => loadEarlierMessages(conversationId) });
}

export function useAnswerOffer(offer: Message): UseMutationResult<Message, Error, OfferAnswer> {
  return useMutation({
    mutationFn: (status) => answerOffer(offer.id, status),
    onSuccess: handleNewMessage,
    onError: () => void restartQueries(getThreadKey(offer.conversationId)),
  });
}
