import type { Conversation, Message, ReadReceipt } from '@luumo/contract/chat';
import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from '../queryClient';
import { fetchConversation, joinConversation } from './conversations';
import { getLastSequence, mergeMessages } from './mergeMessages';
import { fetchMessages } from './messages';

export interface Thread {
  conversation: Conversation;
  /** The latest messages, oldest first and without gaps. */
  messages: Message[];
  /** The connection that had joined the room before `messages` was last caught up. */
  socketId: string | null;
}

const RETAINED_MESSAGE_COUNT = 60;

const REMOVED_CONTENT = {
  body: null,
  photo: null,
  offerXaf: null,
  offerQuantity: null,
  offerUnit: null,
  offerStatus: null,
};

export function getThreadKey(conversationId: string): QueryKey {
  return ['conversations', 'thread', conversationId];
}

function getThread(conversationId: string): Thread | undefined {
  return queryClient.getQueryData(getThreadKey(conversationId));
}

/** Lets the buyer start writing before the first fetch of a new conversation ends. */
export function cacheEmptyThread(conversation: Conversation): void {
  if (conversation.lastMessage || getThread(conversation.id)) return;
  const thread: Thread = { conversation, messages: [], socketId: null };
  queryClient.setQueryData(getThreadKey(conversation.id), thread);
}

function updateThread(conversationId: string, update: (thread: Thread) => Partial<Thread>): void {
  queryClient.setQueryData<Thread>(
    getThreadKey(conversationId),
    (thread) => thread && { ...thread, ...update(thread) },
  );
}

function addMessages(conversationId: string, received: Message[]): void {
  updateThread(conversationId, ({ messages }) => ({ messages: mergeMessages(messages, received) }));
}

/** Invalidation alone would reuse a first fetch that started before the change. */
export async function restartQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function advanceReadSequence<Reader extends { readSequence: number }>(
  reader: Reader,
  sequence = 0,
): Reader {
  return { ...reader, readSequence: Math.max(reader.readSequence, sequence) };
}

/** Joins the room and then fetches what the cache lacks, so no event falls between the two. */
export async function syncThread(conversationId: string): Promise<Thread> {
  const socketId = await joinConversation(conversationId);
  const after = getLastSequence(getThread(conversationId)?.messages ?? []);
  const [conversation, received] = await Promise.all([
    fetchConversation(conversationId),
    fetchMessages(conversationId, { after }),
  ]);

  // Events may have updated the cache during the requests.
  const cached = getThread(conversationId);
  const counterpart = advanceReadSequence(
    conversation.counterpart,
    cached?.conversation.counterpart.readSequence,
  );
  const deletedUserId = counterpart.name === null ? counterpart.userId : null;
  const messages = mergeMessages(cached?.messages ?? [], received).map((message) =>
    message.senderId === deletedUserId ? { ...message, ...REMOVED_CONTENT } : message,
  );
  return { conversation: { ...conversation, counterpart }, messages, socketId };
}

export async function loadEarlierMessages(conversationId: string): Promise<void> {
  const cursor = getThread(conversationId)?.messages[0]?.sequence;
  addMessages(conversationId, await fetchMessages(conversationId, { cursor }));
}

/** Keeps a long history from crowding other queries out of the offline cache. */
export function trimThread(conversationId: string): void {
  updateThread(conversationId, ({ messages }) => ({
    messages: messages.slice(-RETAINED_MESSAGE_COUNT),
  }));
}

/** A gap in the sequence means that an event was lost, so the thread is caught up instead. */
export function applyMessage(message: Message): void {
  const { conversationId, sequence } = message;
  const thread = getThread(conversationId);
  if (thread && sequence <= getLastSequence(thread.messages) + 1) {
    addMessages(conversationId, [message]);
    // A new message in a read-only thread means that the block or hiding has ended.
    if (thread.conversation.readOnlyReason) void restartQueries(getThreadKey(conversationId));
  } else {
    void restartQueries(getThreadKey(conversationId));
  }
}

export function applyReadReceipt({ conversationId, readerId, sequence }: ReadReceipt): void {
  updateThread(conversationId, ({ conversation }) => ({
    conversation:
      readerId === conversation.counterpart.userId
        ? { ...conversation, counterpart: advanceReadSequence(conversation.counterpart, sequence) }
        : advanceReadSequence(conversation, sequence),
  }));
}
