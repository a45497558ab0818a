import type { CodeRequest, CodeVerification, OtherSessions, Session } from '@luumo/contract/auth';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  fetchOtherSessions,
  requestSignInCode,
  revokeOtherSessions,
  verifySignInCode,
} from '../services/auth';
import { preferencesStore } from '../services/preferencesStore';
import { queryClient } from '../services/queryClient';
import { saveSession } from '../services/sessionStore';
import { signOut } from '../services/signOut';

/** A phone with no language of its own adopts the account's. */
export async function startSession(session: Session): Promise<void> {
  if (preferencesStore.getState().language === 'system')
    preferencesStore.setState({ language: session.user.language });
  await saveSession(session);
}

// Neither request is retried: each repeat would use up a code or an attempt.
export function useRequestSignInCode(): UseMutationResult<void, Error, CodeRequest> {
  return useMutation({ mutationFn: requestSignInCode, retry: false });
}

export function useVerifySignInCode(): UseMutationResult<Session, Error, CodeVerification> {
  return useMutation({ mutationFn: verifySignInCode, retry: false, onSuccess: startSession });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: signOut });
}

export function useOtherSessions(): UseQueryResult<OtherSessions> {
  return useQuery({ queryKey: ['sessions'], queryFn: fetchOtherSessions });
}

export function useRevokeOtherSessions(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: revokeOtherSessions,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['sessions'] }),
  });
}
