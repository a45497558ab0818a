import type { User, UserUpdate } from '@luumo/contract/accounts';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchUser, updateUser } from '../services/account';
import { queryClient } from '../services/queryClient';
import { saveSessionUser } from '../services/sessionStore';
import { useUser } from './session';

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  return useMutation({
    mutationFn: updateUser,
    async onSuccess(user) {
      await saveSessionUser(user);
      // The name and the active profile affect most lists.
      void queryClient.invalidateQueries();
    },
  });
}

/** Keeps the session's user current. Invalidate `['me']` after changing the user on the server. */
export function useUserSync(): void {
  const userId = useUser()?.id;
  useQuery({
    queryKey: ['me', userId],
    enabled: userId !== undefined,
    async queryFn() {
      await saveSessionUser(await fetchUser());
      return null;
    },
  });
  // Runs after the previous user's screens have unmounted, so their queries are not refetched.
  useEffect(() => {
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }, [userId]);
}
