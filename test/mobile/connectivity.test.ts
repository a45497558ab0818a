import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { startConnectivityMonitor } from '../../mobile/src/services/connectivity';
import { httpClient } from '../../mobile/src/services/httpClient';

let getLatencyMs: (path: string) => number;

function sendOverSimulatedLink(config) {
  const latencyMs = getLatencyMs(config.url);
  return new Promise((resolve, reject) => {
    if (latencyMs < config.timeout) setTimeout(resolve, latencyMs, { status: 200, config });
    else setTimeout(reject, config.timeout, new AxiosError('timeout', 'ECONNABORTED', config));
  });
}

function emitRadioState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

function requestListings() {
  httpClient.get('/listings').catch(() => undefined);
}

beforeAll(() => {
  jest.useFakeTimers();
  httpClient.defaults.adapter = sendOverSimulatedLink;
  startConnectivityMonitor();
});

beforeEach(async () => {
  getLatencyMs = () => 0;
  emitRadioState({ isConnected: true });
  await jest.runAllTimersAsync();
});

test('goes offline when the radio disconnects', () => {
  emitRadioState({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
});

test('goes offline while a stream of requests hangs', async () => {
  getLatencyMs = () => Infinity;
  for (let second = 0; second < 10; second++) {
    requestListings();
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(onlineManager.isOnline()).toBe(false);
});

test('comes back online by itself once the server responds', async () => {
  getLatencyMs = () => Infinity;
  requestListings();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onlineManager.isOnline()).toBe(false);

  getLatencyMs = () => 100;
  await jest.advanceTimersByTimeAsync(20_000);
  expect(onlineManager.isOnline()).toBe(true);
});

test('comes back online on a link whose responses take 12 seconds', async () => {
  emitRadioState({ isConnected: false });
  getLatencyMs = () => 12_000;
  emitRadioState({ isConnected: true });
  await jest.advanceTimersByTimeAsync(13_000);
  expect(onlineManager.isOnline()).toBe(true);
});

test('stays online during one slow request', async () => {
  getLatencyMs = (path) => (path === '/health' ? 3000 : 14_000);
  requestListings();
  await jest.advanceTimersByTimeAsync(13_000);
  expect(onlineManager.isOnline()).toBe(true);
});

test('stays online when only the system’s reachability test fails', async () => {
  emitRadioState({ isConnected: true, isInternetReachable: false });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onlineManager.isOnline()).toBe(true);
});
