import { create as createAxios, isAxiosError } from 'axios';

import { getCurrentLanguage } from './preferencesStore';
import { expireSession, sessionStore } from './sessionStore';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

/** Makes a path from the API, such as a `thumbnailUrl`, absolute. */
export function resolveApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function getAuthorizationHeader(): string | undefined {
  const { session } = sessionStore.getState();
  return session ? `Bearer ${session.token}` : undefined;
}

httpClient.interceptors.request.use((config) => {
  config.headers.Authorization ??= getAuthorizationHeader();
  config.headers.set('Accept-Language', getCurrentLanguage());
  return config;
});

httpClient.interceptors.response.use(undefined, async (error: unknown) => {
  // A late 401 for an earlier token must not end the current session.
  if (
    isAxiosError(error) &&
    error.status === 401 &&
    error.config?.headers.Authorization === getAuthorizationHeader()
  ) {
    await expireSession();
  }
  throw error;
});
