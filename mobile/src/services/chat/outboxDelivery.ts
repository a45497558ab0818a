import type { Message, MessageCreate } from '@luumo/contract/chat';
import { MutationObserver } from '@tanstack/react-query';

import { generateId } from '../ids';
import { getPhotoFailureCode } from '../photos/photoErrors';
import { uploadPhoto } from '../photos/uploadPhoto';
import { queryClient } from '../queryClient';
import { sessionStore, subscribeToSessionEnd } from '../sessionStore';
import { handleNewMessage } from './chatEvents';
import { emitMessage, postMessage } from './messages';
import {
  isInScope,
  outboxStore,
  updateOutboxEntries,
  type OutboxEntry,
  type OutboxScope,
  type OutgoingContent,
} from './outboxStore';
import { getThreadKey } from './threadCache';

/** The running flush of each conversation. The end of the session aborts them all. */
const flushControllers = new Map<string, AbortController>();

subscribeToSessionEnd(() => {
  for (const controller of flushControllers.values()) controller.abort();
  flushControllers.clear();
  updateOutboxEntries(() => true, { isSending: false });
});

/** Precedes each request, so that none goes out under the next user's token. */
function assertSignedIn(userId: string): void {
  if (sessionStore.getState().session?.user.id !== userId) {
    throw new Error('The author of the outbox entry is not signed in');
  }
}

async function deliverEntry({
  id,
  userId,
  conversationId,
  content,
}: OutboxEntry): Promise<Message> {
  assertSignedIn(userId);
  const request: MessageCreate =
    content.kind === 'photo'
      ? { id, conversationId, kind: 'photo', storageKey: await uploadPhoto(content.photoId) }
      : { id, conversationId, ...content };
  assertSignedIn(userId);
  const message = await emitMessage(request);
  assertSignedIn(userId);
  return message ?? postMessage(request);
}

/** Later entries fail with it, so that none overtakes it. */
function failEntry(entry: OutboxEntry, error: unknown): void {
  updateOutboxEntries((other) => isInScope(other, entry), { isSending: false });
  updateOutboxEntries(({ id }) => id === entry.id, { failureCode: getPhotoFailureCode(error) });
  // A refusal may come from a block, a hiding or a suspension that the screen does not show yet.
  void queryClient.invalidateQueries({ queryKey: getThreadKey(entry.conversationId) });
  void queryClient.invalidateQueries({ queryKey: ['me'] });
}

/** Sends the scope's entries one at a time, oldest first, and stops at the first failure. */
export async function flushOutbox(scope: OutboxScope): Promise<void> {
  const isMatch = (entry: OutboxEntry): boolean => isInScope(entry, scope);
  updateOutboxEntries(isMatch, { isSending: true, failureCode: undefined });
  if (flushControllers.has(scope.conversationId)) return;

  const controller = new AbortController();
  flushControllers.set(scope.conversationId, controller);
  // A mutation brings the retry policy of every other write.
  const delivery = new MutationObserver(queryClient, {
    mutationFn: deliverEntry,
    onSuccess: handleNewMessage,
  });
  while (!controller.signal.aborted) {
    const entry = outboxStore.getState().entries.find(isMatch);
    if (!entry?.isSending) {
      flushControllers.delete(scope.conversationId);
      break;
    }
    await delivery.mutate(entry).catch((error: unknown) => {
      if (!controller.signal.aborted) failEntry(entry, error);
    });
  }
  delivery.reset();
}

export function enqueueMessage(scope: OutboxScope, content: OutgoingContent): void {
  const entry = { ...scope, id: generateId(), content, isSending: true };
  outboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  void flushOutbox(scope);
}
