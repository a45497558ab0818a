import type { Page } from '@luumo/contract/common';
import type { Notice, NoticeReading, PushDevice, UnreadNoticeCount } from '@luumo/contract/notices';

import { httpClient } from './httpClient';

export async function fetchNotices(cursor: string | undefined): Promise<Page<Notice>> {
  return (await httpClient.get<Page<Notice>>('/notices', { params: { cursor } })).data;
}

export async function fetchUnreadNoticeCount(): Promise<number> {
  return (await httpClient.get<UnreadNoticeCount>('/notices/unread-count')).data.unreadCount;
}

export async function markNoticesRead(reading: NoticeReading): Promise<void> {
  await httpClient.post('/notices/read', reading);
}

export async function savePushToken(device: PushDevice): Promise<void> {
  await httpClient.put('/me/push-token', device);
}
