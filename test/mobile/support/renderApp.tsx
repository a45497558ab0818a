import '../../../mobile/src/polyfills';

import { format } from 'node:util';

import type { Session } from '@luumo/contract/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { ServicesContext } from '../../../mobile/src/contexts/ServicesContext';
import { startI18n } from '../../../mobile/src/i18n/startI18n';
import { setApiUrl } from '../../../mobile/src/services/httpClient';
import type { PushService } from '../../../mobile/src/services/push/pushService';
import { queryClient } from '../../../mobile/src/services/queryClient';
import { persistOptions } from '../../../mobile/src/services/queryPersister';
import { clearSession, saveSession } from '../../../mobile/src/services/sessionStore';

const sampleServer = JSON.parse(process.env.SAMPLE_SERVER);
const apiUrl = sampleServer.url;
export const { sessions, ids } = sampleServer;
export const routes = getMockContext('mobile/app');

// The router's test library installs a mock that lacks part of Reanimated's API.
jest.dontMock('react-native-reanimated');
configure({ asyncUtilTimeout: 30_000 });
setApiUrl(apiUrl);
startI18n();

// A garbage collection timer would keep the Jest worker alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// A throttled write would put one test's cache in the storage of the next.
jest.spyOn(persistOptions.persister, 'persistClient').mockImplementation();

const consoleMessages: string[] = [];

beforeEach(() => {
  // Responses of a real server arrive at any time, so no `act` scope can enclose them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(async () => {
  await cleanupAsync();
  await waitForRequests();
  await clearSession();
  queryClient.clear();
  await AsyncStorage.clear();
  expect(consoleMessages.splice(0)).toEqual([]);
});

export function waitForRequests() {
  return waitFor(() => expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0));
}

/** Starts the app at `path` with its real routes and providers, connected to the sample server. */
export async function renderApp(
  path: string,
  session?: Session,
  pushService: PushService | null = null,
) {
  if (session) await saveSession(session);
  render(
    <ServicesContext value={{ apiUrl, pushService }}>
      <ExpoRoot context={routes} location={path} />
    </ServicesContext>,
  );
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}
