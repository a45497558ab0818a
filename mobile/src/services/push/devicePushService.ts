import { ANDROID_CHANNEL_ID, pushDataSchema, pushDeviceSchema } from '@luumo/contract/notices';
import type * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { PushMessage, PushPermission, PushService } from './pushService';

type Library = typeof Notifications;

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.PermissionResponse): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** Android 13 needs a channel before it shows the permission prompt or gives a token. */
async function createChannel(library: Library): Promise<void> {
  if (Platform.OS !== 'android') return;
  await library.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: t('notices.title'),
    importance: library.AndroidImportance.HIGH,
  });
}

function subscribeToMessages(
  library: Library,
  listener: (message: PushMessage) => void,
): () => void {
  function reportMessage({ request }: Notifications.Notification, isTapped: boolean): void {
    const { data } = pushDataSchema.safeParse(request.content.data);
    if (!data) return;
    const subject = { type: data.subjectType, id: data.subjectId ?? null };
    const notice = { id: data.noticeId, topic: data.noticeTopic, subject };
    listener({ notice, title: request.content.title, body: request.content.body, isTapped });
  }

  function reportTap({ notification }: Notifications.NotificationResponse): void {
    library.clearLastNotificationResponse();
    reportMessage(notification, true);
  }

  const subscriptions = [
    library.addNotificationReceivedListener((notification) => reportMessage(notification, false)),
    library.addNotificationResponseReceivedListener(reportTap),
  ];
  const launchResponse = library.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** No notification handler is set, since the app itself shows a push that arrives while it is open. */
export function createDevicePushService(libraryPromise: Promise<Library>): PushService {
  return {
    async getPermission() {
      const library = await libraryPromise;
      return convertPermission(await library.getPermissionsAsync());
    },
    async requestPermission() {
      const library = await libraryPromise;
      await createChannel(library);
      return convertPermission(await library.requestPermissionsAsync());
    },
    async register() {
      const library = await libraryPromise;
      await createChannel(library);
      const deviceToken = await library.getDevicePushTokenAsync();
      return pushDeviceSchema.parse({
        token: String(deviceToken.data),
        platform: deviceToken.type,
      });
    },
    async unregister() {
      const library = await libraryPromise;
      await library.dismissAllNotificationsAsync();
      await library.unregisterForNotificationsAsync();
    },
    onMessage(listener) {
      const subscription = libraryPromise.then((library) => subscribeToMessages(library, listener));
      return () => void subscription.then((unsubscribe) => unsubscribe());
    },
  };
}
