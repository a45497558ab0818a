import type { BlockedUser } from '@luumo/contract/chat';
import type { Page } from '@luumo/contract/common';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { blockCounterpart, fetchBlockedUsers, unblockUser } from '../services/chat/blocks';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';

function refreshConversations(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['conversations'] });
}

export function useBlockedUsers(): PagedQuery<Page<BlockedUser>> {
  return usePagedQuery({ queryKey: ['conversations', 'blocks'], fetchPage: fetchBlockedUsers });
}

/** Takes a conversation id. */
export function useBlockCounterpart(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: blockCounterpart, onSuccess: refreshConversations });
}

/** Takes a user id. */
export function useUnblockUser(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: unblockUser, onSuccess: refreshConversations });
}
