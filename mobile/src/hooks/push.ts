import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { savePushToken } from '../services/notices';
import type { PushPermission, PushService } from '../services/push/pushService';
import { queryClient } from '../services/queryClient';
import { subscribeToSessionEnd } from '../services/sessionStore';
import { useIsOnline } from './connectivity';
import { useUser } from './session';

/** The screens on which a user waits for an answer: a chat, a new listing and a payment. */
const PERMISSION_PATH_PATTERN = /^\/(chat\/.+|ad\/.+\/boost|my\/order\/.+)$/;

/** Undefined for a visitor, and where pushes do not exist. */
export function usePushPermission(): PushPermission | undefined {
  const { pushService } = useServices();
  const user = useUser();
  const { data: permission } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: pushService && user ? () => pushService.getPermission() : skipToken,
    networkMode: 'always',
  });
  return user ? permission : undefined;
}

export function useRequestPushPermission(): UseMutationResult<void, Error, void> {
  const { pushService } = useServices();
  return useMutation({
    async mutationFn() {
      await pushService?.requestPermission();
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['pushPermission'] }),
  });
}

/** Asks at most once per launch. The phone itself stops the prompt after repeated refusals. */
function usePermissionPrompt(isAskable: boolean): void {
  const isWaitingForAnswer = PERMISSION_PATH_PATTERN.test(usePathname());
  const hasAsked = useRef(false);
  const { mutate: requestPermission } = useRequestPushPermission();
  useEffect(() => {
    if (!isAskable || !isWaitingForAnswer || hasAsked.current) return;
    hasAsked.current = true;
    requestPermission();
  }, [isAskable, isWaitingForAnswer, requestPermission]);
}

async function registerDevice(pushService: PushService): Promise<void> {
  await savePushToken(await pushService.register());
}

/** Failures are not shown, since the list of notices works without pushes. */
export function usePushSync(): void {
  const { pushService } = useServices();
  const permission = usePushPermission();
  const isOnline = useIsOnline();
  usePermissionPrompt(permission === 'askable');

  const { mutate: register } = useMutation({ mutationFn: registerDevice });
  useEffect(() => {
    if (pushService && permission === 'granted' && isOnline) register(pushService);
  }, [pushService, permission, isOnline, register]);

  // Offline this fails; revoking the session on reconnection then stops the pushes.
  useEffect(
    () => subscribeToSessionEnd(() => void pushService?.unregister().catch(() => undefined)),
    [pushService],
  );
}
