import { QueryClient } from '@tanstack/react-query';

import { isRetryable } from './apiErrors';
import { subscribeToSessionEnd } from './sessionStore';

const MAX_RETRIES = 3;

export function shouldRetry(failureCount: number, error: unknown): boolean {
  return failureCount < MAX_RETRIES && isRetryable(error);
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: shouldRetry, gcTime: 24 * 60 * 60 * 1000 },
    // A write fails visibly while offline instead of running unannounced on reconnection.
    mutations: { retry: shouldRetry, networkMode: 'always' },
  },
});

subscribeToSessionEnd(() => {
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({ type: 'inactive' });
  for (const query of queryClient.getQueryCache().getAll()) query.reset();
});
