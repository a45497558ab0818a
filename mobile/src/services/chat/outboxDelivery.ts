import type { MessageCreate } from '@luumo/contract/chat';
import { MutationObserver } from '@tanstack/react-query';

import { isRetryable } from '../apiErrors';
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

/** A mutation brings the retry policy of every other write. */
function requestWithRetries<Result>(
  userId: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const observer = new MutationObserver(queryClient, {
    mutationFn() {
      assertSignedIn(userId);
      return sendRequest();
    },
  });
  return observer.mutate().finally(() => observer.reset());
}

/** The upload is retried apart from the message, so that a lost message does not repeat it. */
async function deliverEntry({ id, userId, conversationId, content }: OutboxEntry): Promise<void> {
  const request: MessageCreate =
    content.kind === 'photo'
      ? {
          id,
          conversationId,
          kind: 'photo',
          storageKey: await requestWithRetries(userId, () => uploadPhoto(content.photoId)),
        }
      : { id, conversationId, ...content };
  assertSignedIn(userId);
  const message = await emitMessage(request);
  handleNewMessage(message ?? (await requestWithRetries(userId, () => postMessage(request))));
}

/**
 * After a network or server fault, later entries fail too, so that none overtakes this one. A
 * refused entry fails alone, since it would otherwise block its conversation for good.
 */
function failEntry(entry: OutboxEntry, error: unknown): void {
  if (isRetryable(error)) {
    updateOutboxEntries((other) => isInScope(other, entry), { isSending: false });
  }
  const failureCode = getPhotoFailureCode(error);
  updateOutboxEntries(({ id }) => id === entry.id, { isSending: false, failureCode });
  // A refusal may come from a block, a hiding or a suspension that the screen does not show yet.
  void queryClient.invalidateQueries({ queryKey: getThreadKey(entry.conversationId) });
  void queryClient.invalidateQueries({ queryKey: ['me'] });
}

/** Sends the scope's entries one at a time, oldest first. */
export async function flushOutbox(scope: OutboxScope): Promise<void> {
  const isMatch = (entry: OutboxEntry): boolean => isInScope(entry, scope);
  updateOutboxEntries(isMatch, { isSending: true, failureCode: undefined });
  if (flushControllers.has(scope.conversationId)) return;

  const controller = new AbortController();
  flushControllers.set(scope.conversationId, controller);
  while (!controller.signal.aborted) {
    const entry = outboxStore.getState().entries.find((item) => isMatch(item) && item.isSending);
    if (!entry) {
      flushControllers.delete(scope.conversationId);
      break;
    }
    await deliverEntry(entry).catch((error: unknown) => {
      if (!controller.signal.aborted) failEntry(entry, error);
    });
  }
}

export function enqueueMessage(scope: OutboxScope, content: OutgoingContent): void {
  const entry = { ...scope, id: generateId(), content, isSending: true };
  outboxStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
  void flushOutbox(scope);
}
