import type { Conversation, OfferTerms } from '@luumo/contract/chat';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { FailureCode } from '../apiErrors';
import { photoStorage } from '../photos/photoStorage';

/** One user's side of one conversation. */
export interface OutboxScope {
  userId: string;
  conversationId: string;
}

export type OutgoingContent =
  | { kind: 'text'; body: string }
  | { kind: 'photo'; photoId: string }
  | ({ kind: 'offer' } & OfferTerms);

export interface OutboxEntry extends OutboxScope {
  /** The client-made id of the message. */
  id: string;
  content: OutgoingContent;
  isSending: boolean;
  failureCode?: FailureCode;
}

interface OutboxState {
  /** Messages that the server has not confirmed, in the order they were written. */
  entries: OutboxEntry[];
  drafts: (OutboxScope & { text: string })[];
}

export const outboxStore = createStore(
  persist<OutboxState>(() => ({ entries: [], drafts: [] }), {
    name: 'luumo.outbox',
    storage: createJSONStorage(() => AsyncStorage),
    // No request outlives the app, so a restored entry waits for a tap.
    partialize: ({ entries, drafts }) => ({
      entries: entries.map((entry) => ({ ...entry, isSending: false })),
      drafts,
    }),
  }),
);

export function getOutboxScope(conversation: Conversation): OutboxScope {
  const { id, counterpart, buyerUserId, sellerUserId } = conversation;
  return { conversationId: id, userId: counterpart.isSeller ? buyerUserId : sellerUserId };
}

export function isInScope(item: OutboxScope, scope: OutboxScope): boolean {
  return item.userId === scope.userId && item.conversationId === scope.conversationId;
}

export function saveMessageDraft(scope: OutboxScope, text: string): void {
  const otherDrafts = outboxStore.getState().drafts.filter((draft) => !isInScope(draft, scope));
  outboxStore.setState({
    drafts: text === '' ? otherDrafts : [...otherDrafts, { ...scope, text }],
  });
}

export function updateOutboxEntries(
  isMatch: (entry: OutboxEntry) => boolean,
  changes: Partial<OutboxEntry>,
): void {
  outboxStore.setState(({ entries }) => ({
    entries: entries.map((entry) => (isMatch(entry) ? { ...entry, ...changes } : entry)),
  }));
}

export function removeOutboxEntry(messageId: string): void {
  const { entries } = outboxStore.getState();
  const entry = entries.find(({ id }) => id === messageId);
  if (!entry) return;
  outboxStore.setState({ entries: entries.filter(({ id }) => id !== messageId) });
  if (entry.content.kind === 'photo') void photoStorage.deletePhoto(entry.content.photoId);
}

/** For account deletion. A sign-out keeps the user's entries and drafts for their return. */
export function deleteUserOutbox(userId: string): void {
  const { entries, drafts } = outboxStore.getState();
  for (const entry of entries) if (entry.userId === userId) removeOutboxEntry(entry.id);
  outboxStore.setState({ drafts: drafts.filter((draft) => draft.userId !== userId) });
}
