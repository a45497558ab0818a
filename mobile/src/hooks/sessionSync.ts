import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSignInFlow } from '../contexts/SignInContext';
import { sessionStore } from '../services/sessionStore';
import { revokePendingSessions } from '../services/signOut';
import { useIsOnline } from './connectivity';
import { useUser } from './session';

export function useIsSessionExpired(): boolean {
  return useStore(sessionStore, ({ isExpired }) => isExpired);
}

/** Opens Sign in after a 401, and tells the server of a sign-out as soon as it can be reached. */
export function useSessionSync(): void {
  const isExpired = useIsSessionExpired();
  const { requireSignIn } = useSignInFlow();
  useEffect(() => {
    if (isExpired) requireSignIn();
  }, [isExpired, requireSignIn]);

  const isOnline = useIsOnline();
  const userId = useUser()?.id;
  const { mutate: revokeSessions } = useMutation({ mutationFn: revokePendingSessions });
  useEffect(() => {
    if (isOnline) revokeSessions();
  }, [isOnline, userId, revokeSessions]);
}
