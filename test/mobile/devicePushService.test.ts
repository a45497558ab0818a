import { Platform } from 'react-native';

import { createDevicePushService } from '../../mobile/src/services/push/devicePushService';

const NOTICE_ID = '0b9e7a52-5c0e-4f43-9d0a-6a1f0c1d2e3f';
const CONVERSATION_ID = '7d3c1b9a-2f4e-4a6b-8c5d-9e0f1a2b3c4d';
const PUSH_DATA = {
  noticeId: NOTICE_ID,
  noticeTopic: 'messages',
  subjectType: 'conversation',
  subjectId: CONVERSATION_ID,
};
const NOTICE = {
  id: NOTICE_ID,
  topic: 'messages',
  subject: { type: 'conversation', id: CONVERSATION_ID },
};

function buildNotification(data: object = PUSH_DATA) {
  return { request: { content: { data } } };
}

function createService() {
  const library = {
    AndroidImportance: { HIGH: 6 },
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ type: Platform.OS, data: 'device-token' })),
    dismissAllNotificationsAsync: jest.fn(),
    unregisterForNotificationsAsync: jest.fn(),
    addNotificationReceivedListener: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
  };
  const libraryPromise = Promise.resolve(library);
  const service = createDevicePushService(libraryPromise);
  async function subscribeToMessages() {
    const listener = jest.fn();
    service.onMessage(listener);
    await libraryPromise;
    return listener;
  }
  return { library, service, subscribeToMessages };
}

test('register returns the device token and its platform', async () => {
  expect(await createService().service.register()).toEqual({
    token: 'device-token',
    platform: Platform.OS,
  });
});

test('only Android gets a channel, before its token is requested', async () => {
  const { library, service } = createService();
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));
  await expect(service.register()).rejects.toThrow('E_REGISTRATION_FAILED');
  const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['notices'] : []);
});

test('a permission that Android reports as denied before its first prompt is askable', async () => {
  const { library, service } = createService();
  library.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });
  expect(await service.getPermission()).toBe('askable');
});

test('the tap that launched the app is reported and cleared', async () => {
  const { library, subscribeToMessages } = createService();
  library.getLastNotificationResponse.mockReturnValue({ notification: buildNotification() });
  expect(await subscribeToMessages()).toHaveBeenCalledWith({ notice: NOTICE, isTapped: true });
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a push that arrives in the foreground is reported as not tapped', async () => {
  const { library, subscribeToMessages } = createService();
  const listener = await subscribeToMessages();
  const [receivePush] = library.addNotificationReceivedListener.mock.lastCall;
  receivePush(buildNotification());
  expect(listener).toHaveBeenCalledWith({ notice: NOTICE, isTapped: false });
});

test('a tapped push with a malformed subject is ignored', async () => {
  const { library, subscribeToMessages } = createService();
  const listener = await subscribeToMessages();
  const [tapPush] = library.addNotificationResponseReceivedListener.mock.lastCall;
  tapPush({ notification: buildNotification({ ...PUSH_DATA, subjectId: 'not-an-id' }) });
  expect(listener).not.toHaveBeenCalled();
});

test('unregister dismisses the delivered pushes even while offline', async () => {
  const { library, service } = createService();
  library.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
  await expect(service.unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});
