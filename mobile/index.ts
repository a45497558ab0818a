import { Platform } from 'react-native';

import { createDevicePushService } from './src/services/push/devicePushService';
import { getApiUrl } from './src/settings';
import { startApp } from './src/start';

startApp({
  apiUrl: getApiUrl(),
  // On import, the library subscribes to token changes, which a browser does not support.
  pushService: Platform.OS === 'web' ? null : createDevicePushService(import('expo-notifications')),
});
