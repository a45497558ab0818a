import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { isAxiosError, isCancel } from 'axios';
import { AppState, Platform } from 'react-native';

import { httpClient } from './httpClient';

const HEALTH_CHECK_DELAY_MS = 2000;
const OFFLINE_TIMEOUT_MS = 8000;

// Both timers stay set from the first unanswered request until the server responds again.
let healthCheckTimer: ReturnType<typeof setTimeout> | undefined;
let offlineTimer: ReturnType<typeof setTimeout> | undefined;
let healthCheckController: AbortController | undefined;
// Set when the radio drops, since a response that was already in transit then proves nothing.
let isAwaitingHealthCheck = false;

/** The request outlives `OFFLINE_TIMEOUT_MS`, so that a late response on slow 2G still counts. */
function checkHealth(): void {
  isAwaitingHealthCheck = false;
  healthCheckController = new AbortController();
  httpClient
    .head('/health', { signal: healthCheckController.signal, validateStatus: null })
    .catch((error: unknown) => {
      if (!isCancel(error)) markServerUnreachable();
    });
}

function cancelHealthCheck(): void {
  clearTimeout(healthCheckTimer);
  healthCheckTimer = undefined;
  healthCheckController?.abort();
}

function scheduleHealthCheck(delayMs: number): void {
  cancelHealthCheck();
  healthCheckTimer = setTimeout(checkHealth, delayMs);
}

/** With a used-up data bundle the radio stays connected and every request hangs. */
function startResponseTimers(): void {
  offlineTimer ??= setTimeout(() => onlineManager.setOnline(false), OFFLINE_TIMEOUT_MS);
  if (healthCheckTimer === undefined) scheduleHealthCheck(HEALTH_CHECK_DELAY_MS);
}

function markServerReachable(): void {
  if (isAwaitingHealthCheck) return;
  cancelHealthCheck();
  clearTimeout(offlineTimer);
  offlineTimer = undefined;
  onlineManager.setOnline(true);
}

function markServerUnreachable(): void {
  onlineManager.setOnline(false);
  scheduleHealthCheck(HEALTH_CHECK_DELAY_MS);
}

/** Feeds react-query's `onlineManager`, which is the app's one record of connectivity. */
export function startConnectivityMonitor(): void {
  // Only `isConnected` is used. On Android, `isInternetReachable` reports the system's test of a
  // Google address even with `useNativeReachability` off, and that test fails on a weak signal.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) => {
      isAwaitingHealthCheck = isConnected === false;
      if (isConnected === false) markServerUnreachable();
      else scheduleHealthCheck(0);
    }),
  );
  // In Chromium, NetInfo watches only `navigator.connection`, which can miss going offline.
  if (Platform.OS === 'web') window.addEventListener('offline', () => void NetInfo.refresh());
  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // The user may be back from buying a data bundle.
    if (state === 'active' && !onlineManager.isOnline()) scheduleHealthCheck(0);
  });

  httpClient.interceptors.request.use((config) => {
    startResponseTimers();
    return config;
  });
  httpClient.interceptors.response.use(
    (response) => {
      markServerReachable();
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && error.response) markServerReachable();
      throw error;
    },
  );
}
