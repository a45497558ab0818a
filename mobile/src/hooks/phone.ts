import type { User } from '@luumo/contract/accounts';
import type { PhoneRequest, PhoneVerification } from '@luumo/contract/auth';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { removePhone, requestPhoneCode, verifyPhoneCode } from '../services/phone';
import { applyUserChange } from './account';
import { useAppConfig } from './referenceData';

/** False while the server's settings are unknown, and when it has no SMS gateway. */
export function useCanVerifyPhone(): boolean {
  return useAppConfig().data?.phoneVerification ?? false;
}

// Neither request is retried: each repeat would use up an SMS or an attempt.
export function useRequestPhoneCode(): UseMutationResult<void, Error, PhoneRequest> {
  return useMutation({ mutationFn: requestPhoneCode, retry: false });
}

export function useVerifyPhoneCode(): UseMutationResult<User, Error, PhoneVerification> {
  return useMutation({ mutationFn: verifyPhoneCode, retry: false, onSuccess: applyUserChange });
}

export function useRemovePhone(): UseMutationResult<User, Error, void> {
  return useMutation({ mutationFn: removePhone, onSuccess: applyUserChange });
}
