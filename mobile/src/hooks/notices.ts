import type { Page } from '@luumo/contract/common';
import type { Notice, NoticeEvent, NoticeReading, NoticeSubject } from '@luumo/contract/notices';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useCallback } from 'react';

import { fetchNotices, fetchUnreadNoticeCount, markNoticesRead } from '../services/notices';
import { queryClient } from '../services/queryClient';
import { usePagedQuery, type PagedQuery } from './paging';
import { useUser } from './session';

export function useNotices(): PagedQuery<Page<Notice>> {
  return usePagedQuery({ queryKey: ['notices', 'list'], fetchPage: fetchNotices });
}

export function useUnreadNoticeCount(): number {
  const isSignedIn = useUser() !== undefined;
  const { data: unreadCount = 0 } = useQuery({
    queryKey: ['notices', 'unreadCount'],
    queryFn: fetchUnreadNoticeCount,
    enabled: isSignedIn,
  });
  return isSignedIn ? unreadCount : 0;
}

export function useMarkNoticesRead(): UseMutationResult<void, Error, NoticeReading> {
  return useMutation({
    mutationFn: markNoticesRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notices'] }),
  });
}

export function getSubjectHref({ type, id }: NoticeSubject): Href {
  const hrefs: Record<NoticeSubject['type'], Href> = {
    listing: `/ad/${id}`,
    conversation: `/chat/${id}`,
    order: `/my/order/${id}`,
    profile: `/seller/${id}`,
    partners: '/my/partners',
    banners: '/account?tab=banners',
    account: '/account',
    phone: '/settings/phone',
  };
  return hrefs[type];
}

/** Returns the function that marks a notice as read and opens its subject. */
export function useOpenNotice(): (notice: NoticeEvent) => void {
  const { mutate: markRead } = useMarkNoticesRead();
  return useCallback(
    ({ id, subject }) => {
      markRead({ noticeId: id });
      router.push(getSubjectHref(subject));
    },
    [markRead],
  );
}
