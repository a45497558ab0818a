import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError, isCancel } from 'axios';
import { AppState } from 'react-native';

import { httpClient, resolveApiUrl } from './httpClient';

const STALL_TIMEOUT_MS = 2000;
const HEALTH_TIMEOUT_MS = 5000;

let stallTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * With a used-up data bundle the radio stays connected and requests hang, so a request without a
 * response triggers one health check. The timer stays set until the server responds again.
 */
function scheduleHealthCheck(): void {
  stallTimer ??= setTimeout(() => void NetInfo.refresh(), STALL_TIMEOUT_MS);
}

function markServerReachable(): void {
  clearTimeout(stallTimer);
  stallTimer = undefined;
  onlineManager.setOnline(true);
}

/** Feeds react-query's `onlineManager`, which is the app's one record of connectivity. */
export function startConnectivityMonitor(): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: resolveApiUrl('/health'),
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityRequestTimeout: HEALTH_TIMEOUT_MS,
    reachabilityShortTimeout: 3000,
    reachabilityLongTimeout: 120_000,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable) markServerReachable();
      else if (isInternetReachable === false) setOnline(false);
    }),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

  httpClient.interceptors.request.use((config) => {
    scheduleHealthCheck();
    return config;
  });
  httpClient.interceptors.response.use(
    (response) => {
      markServerReachable();
      return response;
    },
    (error: unknown) => {
      if (!isCancel(error) && isAxiosError(error) && error.response) markServerReachable();
      throw error;
    },
  );
}
