import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { queryClient } from '../services/queryClient';

/**
 * A screen stays mounted behind other screens, so it refetches its stale queries on focus.
 * `resources` are first elements of query keys, in an array with a stable identity.
 */
export function useRefetchOnFocus(resources: readonly string[]): void {
  useFocusEffect(
    useCallback(() => {
      for (const resource of resources) {
        void queryClient.refetchQueries(
          { queryKey: [resource], type: 'active', stale: true },
          { cancelRefetch: false },
        );
      }
    }, [resources]),
  );
}
