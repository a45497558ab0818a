import '@expo/metro-runtime';

import { startApp } from '@luumo/mobile/src/start';
import Constants from 'expo-constants';

import { localPushService } from './localPushService';

const API_PORT = 4000;

/** Under `expo start` the API is on the bundler's host. An exported build is served by the API. */
function getApiUrl(): string {
  if (!__DEV__) return location.origin;
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;
  return `http://${hostname}:${API_PORT}`;
}

startApp({ apiUrl: getApiUrl(), pushService: localPushService });
