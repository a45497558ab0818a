import type { BlockedUser } from '@luumo/contract/chat';
import type { Page } from '@luumo/contract/common';

import { httpClient } from '../httpClient';
import { getConversationPath } from './conversations';

export async function fetchBlockedUsers(cursor: string | undefined): Promise<Page<BlockedUser>> {
  return (await httpClient.get<Page<BlockedUser>>('/me/blocks', { params: { cursor } })).data;
}

export async function blockCounterpart(conversationId: string): Promise<void> {
  await httpClient.put(`${getConversationPath(conversationId)}/block`, {});
}

export async function unblockUser(userId: string): Promise<void> {
  await httpClient.delete(`/me/blocks/${userId}`);
}
