import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignInFlow } from '../contexts/SignInContext';
import { useUser } from '../hooks/session';
import { Button } from './kit/Button';
import { EmptyState, type EmptyStateProps } from './kit/EmptyState';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import LogIn from 'lucide-react-native/icons/log-in';

interface SignedInOnlyProps extends ScreenHeaderProps {
  prompt?: EmptyStateProps;
}

/**
 * Wraps a whole screen. A visitor sees a sign-in prompt under the given header instead, and a
 * change of user remounts the screen, so that no state passes from one account to the next.
 */
export function SignedInOnly({
  prompt,
  children,
  ...headerProps
}: PropsWithChildren<SignedInOnlyProps>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { requireSignIn } = useSignInFlow();
  if (user?.termsAcceptedAt) return <Fragment key={user.id}>{children}</Fragment>;
  return (
    <Screen {...headerProps}>
      <EmptyState icon={LogIn} title={t('auth.required')} body={t('auth.intro')} {...prompt}>
        <Button label={t('auth.signIn')} onPress={() => requireSignIn()} />
      </EmptyState>
    </Screen>
  );
}
