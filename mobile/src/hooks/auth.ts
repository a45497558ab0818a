import type { CodeRequest, CodeVerification, Session } from '@luumo/contract/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestSignInCode, revokeSession, verifySignInCode } from '../services/auth';
import { preferencesStore } from '../services/preferencesStore';
import { clearSession, saveSession } from '../services/sessionStore';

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

/** Clears the phone even when the server cannot be reached. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: revokeSession, retry: false, onSettled: clearSession });
}
