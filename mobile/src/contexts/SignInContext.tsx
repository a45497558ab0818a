import { router } from 'expo-router';
import {
  createContext,
  use,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { goBack } from '../hooks/navigation';
import { sessionStore } from '../services/sessionStore';

interface SignInFlow {
  /** Runs `action` now for a signed-in user, and after the sign-in for a visitor. */
  requireSignIn: (action?: () => void) => void;
  finishSignIn: () => void;
}

const SignInContext = createContext<SignInFlow | null>(null);

export function SignInProvider({ children }: PropsWithChildren): ReactElement {
  const pendingAction = useRef<() => void>(undefined);
  const flow = useMemo<SignInFlow>(
    () => ({
      requireSignIn(action) {
        if (sessionStore.getState().session?.user.termsAcceptedAt) return action?.();
        pendingAction.current = action;
        router.navigate('/sign-in');
      },
      finishSignIn() {
        const action = pendingAction.current;
        pendingAction.current = undefined;
        goBack();
        action?.();
      },
    }),
    [],
  );
  return <SignInContext value={flow}>{children}</SignInContext>;
}

export function useSignInFlow(): SignInFlow {
  const flow = use(SignInContext);
  if (!flow) throw new Error('useSignInFlow requires a SignInProvider');
  return flow;
}
