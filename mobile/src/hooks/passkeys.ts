import type { Session } from '@luumo/contract/auth';
import type { Passkey } from '@luumo/contract/passkeys';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  createPasskey,
  deletePasskey,
  fetchPasskeys,
  hasPlatformAuthenticator,
  signInWithPasskey,
} from '../services/passkeys';
import { queryClient } from '../services/queryClient';
import { startSession } from './auth';

function refreshPasskeys(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['passkeys'] });
}

export function useIsPasskeySupported(): boolean {
  const [isSupported, setIsSupported] = useState(false);
  useEffect(() => {
    void hasPlatformAuthenticator().then(setIsSupported);
  }, []);
  return isSupported;
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  return useQuery({ queryKey: ['passkeys'], queryFn: fetchPasskeys });
}

// Neither is retried: each repeat would prompt the user again.
export function useCreatePasskey(): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: createPasskey, retry: false, onSuccess: refreshPasskeys });
}

export function usePasskeySignIn(): UseMutationResult<Session, Error, void> {
  return useMutation({ mutationFn: signInWithPasskey, retry: false, onSuccess: startSession });
}

export function useDeletePasskey(): UseMutationResult<void, Error, string> {
  return useMutation({ mutationFn: deletePasskey, onSuccess: refreshPasskeys });
}
