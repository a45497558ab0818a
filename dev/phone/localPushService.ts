import type { Notice, NoticeEvent } from '@luumo/contract/notices';
import { generateId } from '@luumo/mobile/src/services/ids';
import { fetchNotices } from '@luumo/mobile/src/services/notices';
import type { PushService } from '@luumo/mobile/src/services/push/pushService';
import { sessionStore } from '@luumo/mobile/src/services/sessionStore';
import { getSocket } from '@luumo/mobile/src/services/socket';
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'dev.pushToken';

/** Undefined for a notice that the server does not push: one that is read, or of a muted topic. */
async function findPushedNotice(noticeId: string): Promise<Notice | undefined> {
  const { items } = await fetchNotices(undefined);
  const mutedTopics = sessionStore.getState().session?.user.mutedTopics ?? [];
  return items.find(
    ({ id, readAt, topic }) => id === noticeId && !readAt && !mutedTopics.includes(topic),
  );
}

/**
 * Registers a made-up device token, so that the server's pushes appear in the dev console. Since
 * no push can reach the app, it logs each notice of the socket and raises it in the app instead.
 */
export const localPushService: PushService = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve('granted'),
  async register() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${generateId()}`;
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return { token, platform: 'android' };
  },
  unregister: () => AsyncStorage.removeItem(TOKEN_KEY),
  onMessage(listener) {
    function raiseNotice({ id }: NoticeEvent): void {
      findPushedNotice(id).then(
        (notice) => {
          if (!notice) return;
          console.info('Local push', notice);
          listener({ notice, title: notice.title, body: notice.body, isTapped: false });
        },
        (error: unknown) => console.info('Local push dropped', error),
      );
    }
    getSocket().on('notice:new', raiseNotice);
    return () => void getSocket().off('notice:new', raiseNotice);
  },
};
