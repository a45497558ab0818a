import type { NoticeEvent } from '@luumo/contract/notices';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import type { PushMessage } from '../services/push/pushService';
import { sessionStore, subscribeToSessionEnd } from '../services/sessionStore';
import { getSocket } from '../services/socket';
import { getSubjectHref, useOpenNotice } from './notices';
import { refreshNoticeQueries } from './noticeSync';

const DISPLAY_DURATION_MS = 5000;

function isShownByScreen({ topic, subject }: NoticeEvent, pathname: string): boolean {
  if (topic === 'messages' && pathname === '/chats') return true;
  return pathname === '/my/notices' || pathname === getSubjectHref(subject);
}

/**
 * Opens a tapped push. Returns the push that just arrived in the foreground, and its dismiss
 * function. Use it once: only the first subscriber receives the tap that launched the app.
 */
export function usePushMessages(): [PushMessage | null, () => void] {
  const { pushService } = useServices();
  const pathname = usePathname();
  const openNotice = useOpenNotice();
  const [push, setPush] = useState<PushMessage | null>(null);

  const handlePush = useEffectEvent((message: PushMessage) => {
    if (!sessionStore.getState().session) return;
    if (!getSocket().connected) refreshNoticeQueries(message.notice);
    if (message.isTapped) openNotice(message.notice);
    else if (!isShownByScreen(message.notice, pathname)) setPush(message);
  });
  useEffect(() => pushService?.onMessage((message) => handlePush(message)), [pushService]);
  useEffect(() => subscribeToSessionEnd(() => setPush(null)), []);
  useEffect(() => {
    if (!push) return;
    const timer = setTimeout(() => setPush(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  return [push, () => setPush(null)];
}
