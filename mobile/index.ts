import { Platform } from 'react-native';

import { createDevicePushService } from './src/services/push/devicePushService';
import { getApiUrl } from './src/settings';
import { startApp } from './src/start';

startApp({
  apiUrl: getApiUrl(),
  pushService: Platform.OS === 'web' ? null : createDevicePushService(),
});
