import type { Conversation } from '@luumo/contract/chat';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  getOutboxScope,
  isInScope,
  outboxStore,
  removeOutboxEntry,
  saveMessageDraft,
  type OutboxEntry,
  type OutboxScope,
} from '../services/chat/outboxStore';
import type { Thread } from '../services/chat/threadCache';

/** The user's unconfirmed messages. One that a catch-up shows as stored leaves the outbox. */
export function useOutboxEntries({ conversation, messages }: Thread): OutboxEntry[] {
  const scope = getOutboxScope(conversation);
  const entries = useStore(outboxStore, (state) => state.entries);
  useEffect(() => messages.forEach(({ id }) => removeOutboxEntry(id)), [messages]);
  return entries.filter(
    (entry) => isInScope(entry, scope) && !messages.some(({ id }) => id === entry.id),
  );
}

/** An entry that is the conversation's last message was stored, and only its response was lost. */
export function useHasUnsentMessage(conversation: Conversation): boolean {
  const scope = getOutboxScope(conversation);
  return useStore(outboxStore, ({ entries }) =>
    entries.some(
      (entry) =>
        isInScope(entry, scope) && !entry.isSending && entry.id !== conversation.lastMessage?.id,
    ),
  );
}

export function useMessageDraft(scope: OutboxScope): [string, (text: string) => void] {
  const draft = useStore(outboxStore, ({ drafts }) =>
    drafts.find((item) => isInScope(item, scope)),
  );
  return [draft?.text ?? '', (text) => saveMessageDraft(scope, text)];
}
