import type { NoticeEvent } from '@luumo/contract/notices';
import { generateId } from '@luumo/mobile/src/services/ids';
import type { PushService } from '@luumo/mobile/src/services/push/pushService';
import { getSocket } from '@luumo/mobile/src/services/socket';
import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'dev.pushToken';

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
    function raiseNotice(notice: NoticeEvent): void {
      console.info('Local push', notice);
      listener({ notice, isTapped: false });
    }
    getSocket().on('notice:new', raiseNotice);
    return () => void getSocket().off('notice:new', raiseNotice);
  },
};
