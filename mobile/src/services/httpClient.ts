import { create as createAxios, isAxiosError } from 'axios';

import { getFailureCode } from './apiErrors';
import { eraseDeletedAccount } from './deletedAccount';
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
  const { session } = sessionStore.getState();
  // A late 401 for an earlier token must not end the current session.
  if (
    session &&
    isAxiosError(error) &&
    error.status === 401 &&
    error.config?.headers.Authorization === getAuthorizationHeader()
  ) {
    if (getFailureCode(error) === 'account_deleted') await eraseDeletedAccount(session.user.id);
    else await expireSession();
  }
  throw error;
});
