import type { NoticeEvent, NoticeTopic } from '@luumo/contract/notices';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryClient } from '../services/queryClient';
import { getSocket } from '../services/socket';
import { usePushSync } from './push';

/** What a notice of each topic may have changed. The chat's own events keep its queries current. */
const TOPIC_RESOURCES: Record<NoticeTopic, string[]> = {
  messages: [],
  payments: ['credits', 'orders'],
  listings: ['listings', 'banners', 'credits'],
  partners: ['partners', 'listings', 'credits', 'me'],
  alerts: ['listings'],
  account: ['me', 'listings', 'partners'],
};

const FOREGROUND_RESOURCES = [
  'notices',
  'conversations',
  'me',
  'credits',
  'orders',
  'partners',
  'banners',
];

export function refreshNoticeQueries({ topic }: NoticeEvent): void {
  for (const resource of ['notices', ...TOPIC_RESOURCES[topic]]) {
    void queryClient.invalidateQueries({ queryKey: [resource] });
  }
}

/** Shares any request that is already running. */
function refreshResources(resources: string[]): void {
  for (const resource of resources) {
    void queryClient.invalidateQueries({ queryKey: [resource] }, { cancelRefetch: false });
  }
}

function subscribeToNotices(): () => void {
  const socket = getSocket();
  const refreshMissedNotices = (): void => refreshResources(['notices']);
  socket.on('notice:new', refreshNoticeQueries).on('connect', refreshMissedNotices);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) refreshResources(FOREGROUND_RESOURCES);
  });
  return () => {
    socket.off('notice:new', refreshNoticeQueries).off('connect', refreshMissedNotices);
    unsubscribeFromFocus();
  };
}

/** Keeps notices and their subjects current, also on a phone that drops every push. */
export function useNoticeSync(): void {
  usePushSync();
  useEffect(() => subscribeToNotices(), []);
}
