import type { Conversation } from '@luumo/contract/chat';
import type { Page } from '@luumo/contract/common';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { INBOX_KEY, UNREAD_COUNT_KEY } from '../services/chat/chatEvents';
import {
  fetchConversations,
  fetchUnreadMessageCount,
  startConversation,
} from '../services/chat/conversations';
import { cacheEmptyThread } from '../services/chat/threadCache';
import { useSocketId } from './chatSync';
import { getPagedItems, type PagedQuery } from './paging';
import { useUser } from './session';

export interface InboxItem extends Conversation {
  isFirstOfListing: boolean;
}

// Polling continues while connected, because an event can be lost between server instances.
const POLL_INTERVALS_MS = { connected: 120_000, disconnected: 30_000 };

function usePollInterval(): number {
  return POLL_INTERVALS_MS[useSocketId() ? 'connected' : 'disconnected'];
}

/** Gathers each listing's conversations at the position of its most recent one. */
function groupByListing(data: InfiniteData<Page<Conversation>>): InfiniteData<Page<InboxItem>> {
  const groups = new Map<string, InboxItem[]>();
  for (const conversation of getPagedItems(data)) {
    const { listingId, sellerUserId, listingTitle } = conversation;
    const groupKey = listingId ?? `${sellerUserId}:${listingTitle}`;
    const group = groups.get(groupKey) ?? [];
    group.push({ ...conversation, isFirstOfListing: group.length === 0 });
    groups.set(groupKey, group);
  }
  return { pages: [{ items: [...groups.values()].flat(), nextCursor: null }], pageParams: [null] };
}

export function useInbox(): PagedQuery<Page<InboxItem>> {
  return useInfiniteQuery({
    queryKey: INBOX_KEY,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchConversations({ cursor: pageParam ?? undefined }),
    getNextPageParam: (page) => page.nextCursor,
    select: groupByListing,
    // Behind an open conversation, each message would otherwise download the list again.
    enabled: useIsFocused(),
    refetchInterval: usePollInterval(),
  });
}

export function useUnreadMessageCount(): number {
  const isSignedIn = useUser() !== undefined;
  const { data: unreadCount = 0 } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: fetchUnreadMessageCount,
    enabled: isSignedIn,
    refetchInterval: usePollInterval(),
  });
  return isSignedIn ? unreadCount : 0;
}

export function useHasConversation(listingId: string, isEnabled: boolean): boolean {
  const userId = useUser()?.id;
  const { data = false } = useQuery({
    queryKey: ['conversations', 'listing', listingId, userId],
    queryFn: async () => (await fetchConversations({ listingId })).items.length > 0,
    enabled: isEnabled && userId !== undefined,
  });
  return data;
}

/** Takes a listing id, and gives the user's new or existing conversation about it. */
export function useStartConversation(): UseMutationResult<Conversation, Error, string> {
  return useMutation({ mutationFn: startConversation, onSuccess: cacheEmptyThread });
}
