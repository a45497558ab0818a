import type { User, UserUpdate } from '@luumo/contract/accounts';
import type { NoticeTopic } from '@luumo/contract/notices';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchUser, updateUser } from '../services/account';
import { queryClient } from '../services/queryClient';
import { saveSessionUser } from '../services/sessionStore';
import { useUser } from './session';
import { useSessionSync } from './sessionSync';

export async function applyUserChange(user: User): Promise<void> {
  await saveSessionUser(user);
  // The name, the phone and the active profile affect most lists.
  void queryClient.invalidateQueries();
}

// Mutations of one scope run in order, so the last of several quick changes wins.
const USER_UPDATE_SCOPE = { id: 'userUpdate' };

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  return useMutation({
    mutationFn: updateUser,
    scope: USER_UPDATE_SCOPE,
    onSuccess: applyUserChange,
  });
}

export function useSetMutedTopics(): UseMutationResult<User, Error, NoticeTopic[]> {
  return useMutation({
    mutationFn: (mutedTopics) => updateUser({ mutedTopics }),
    scope: USER_UPDATE_SCOPE,
    onSuccess: saveSessionUser,
  });
}

/** Keeps the session's user current. Invalidate `['me']` after changing the user on the server. */
export function useUserSync(): void {
  const userId = useUser()?.id;
  useSessionSync();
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
